import type { Random } from '../../random';
import {
  COLORS,
  HIGHLIGHT,
  ROOF_COLORS,
  shadeColor,
  SHADOW,
  SOFT_SHADOW,
  WALL_COLORS,
} from '../palette';
import {
  drawAt,
  drawCircle,
  drawLine,
  drawPath,
  drawRect,
  drawSeries,
  getRoundArchPath,
  type Markup,
} from '../svg';
import { drawBlossoms, drawFoliage } from './plants';

export const HOUSE_WIDTH = 150;
const GROUND_FLOOR_HEIGHT = 84;
const STOREY_HEIGHT = 62;
/** The paint that suits each of `WALL_COLORS`. */
const SHOP_COLORS = [
  COLORS.red,
  COLORS.green,
  COLORS.blue,
  '#8a3a62',
  COLORS.teal,
  COLORS.gold,
  '#26407a',
];

/** A sash window of 24 by 36 whose sill is centred on (`x`, `y`). */
export function drawWindow(x: number, y: number, random: Random): Markup {
  return [
    drawRect(x - 14, y - 38, 28, 38, COLORS.white),
    drawRect(x - 11, y - 35, 22, 33, random.getBoolean(0.6) ? COLORS.litGlass : COLORS.glass),
    drawPath(`M${x - 11} ${y - 8}v-12l18-15h4v9z`, HIGHLIGHT),
    drawLine(`M${x} ${y - 35}v33m-11-11h22m0-11h-22`, COLORS.white, 1.3),
    drawPath(`M${x - 14} ${y}h28l3 4h-28z`, SHADOW),
  ];
}

export function drawWindowBox(random: Random): Markup {
  return [
    drawLine('M-13-3h26', COLORS.green, 9),
    drawRect(-15, 0, 30, 6, COLORS.timber),
    drawAt(0, 1, 0.5, drawBlossoms(62, 19, random)),
  ];
}

/** A striped awning that is centred on x = 0 and hangs from y = 0 down to its fringe at `height`. */
export function drawAwning(
  width: number,
  height: number,
  stripeCount: number,
  color: string,
): Markup {
  const topPitch = width / stripeCount;
  const pitch = (width + height * 0.8) / stripeCount;
  return drawSeries(stripeCount, (index) => {
    const offset = index - stripeCount / 2;
    const fill = index % 2 === 0 ? color : COLORS.white;
    const fringePath = `M${offset * pitch} ${height}v${pitch * 0.2}a${pitch / 2} ${pitch * 0.4} 0 0 0 ${pitch} 0V${height}z`;
    return [
      drawPath(
        `M${offset * topPitch} 0h${topPitch}L${(offset + 1) * pitch} ${height}h${-pitch}z${fringePath}`,
        fill,
      ),
      drawPath(fringePath, SOFT_SHADOW),
    ];
  });
}

function drawGroundFloor(color: string, random: Random): Markup {
  const goods = drawSeries(5, (index) =>
    drawPath(
      getRoundArchPath(-49 + index * 15, -18, 10, random.getNumber(9, 20)),
      random.pickItem(WALL_COLORS),
    ),
  );
  return [
    drawRect(-68, -80, 136, 80, color),
    drawPath('M-59-60h80v42h-80zM35-56h20v30h-20z', COLORS.litGlass),
    goods,
    drawPath('M-59-24l36-36h18l-42 42h-12z', HIGHLIGHT),
    drawLine('M-32-60v42M-6-60v42M30-1v-60h30v60M-58-10h78', shadeColor(color), 2.4),
    drawLine('M-30-71h14m6 0h22m6 0h12', COLORS.paleStone, 3.4),
    random.getBoolean(0.6)
      ? [drawRect(-68, -50, 136, 16, SHADOW), drawAt(0, -65, 1, drawAwning(130, 16, 11, color))]
      : [],
  ];
}

function drawChimney(x: number, y: number): Markup {
  return [
    drawPath(`M${x + 3} ${y}v-9h5v9zm9 0v-9h5v9z`, COLORS.stone),
    drawPath(`M${x - 2} ${y}h24v5h-2v50h-20v-50h-2z`, COLORS.brick),
    drawRect(x + 12, y, 8, 55, SHADOW),
  ];
}

function drawDormerRoof(_wallColor: string, roofColor: string): Markup {
  return [
    drawChimney(40, -76),
    drawPath('M-79 0l9-54h140l9 54z', roofColor),
    drawLine('M-71-43h142M-73-32h146M-75-21h150M-76-10h152', SOFT_SHADOW, 1.6),
    [-32, 30].map((x) => [
      drawPath(`M${x + 12} -34l12 8v20h-12z`, SHADOW),
      drawPath(`M${x - 13} -6v-26l13-12 13 12v26z`, COLORS.white),
      drawRect(x - 7, -29, 14, 19, COLORS.litGlass),
    ]),
    drawRect(-79, -2, 158, 5, COLORS.white),
    drawRect(-75, 3, 150, 7, SOFT_SHADOW),
  ];
}

function drawPointedGable(wallColor: string, roofColor: string): Markup {
  return [
    drawChimney(-58, -72),
    drawPath('M-75 1L0-78 75 1z', wallColor),
    drawPath('M-75 1L0-78 75 1v12L0-62-75 13z', SOFT_SHADOW),
    drawPath(getRoundArchPath(0, -12, 24, 34), COLORS.white),
    drawPath(getRoundArchPath(0, -15, 17, 27), COLORS.litGlass),
    drawLine('M-76 0L0-79 76 0', roofColor, 9),
  ];
}

function drawCurvedGable(wallColor: string, roofColor: string): Markup {
  const gablePath = 'M-73 1v-13q34-2 40-42h8a25 25 0 0 1 50 0h8q6 40 40 42v13';
  return [
    drawPath('M-75 0l8-42h134l8 42z', shadeColor(roofColor)),
    drawPath(gablePath, wallColor),
    drawLine(gablePath, COLORS.white, 4.5),
    drawCircle(0, -34, 13, COLORS.white),
    drawCircle(0, -34, 9, COLORS.litGlass),
  ];
}

function drawTimberFrame(): Markup {
  return [
    drawLine(
      'M-73 0v-62h146V0zM-73-13h146M-62 0v-62M-28 0v-62M28 0v-62M62 0v-62M-28-37L0-62l28 25L0-13zM0 0v-13',
      COLORS.timber,
      4,
    ),
    drawRect(-75, -60, 150, 7, SOFT_SHADOW),
  ];
}

/** The front of a town house with a shop, centred on x = 0. */
function drawHouse(upperStoreyCount: number, wallColor: string, random: Random): Markup {
  const isTimbered = wallColor === WALL_COLORS[0] || wallColor === WALL_COLORS[4];
  const drawRoof = isTimbered
    ? drawPointedGable
    : random.pickItem([drawDormerRoof, drawDormerRoof, drawCurvedGable, drawPointedGable]);
  const height = GROUND_FLOOR_HEIGHT + upperStoreyCount * STOREY_HEIGHT;
  const windowXs = isTimbered ? [-45, 45] : [-46, 0, 46];
  const drawStorey = (index: number): Markup => [
    isTimbered ? drawTimberFrame() : drawRect(-75, -3, 150, 3, HIGHLIGHT),
    windowXs.map((x) => drawWindow(x, -13, random)),
    index === 0 ? windowXs.map((x) => drawAt(x, -13, 1, drawWindowBox(random))) : [],
  ];
  return [
    drawRect(-75, -height, HOUSE_WIDTH, height, wallColor),
    drawSeries(upperStoreyCount, (index) =>
      drawAt(0, -GROUND_FLOOR_HEIGHT - index * STOREY_HEIGHT, 1, drawStorey(index)),
    ),
    drawAt(0, -height, 1, drawRoof(wallColor, random.pickItem(ROOF_COLORS))),
    drawGroundFloor(SHOP_COLORS[WALL_COLORS.indexOf(wallColor)], random),
    drawPath(`M-75 0V${-height}l9 14V0z`, SOFT_SHADOW),
  ];
}

/** `houseCount` adjoining houses, of which the first is centred on x = 0. */
export function drawTerrace(houseCount: number, random: Random): Markup {
  const colorOffset = Math.floor(random.getNumber(0, WALL_COLORS.length));
  return drawSeries(houseCount, (index) => {
    const wallColor = WALL_COLORS[(index + colorOffset) % WALL_COLORS.length];
    return drawAt(
      index * HOUSE_WIDTH,
      0,
      1,
      drawHouse(random.pickItem([1, 2, 2]), wallColor, random),
    );
  });
}

/** A distant house with a lit gable and a shaded side. */
function drawCottage(random: Random): Markup {
  const wallColor = random.pickItem(WALL_COLORS);
  const roofColor = random.pickItem(ROOF_COLORS);
  const length = Math.round(random.getNumber(44, 72));
  return drawAt(0, -random.getNumber(48, 80), 1, [
    drawRect(0, 0, length, 90, shadeColor(wallColor)),
    drawPath('M-52 90V0l26-34L0 0v90z', wallColor),
    drawPath(`M${length - 44} -28v-20h11v20z`, COLORS.brick),
    drawPath(`M-26-36h${length}l30 39H2z`, roofColor),
    drawLine(`M-16-24h${length - 2}M-7-11h${length - 2}M2 6h${length - 4}`, SOFT_SHADOW, 2.4),
    drawLine('M-54 2l28-36', roofColor, 4),
    drawPath('M-42 8h10v15h-10zM-21 36h10v15h-10zM12 14h9v14h-9zM-30-16h8v10h-8z', COLORS.litGlass),
    drawPath('M-21 8h10v15h-10zM-42 36h10v15h-10zM30 14h9v14h-9z', COLORS.glass),
  ]);
}

/** Houses and garden trees from the origin to `width`. Their walls extend below y = 0. */
export function drawRooftops(width: number, random: Random): Markup {
  return drawSeries(Math.ceil(width / 96), (index) =>
    drawAt(index * 96 + random.getNumber(-12, 12), 0, 1, [
      drawCottage(random),
      random.getBoolean(0.4) ? drawFoliage(34, 0, 44, random) : [],
    ]),
  );
}
