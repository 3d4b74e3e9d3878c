import { COLORS, FLOWER_COLORS, SHADOW, SOFT_SHADOW } from '../../drawing/palette';
import {
  drawAt,
  drawCircle,
  drawEllipse,
  drawLine,
  drawPath,
  drawRadially,
  drawRect,
  drawRotated,
  drawSeries,
  getCirclePath,
  type Markup,
} from '../../drawing/svg';
import type { Random } from '../../random';
import type { Scene } from '../backdrops';

// These scenes show a table from above, and their parts are centred on the origin.

function drawCheckedCloth(color: string): Markup {
  const stripes = drawSeries(16, (index) =>
    drawRect(index * 110 - 880, -900, 55, 1800, `${color}70`),
  );
  return drawAt(600, 450, 1, [
    drawCircle(0, 0, 900, COLORS.white),
    drawRotated(12, stripes),
    drawRotated(102, stripes),
  ]);
}

function drawPlate(radius: number): Markup {
  return [
    drawCircle(14, 16, radius, SHADOW),
    drawCircle(0, 0, radius, COLORS.white),
    drawLine(getCirclePath(0, 0, radius * 0.93), COLORS.blue, 3),
    drawCircle(0, 0, radius * 0.74, SOFT_SHADOW),
    drawCircle(4, 5, radius * 0.72, COLORS.white),
  ];
}

function drawCoffeeCup(): Markup {
  return [
    drawPlate(170),
    drawCircle(16, 18, 116, SHADOW),
    drawLine('M90 50l52 30', COLORS.red, 34),
    drawCircle(0, 0, 116, COLORS.red),
    drawCircle(0, 0, 107, COLORS.white),
    drawCircle(0, 0, 96, '#8a4b26'),
    drawCircle(3, 4, 86, '#c4803f'),
    [COLORS.white, '#c4803f', COLORS.white].map((color, index) =>
      drawAt(3, 0, 1 - index * 0.22, drawPath('M0 66C-96 6-52-84 0-34C52-84 96 6 0 66z', color)),
    ),
  ];
}

function drawCroissant(): Markup {
  return [-3, 3, -2, 2, -1, 1, 0].map((offset) =>
    drawAt(
      0,
      104,
      1,
      drawRotated(
        offset * 21,
        drawAt(0, -132, 1 - Math.abs(offset) * 0.17, [
          drawEllipse(3, 3, 46, 74, '#9a5320'),
          drawEllipse(0, 0, 43, 71, '#dc9139'),
          drawEllipse(-8, -10, 22, 50, '#f2bb5e'),
          drawLine('M16-52q18 52 0 104M-26-44q-12 44 0 88', '#b86d28', 3),
        ]),
      ),
    ),
  );
}

function drawPosy(random: Random): Markup {
  const drawFlower = (): Markup => [
    drawRadially(9, drawEllipse(0, -24, 9, 18, random.pickItem(FLOWER_COLORS))),
    drawCircle(0, 0, 12, COLORS.wood),
  ];
  return [
    drawCircle(26, 30, 104, SHADOW),
    drawRadially(11, drawPath('M0 0q46-70 0-136q-46 66 0 136z', COLORS.green)),
    drawSeries(6, (index) =>
      drawRotated(index * 60, drawAt(0, -66, random.getNumber(0.75, 1), drawFlower())),
    ),
    drawFlower(),
  ];
}

function drawPasta(random: Random): Markup {
  const drawScattered = (count: number, maxDistance: number, content: Markup): Markup =>
    drawSeries(count, () =>
      drawRotated(
        random.getNumber(0, 360),
        drawAt(0, -random.getNumber(0.2, 1) * maxDistance, 1, content),
      ),
    );
  const strandPath = 'M-84 10q84-70 168 0';
  return [
    drawCircle(0, 0, 170, '#d99a36'),
    drawScattered(130, 160, [
      drawLine(strandPath, '#d99a36', 13),
      drawLine(strandPath, '#fbd470', 8),
    ]),
    drawScattered(34, 62, [drawCircle(2, 2, 25, '#b92d26'), drawCircle(0, 0, 23, COLORS.red)]),
    drawScattered(9, 170, [drawCircle(0, 0, 20, COLORS.red), drawCircle(-5, -6, 5, COLORS.pink)]),
    drawScattered(50, 130, drawLine('M0 0l6 3', COLORS.white, 3)),
    drawRadially(3, [
      drawPath('M0 0q40-30 8-72q-42 34-8 72z', COLORS.darkGrass),
      drawLine('M0 0l6-54', COLORS.green, 2.4),
    ]),
  ];
}

export const drawCoffeeTable: Scene = (_light, random) => [
  drawCheckedCloth(random.pickItem([COLORS.teal, COLORS.blue, COLORS.gold])),
  drawAt(420, 540, 1, [drawPlate(250), drawAt(0, 0, 1.3, drawRotated(-24, drawCroissant()))]),
  drawAt(820, 300, 1.1, drawCoffeeCup()),
  drawAt(830, 690, 1, [
    drawPlate(80),
    drawCircle(0, 0, 54, '#a3203c'),
    drawLine('M-34-12q6-18 24-22', COLORS.pink, 6),
  ]),
  drawAt(200, 130, 1.1, drawPosy(random)),
];

export const drawDinnerTable: Scene = (_light, random) => {
  const cutleryPath =
    'M222 720V380m-24-100v70q24 50 48 0v-70m-16 0v80m-16-80v80M978 720V330q-30 50-12 190h8V360';
  return [
    drawCheckedCloth(COLORS.red),
    drawAt(600, 480, 1.06, [drawPlate(290), drawPasta(random)]),
    drawAt(8, 9, 1, drawLine(cutleryPath, SHADOW, 11)),
    drawLine(cutleryPath, '#9aa6c4', 11),
    drawLine('M222 720V540M978 720V540', COLORS.timber, 26),
    drawAt(970, 150, 1, [
      drawCircle(30, 34, 92, SHADOW),
      drawCircle(0, 0, 92, '#ffffffb0'),
      drawCircle(0, 0, 72, '#7a1632'),
      drawLine('M-52-16q8-28 36-36', COLORS.pink, 7),
    ]),
    drawAt(150, 110, 1, drawPosy(random)),
  ];
};
