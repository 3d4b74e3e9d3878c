import { applyLight, applySubjectLight, formatRgbColor, type Light } from '../../drawing/light';
import { COLORS, shadeColor } from '../../drawing/palette';
import { drawChurch, drawSteeple } from '../../drawing/parts/churches';
import { drawPeople, drawSwan } from '../../drawing/parts/figures';
import { drawCastle } from '../../drawing/parts/fortifications';
import { drawRooftops, drawTerrace } from '../../drawing/parts/houses';
import { drawWall } from '../../drawing/parts/masonry';
import { drawBough, drawReeds, drawThicket, drawTree } from '../../drawing/parts/plants';
import {
  drawIronBridge,
  drawMill,
  drawNarrowboat,
  drawRowingBoat,
  drawStoneBridge,
} from '../../drawing/parts/riverside';
import { drawStreetLamp } from '../../drawing/parts/street-furniture';
import {
  drawAt,
  drawMirrored,
  drawPath,
  drawRect,
  drawRotated,
  drawSeries,
  getRoundArchPath,
  type Markup,
} from '../../drawing/svg';
import type { Random } from '../../random';
import {
  drawHills,
  drawReflected,
  drawRightBough,
  drawSky,
  drawTreeLine,
  drawWaterfront,
  getBandPath,
  type Scene,
} from '../backdrops';

/** The church, the castle and the roofs of the old town, above y = 0. */
function drawSkyline(light: Light, random: Random): Markup {
  return [
    applyLight(light, 0.3, [
      drawPath('M480 0q130-120 190-290h320q70 150 210 190V0z', COLORS.darkGrass),
      drawAt(830, -286, 0.56, drawCastle(random)),
      drawSeries(3, (row) =>
        drawAt(680 - row * 70, -262 + row * 32, 0.5, drawThicket(640 + row * 300, random)),
      ),
    ]),
    applyLight(light, 0.2, [
      drawAt(330, -130, 0.66, drawChurch(random)),
      drawAt(0, -150, 0.7, drawRooftops(1800, random)),
      drawAt(20, -80, 0.8, drawRooftops(1600, random)),
      drawPath(getBandPath(-74, 0), COLORS.green),
      drawAt(0, -10, 0.9, drawThicket(1400, random)),
    ]),
  ];
}

export const drawOldBridge: Scene = (light, random) => [
  drawSky(light, 560, [170, 360], random),
  drawHills(light, 540),
  drawWaterfront(
    light,
    650,
    [
      drawAt(0, -20, 1, drawSkyline(light, random)),
      drawPath(getBandPath(-26, 0), formatRgbColor(light.water[0])),
      drawAt(600, 0, 0.94, applySubjectLight(light, drawStoneBridge(random))),
    ],
    random,
  ),
  drawAt(720, 820, 1.15, drawReflected(drawRowingBoat(random))),
  drawAt(330, 800, 0.8, drawReflected(drawSwan())),
  [60, 1160].map((x) => drawAt(x, 910, 1.1, drawReeds(random))),
];

export const drawBridgeArch: Scene = (light, random) => {
  const getOpening = (radius: number): string =>
    getRoundArchPath(600, 900, radius * 2, radius + 300);
  return [
    drawSky(light, 600, [420, 300], random),
    drawHills(light, 580),
    drawWaterfront(light, 640, drawAt(60, 0, 0.85, drawSkyline(light, random)), random),
    drawAt(580, 800, 1.6, drawReflected(drawRowingBoat(random))),
    drawPath(getBandPath(0, 900) + getOpening(470), shadeColor(shadeColor(COLORS.stone))),
    drawPath(getBandPath(0, 900) + getOpening(520), shadeColor(COLORS.stone)),
    drawAt(
      600,
      600,
      1,
      drawSeries(25, (index) =>
        drawRotated(
          index * 7.5 - 90,
          drawPath(
            'M-32-518l-6-92h76l-6 92z',
            random.pickItem([COLORS.stone, COLORS.paving, '#e2bf8e']),
          ),
        ),
      ),
    ),
    drawSeries(4, (row) =>
      [-10, 1118].map((x) =>
        drawRect(x, 640 + row * 68, 92, 64, random.pickItem([COLORS.stone, '#e2bf8e'])),
      ),
    ),
    drawBough(random),
    drawAt(1090, 915, 1.2, drawReeds(random)),
  ];
};

export const drawJubileeBridge: Scene = (light, random) => [
  drawSky(light, 600, [240, 300], random),
  drawHills(light, 540),
  drawWaterfront(
    light,
    630,
    [
      drawTreeLine(light, -20, random),
      drawPath(getBandPath(-24, 0), formatRgbColor(light.water[0])),
      drawAt(600, 0, 1.08, applySubjectLight(light, drawIronBridge(random))),
      [-20, 1110].map((x) => drawAt(x, 0, 1.2, drawThicket(130, random))),
    ],
    random,
  ),
  drawAt(600, 770, 1.45, drawReflected(drawNarrowboat(random))),
  drawAt(80, 910, 1.15, drawReeds(random)),
  drawRightBough(random),
];

export const drawMillPool: Scene = (light, random) => [
  drawSky(light, 620, [180, 300], random),
  drawHills(light, 560),
  drawWaterfront(
    light,
    660,
    [
      drawTreeLine(light, -30, random),
      applyLight(light, 0.12, [
        drawAt(200, -10, 1.5, drawTree(random)),
        drawAt(1010, -10, 1.8, drawTree(random)),
      ]),
      drawAt(0, 0, 0.8, drawThicket(1560, random)),
      drawAt(570, 0, 1.42, drawMill(random)),
    ],
    random,
  ),
  [
    [760, 800, 1],
    [880, 776, 0.75],
  ].map(([x, y, scale]) => drawAt(x, y, scale, drawReflected(drawMirrored(drawSwan())))),
  [90, 1150].map((x) => drawAt(x, 910, 1.1, drawReeds(random))),
];

export const drawMillWheel: Scene = (light, random) =>
  drawAt(-460, -620, 2.1, drawMillPool(light, random));

export const drawQuay: Scene = (light, random) => [
  drawSky(light, 560, [200, 150], random),
  applyLight(light, 0.3, drawAt(800, 480, 0.75, drawSteeple(random))),
  drawWaterfront(
    light,
    630,
    [
      drawAt(40, -44, 1.24, drawTerrace(7, random)),
      drawWall(0, 1200, 44, shadeColor(COLORS.stone), random),
      drawPath(getBandPath(-48, -39), COLORS.paleStone),
      [132, 505, 876].map((x) => drawAt(x, -48, 0.8, drawStreetLamp())),
      drawPeople(
        [
          [250, -48, 0.7],
          [290, -48, 0.66],
          [700, -48, 0.7],
          [1000, -48, 0.7],
        ],
        random,
      ),
    ],
    random,
  ),
  drawAt(random.getNumber(440, 760), 730, 1.35, drawReflected(drawNarrowboat(random))),
  [
    [260, 840, 1],
    [370, 856, 0.6],
  ].map(([x, y, scale]) => drawAt(x, y, scale, drawReflected(drawSwan()))),
];
