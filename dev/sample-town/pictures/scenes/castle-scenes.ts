import { applyLight, applySubjectLight, formatRgbColor, type Light } from '../../drawing/light';
import { COLORS, SOFT_SHADOW } from '../../drawing/palette';
import { drawChurch } from '../../drawing/parts/churches';
import { drawPeople } from '../../drawing/parts/figures';
import { drawCastle } from '../../drawing/parts/fortifications';
import { drawRooftops } from '../../drawing/parts/houses';
import {
  drawBlossoms,
  drawFoliage,
  drawThicket,
  drawTree,
  drawWildflowers,
} from '../../drawing/parts/plants';
import { drawBalloon } from '../../drawing/parts/sky';
import { drawBench, drawStreetLamp } from '../../drawing/parts/street-furniture';
import {
  drawAt,
  drawClipped,
  drawGradient,
  drawLine,
  drawPath,
  drawRect,
  drawSeries,
  type Markup,
} from '../../drawing/svg';
import type { Random } from '../../random';
import { drawHills, drawLawn, drawSky, drawTreeLine, type Scene } from '../backdrops';

export const drawCastleHill: Scene = (light, random) => [
  drawSky(light, 640, [200, 440], random),
  drawHills(light, 640),
  drawGradient('M-40 800C150 720 200 560 310 520H900C1010 560 1060 700 1240 760V900H-40z', [
    COLORS.grass,
    COLORS.darkGrass,
  ]),
  drawPath('M760 520H900C1010 560 1060 700 1240 760V900H900q40-240-140-380z', SOFT_SHADOW),
  drawPath(
    'M580 520h44q-10 26 60 44t-20 70t-10 110h-80q-50-80 50-120t-4-50t-40-54z',
    COLORS.paving,
  ),
  applySubjectLight(light, drawAt(602, 524, 1.12, drawCastle(random))),
  applyLight(
    light,
    0.12,
    [
      [220, 570, 200],
      [880, 566, 200],
      [160, 620, 380],
      [810, 618, 380],
      [70, 670, 520],
      [770, 672, 520],
      [0, 725, 640],
      [740, 730, 640],
    ].map(([x, y, width]) => drawAt(x, y, 0.8, drawThicket(width, random))),
  ),
  applyLight(light, 0.1, drawAt(10, 790, 0.85, drawRooftops(1500, random))),
  drawAt(30, 915, 1.35, drawRooftops(960, random)),
];

function drawStairway(): Markup {
  const stepCount = 20;
  const getEdge = (index: number): { left: number; width: number; y: number } => {
    const nearness = (index / stepCount) ** 1.5;
    return { left: 545 - nearness * 330, width: 110 + nearness * 470, y: 610 + nearness * 290 };
  };
  return drawSeries(stepCount, (index) => {
    const [top, bottom] = [getEdge(index), getEdge(index + 1)];
    const noseY = top.y + (bottom.y - top.y) * 0.45;
    return [
      drawPath(
        `M${top.left} ${top.y - 1}h${top.width}L${bottom.left + bottom.width} ${noseY}H${bottom.left}z`,
        COLORS.paleStone,
      ),
      drawRect(bottom.left, noseY, bottom.width, bottom.y - noseY, '#c9a98c'),
    ];
  });
}

export const drawCastleSteps: Scene = (light, random) => [
  drawSky(light, 620, [150, 300], random),
  drawTreeLine(light, 620, random),
  drawLawn(606, random),
  drawAt(600, 612, 1.5, drawCastle(random)),
  drawStairway(),
  [
    [420, 650, 50],
    [770, 650, 50],
    [330, 710, 70],
    [850, 720, 74],
    [190, 790, 100],
    [960, 810, 104],
    [40, 860, 120],
    [1140, 850, 120],
  ].map(([x, y, radius]) => [
    drawFoliage(x, y, radius, random),
    drawAt(x, y + radius * 0.35, radius / 60, drawBlossoms(84, 52, random)),
  ]),
  drawAt(730, 760, 1.2, drawStreetLamp()),
  drawPeople(
    [
      [590, 650, 0.7],
      [540, 800, 1.4],
      [480, 806, 0.95],
    ],
    random,
  ),
];

function drawFields(light: Light, random: Random): Markup {
  const fieldColors = [COLORS.grass, COLORS.darkGrass, '#ecc95a', '#c8d66a', '#7fb552'];
  return drawSeries(4, (row) => {
    const topY = 450 + row * 44 + row ** 2 * 9;
    const swell = row % 2 === 0 ? 44 : -44;
    const ridgePath = `M0 ${topY}q300 ${-swell} 600 0t600 0V900H0z`;
    const fields = drawSeries(9, (index) => {
      const path = `M${index * 170 - 200 + random.getNumber(-40, 40)} ${topY - 40}l${(index - 3) * 100} 320H1900v-320z`;
      return [
        drawPath(path, fieldColors[(index + row * 2) % fieldColors.length]),
        drawLine(path, COLORS.green, 3 + row),
      ];
    });
    const copses = drawSeries(5, () =>
      drawAt(
        random.getNumber(0, 1150),
        topY + 26,
        0.2 + row * 0.07,
        drawThicket(random.getNumber(60, 260), random),
      ),
    );
    return applyLight(light, 0.48 - row * 0.13, [
      drawClipped(ridgePath, fields),
      drawLine(`M0 ${topY}q300 ${-swell} 600 0t600 0`, COLORS.green, 4 + row),
      copses,
    ]);
  });
}

export const drawValley: Scene = (light, random) => [
  drawSky(light, 460, [330, 300], random),
  drawHills(light, 460),
  drawFields(light, random),
  drawGradient(
    'M1200 600C1000 620 1080 680 820 700S300 690 0 770v70C300 740 640 790 880 745S1040 640 1200 616z',
    [formatRgbColor(light.water[0]), formatRgbColor(light.sky[1])],
  ),
  applyLight(light, 0.14, [
    drawPath('M480 650q90-30 130-100h230q50 70 140 100z', COLORS.darkGrass),
    drawAt(724, 556, 0.44, drawCastle(random)),
    drawAt(570, 596, 0.42, drawThicket(780, random)),
    drawAt(420, 640, 0.36, drawChurch(random)),
    [
      [540, 636, 1100],
      [290, 664, 1700],
      [230, 690, 1600],
    ].map(([x, y, width]) => drawAt(x, y, 0.38, drawRooftops(width, random))),
    drawAt(190, 714, 0.3, drawThicket(2250, random)),
  ]),
  drawAt(930, 370, 1.05, drawBalloon(COLORS.red)),
  applyLight(light, 0.25, drawAt(560, 300, 0.42, drawBalloon(COLORS.teal))),
  drawGradient('M0 800q300-44 620 30q300 56 580-10v80H0z', [COLORS.darkGrass, COLORS.green]),
  drawAt(50, 850, 1.7, drawTree(random)),
  drawAt(270, 840, 1.2, drawBench()),
  drawPeople(
    [
      [400, 846, 1.35],
      [456, 852, 1.25],
    ],
    random,
  ),
  drawAt(700, 910, 0.9, drawWildflowers(570, random)),
];
