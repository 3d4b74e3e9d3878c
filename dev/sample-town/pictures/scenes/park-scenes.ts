import { applyLight, applySubjectLight } from '../../drawing/light';
import { COLORS, FOLIAGE_COLORS, SOFT_SHADOW } from '../../drawing/palette';
import { drawBandstand } from '../../drawing/parts/civic-buildings';
import { drawDog, drawPeople, drawSwan } from '../../drawing/parts/figures';
import { drawBlossoms, drawThicket, drawTree } from '../../drawing/parts/plants';
import { drawBench } from '../../drawing/parts/street-furniture';
import {
  drawAt,
  drawEllipse,
  drawGradient,
  drawPath,
  drawRotated,
  drawSeries,
  type Markup,
} from '../../drawing/svg';
import type { Random } from '../../random';
import {
  drawHills,
  drawLawn,
  drawReflected,
  drawSky,
  drawTreeLine,
  drawWaterfront,
  getBandPath,
  type Scene,
} from '../backdrops';

function drawWaterLilies(random: Random): Markup {
  return drawSeries(9, (index) =>
    drawAt(random.getNumber(-150, 150), index * 11, random.getNumber(0.8, 1.2), [
      drawPath('M0 0l30 7a38 11 0 1 1 8-8z', random.pickItem([COLORS.darkGrass, COLORS.grass])),
      index % 3 === 0
        ? drawAt(
            -6,
            -1,
            1,
            [-64, 64, -32, 32, 0].map((angleDeg) =>
              drawRotated(
                angleDeg,
                drawPath(
                  'M0 0q-10-12 0-25q10 13 0 25z',
                  angleDeg % 64 === 0 ? COLORS.pink : COLORS.white,
                ),
              ),
            ),
          )
        : [],
    ]),
  );
}

export const drawParkPond: Scene = (light, random) => [
  drawSky(light, 560, [380, 300], random),
  drawHills(light, 540),
  drawWaterfront(
    light,
    630,
    [
      drawTreeLine(light, -66, random),
      drawGradient(getBandPath(-72, 0), [COLORS.grass, COLORS.darkGrass]),
      [
        [250, -50, 1.3],
        [960, -50, 1.4],
        [60, -24, 1.75],
        [1150, -24, 1.7],
      ].map(([x, y, scale]) => drawAt(x, y, scale, drawTree(random))),
      applySubjectLight(light, drawAt(600, -30, 1.45, drawBandstand())),
      drawAt(880, -20, 0.8, drawBench()),
      drawPeople(
        [
          [310, -18, 0.8],
          [350, -16, 0.55],
          [980, -16, 0.8],
        ],
        random,
      ),
      drawAt(410, -8, 0.42, [
        drawThicket(940, random),
        drawAt(460, 0, 1.6, drawBlossoms(580, 30, random)),
      ]),
    ],
    random,
  ),
  [
    [640, 790, 1.4],
    [520, 800, 0.6],
    [450, 792, 0.6],
  ].map(([x, y, scale]) => drawAt(x, y, scale, drawReflected(drawSwan()))),
  [170, 1000].map((x) => drawAt(x, 790, 1, drawWaterLilies(random))),
];

export const drawParkAvenue: Scene = (light, random) => [
  drawSky(light, 620, [600, 420], random),
  drawTreeLine(light, 620, random),
  drawLawn(610, random),
  drawGradient('M560 610h80L960 900H240z', [COLORS.paleStone, COLORS.paving]),
  applyLight(light, 0.2, drawAt(600, 620, 0.5, drawBandstand())),
  [3.4, 2.3, 1.55, 1].map((depth) =>
    applyLight(light, (depth - 1) * 0.12, [
      drawEllipse(600 - 200 / depth, 570 + 290 / depth, 380 / depth, 18 / depth, SOFT_SHADOW),
      [-1, 1].map((side) =>
        drawAt(600 + (side * 540) / depth, 570 + 290 / depth, 3.1 / depth, drawTree(random)),
      ),
    ]),
  ),
  drawAt(880, 810, 1.3, drawBench()),
  drawPeople(
    [
      [550, 790, 1.4],
      [616, 794, 1.3],
    ],
    random,
  ),
  drawAt(690, 806, 1.3, drawDog()),
  drawSeries(170, (index) => {
    const y = index % 6 === 0 ? random.getNumber(300, 700) : random.getNumber(680, 900);
    return drawAt(
      random.getNumber(0, 1200),
      y,
      y / 800,
      drawRotated(
        random.getNumber(-30, 30),
        drawPath('M-9 0q9-8 18 0q-9 7-18 0z', random.pickItem(FOLIAGE_COLORS)),
      ),
    );
  }),
];
