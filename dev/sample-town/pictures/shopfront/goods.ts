import { ACCENT_COLORS, COLORS, SOFT_SHADOW } from '../../drawing/palette';
import { drawClock } from '../../drawing/parts/masonry';
import { drawBlossoms } from '../../drawing/parts/plants';
import {
  drawAt,
  drawCircle,
  drawEllipse,
  drawLine,
  drawPath,
  drawRect,
  drawSeries,
  getRoundArchPath,
  type Markup,
} from '../../drawing/svg';
import type { Random } from '../../random';

/** Draws an article that stands on the origin and is at most 60 units wide and 70 tall. */
export type DrawArticle = (random: Random) => Markup;

export const drawBooks: DrawArticle = (random) =>
  drawSeries(5, (index) => {
    const height = random.getNumber(42, 66);
    return [
      drawRect(index * 13 - 32, -height, 12, height, random.pickItem(ACCENT_COLORS)),
      drawLine(
        `M${index * 13 - 29} ${9 - height}h6m-6 5h6M${index * 13 - 29} -8h6`,
        COLORS.paleStone,
        1.6,
      ),
    ];
  });

export const drawBottles: DrawArticle = (random) =>
  [-20, 0, 20].map((x) => [
    drawPath(
      `M${x - 8} 0v-36q0-8 5-12v-16h6v16q5 4 5 12V0z`,
      random.pickItem([COLORS.green, '#7a2238', '#b9772a']),
    ),
    drawRect(x - 8, -28, 16, 16, COLORS.white),
    drawRect(x - 3, -65, 6, 8, COLORS.red),
  ]);

export const drawJar: DrawArticle = (random) => [
  drawPath('M-20 0v-42l7-8h26l7 8V0z', '#e6f3f0'),
  drawRect(-17, -36, 34, 33, random.pickItem(ACCENT_COLORS)),
  drawEllipse(0, -20, 11, 8, COLORS.white),
  drawLine('M-12-53h24', COLORS.timber, 8),
];

export const drawBread: DrawArticle = (random) =>
  random.pickItem([
    [
      drawPath('M-29 0q-4-38 29-38T29 0z', '#bd6f2e'),
      drawLine('M-16-18l7-11M-3-16l8-14M11-15l6-10', COLORS.paleStone, 3.6),
    ],
    [
      drawLine('M-8-10l-9-52M2-10v-56M10-10l10-48', '#cf8638', 12),
      drawLine('M-19-54l6-4M-1-56l6-4M-1-42l6-4M15-48l6-3', COLORS.paleStone, 2.4),
      drawPath('M-24-28h48L19 0h-38z', COLORS.timber),
    ],
  ]);

export const drawCake: DrawArticle = (random) => [
  drawPath('M-14 0l10-6v-9h-25v-4h58v4H4v9l10 6z', COLORS.white),
  drawRect(-23, -46, 46, 27, random.pickItem([COLORS.pink, '#7a4430', '#e09a3c'])),
  drawLine('M-22-31h44M-21-46h42', COLORS.white, 5),
  [-14, 0, 14].map((x) => drawCircle(x, -52, 4.4, COLORS.red)),
];

export const drawCheese: DrawArticle = (random) =>
  [28, 22, 15].map((radius, index) => [
    drawRect(
      -radius,
      -19 - index * 19,
      radius * 2,
      18,
      random.pickItem([COLORS.gold, '#e8892f', COLORS.white, COLORS.red]),
    ),
    drawRect(radius * 0.3, -19 - index * 19, radius * 0.7, 18, SOFT_SHADOW),
  ]);

export const drawVase: DrawArticle = (random) => [
  drawPath(
    random.pickItem([
      'M-12 0q-24-32 4-50l-5-14h26l-5 14q28 18 4 50z',
      'M-13 0q-17-12-16-36h58q1 24-16 36z',
    ]),
    random.pickItem([COLORS.teal, COLORS.brick, COLORS.blue]),
  ),
  drawLine('M-18-24q4-7 9 0t9 0t9 0t9 0', COLORS.white, 2.4),
];

export const drawTeapot: DrawArticle = (random) => {
  const color = random.pickItem(ACCENT_COLORS);
  return [
    drawLine('M-16-30c-18-6-16 22 0 20M16-12q10-4 12-20M0-42v2', color, 5.5),
    drawEllipse(0, -19, 20, 19, color),
    [-9, 0, 9].map((x) => drawCircle(x, -19, 2.6, COLORS.white)),
  ];
};

export const drawParcel: DrawArticle = (random) => {
  const height = random.getNumber(30, 52);
  return [
    drawRect(-23, -height, 46, height, random.pickItem(ACCENT_COLORS)),
    drawLine(
      `M0-2V${-height}c-26-4-10-24 0 0c10-24 26-4 0 0M-21 ${-height / 2}h42`,
      COLORS.white,
      3.6,
    ),
  ];
};

export const drawBouquet: DrawArticle = (random) => [
  drawEllipse(0, -44, 27, 20, COLORS.green),
  drawPath('M-16-30h32L12 0h-24z', '#9aa6c4'),
  drawAt(0, -32, 1.1, [drawBlossoms(44, 28, random), drawBlossoms(36, 30, random)]),
];

export const drawIceCream: DrawArticle = (random) => [
  drawPath('M-14-34h28L0 0z', '#cf8638'),
  [
    [-8, -39],
    [8, -39],
    [0, -54],
  ].map(([x, y]) =>
    drawCircle(x, y, 12, random.pickItem([COLORS.pink, COLORS.white, '#8fcf9f', '#7a4430'])),
  ),
];

export const drawGarment: DrawArticle = (random) => [
  drawLine('M0-68V0m-9 0h18', COLORS.timber, 2),
  drawPath(
    random.pickItem([
      'M-9-63q9 6 18 0l-2 18 14 32q-21 7-42 0l14-32z',
      'M-5-64h10l11 4 5 30h-6l-3-18 1 30h-26l1-30-3 18h-6l5-30z',
    ]),
    random.pickItem(ACCENT_COLORS),
  ),
  drawLine('M-7-44h14M-4-62l4 7 4-7', COLORS.white, 1.8),
];

export const drawMantelClock: DrawArticle = (random) => {
  const height = random.getNumber(46, 68);
  return [
    drawPath(getRoundArchPath(0, 0, 42, height), random.pickItem([COLORS.wood, COLORS.timber])),
    drawAt(0, 22 - height, 0.8, drawClock()),
  ];
};

/** Draws the 24-unit icon `iconPath` with a size of 64, standing on the origin. */
export function drawIcon(iconPath: string, color: string): Markup {
  return drawAt(-32, -58, 64 / 24, drawPath(iconPath, color));
}

export function createIconArticle(iconPath: string): DrawArticle {
  return (random) =>
    drawIcon(iconPath, random.pickItem([COLORS.red, COLORS.teal, COLORS.blue, COLORS.timber]));
}
