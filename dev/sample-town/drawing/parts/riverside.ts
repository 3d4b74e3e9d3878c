import type { Random } from '../../random';
import { COLORS, shadeColor, SHADOW, SOFT_SHADOW } from '../palette';
import {
  drawAt,
  drawCircle,
  drawClipped,
  drawLine,
  drawMirrored,
  drawPath,
  drawRadially,
  drawRect,
  drawRotated,
  drawSeries,
  getCirclePath,
  getRoundArchPath,
  type Markup,
} from '../svg';
import { drawPeople, drawPerson, drawSeatedPerson } from './figures';
import { drawWindow, drawWindowBox } from './houses';
import { drawStonework, drawWall } from './masonry';
import { drawIvy } from './plants';
import { drawStreetLamp } from './street-furniture';

/** Three arches from x = -700 to 700, standing on the waterline. */
export function drawStoneBridge(random: Random): Markup {
  const arches = [
    { x: -310, radius: 108 },
    { x: 0, radius: 136 },
    { x: 310, radius: 108 },
  ];
  const getOpening = (x: number, radius: number): string =>
    getRoundArchPath(x, 0, radius * 2, radius + 6);
  const deckPath = 'M-700-112Q0-290 700-112';
  const facePath = `${deckPath}V0H-700z${arches.map(({ x, radius }) => getOpening(x, radius)).join('')}`;
  return [
    drawPeople(
      [
        [-250, -168, 0.62],
        [70, -178, 0.62],
        [36, -178, 0.58],
        [350, -158, 0.6],
      ],
      random,
    ),
    [-166, 166].map((x) => drawAt(x, -192, 0.55, drawStreetLamp())),
    arches.map(({ x, radius }) =>
      drawPath(
        getOpening(x, radius) + getOpening(x - 15, radius - 15),
        shadeColor(shadeColor(COLORS.stone)),
      ),
    ),
    drawPath(facePath, COLORS.stone),
    [-700, 440].map((x) => drawStonework(x, 260, 116, random)),
    drawAt(
      0,
      -128,
      1,
      [-380, 110].map((x) => drawStonework(x, 270, 48, random)),
    ),
    arches.map(({ x, radius }) => [
      drawPath(getOpening(x, radius + 20) + getOpening(x, radius), COLORS.paleStone),
      drawAt(
        x,
        -6,
        1,
        drawSeries(19, (index) =>
          drawRotated(index * 10 - 90, drawLine(`M0 ${-radius - 1}v-18`, SOFT_SHADOW, 2)),
        ),
      ),
    ]),
    drawAt(0, 9, 1, drawLine(deckPath, SOFT_SHADOW, 10)),
    drawLine(deckPath, COLORS.paleStone, 9),
    [-456, -169, 169, 456].map((x) => [
      drawPath(`M${x - 24} 0v-76l24-34 24 34V0z`, COLORS.paleStone),
      drawPath(`M${x} 0v-110l24 34 9 22V0z`, SHADOW),
    ]),
  ];
}

/** A bowstring span from x = -400 to 400 between stone piers, standing on the waterline. */
export function drawIronBridge(random: Random): Markup {
  const drawTruss = (color: string): Markup => [
    drawSeries(13, (index) => {
      const x = index * 56 - 336;
      const height = 190 * (1 - (x / 392) ** 2);
      return drawLine(
        `M${x - 56} -130L${x} ${-130 - height}V-130m0 ${-height}L${x + 56} -130`,
        color,
        3.4,
      );
    }),
    drawLine('M-392-130Q0-510 392-130', color, 17),
  ];
  return [
    drawAt(24, 6, 1, drawTruss(shadeColor(COLORS.red))),
    drawPeople(
      [
        [-130, -130, 0.66],
        [150, -130, 0.66],
        [-100, -130, 0.46],
      ],
      random,
    ),
    drawTruss(COLORS.red),
    drawRect(-400, -134, 800, 26, COLORS.red),
    drawRect(-400, -110, 800, 10, shadeColor(shadeColor(COLORS.red))),
    drawSeries(28, (index) => drawCircle(index * 28 - 378, -122, 3.4, COLORS.gold)),
    [-720, 420].map((x) => [
      drawWall(x, 300, 140, COLORS.stone, random),
      drawRect(x, -132, 300, 132, SOFT_SHADOW),
    ]),
    [-410, 410].map((x) => [
      drawWall(x - 38, 76, 186, COLORS.stone, random),
      drawRect(x + 16, -186, 22, 186, SHADOW),
      drawRect(x - 44, -196, 88, 13, COLORS.paleStone),
      drawAt(x, -196, 0.6, drawStreetLamp()),
    ]),
  ];
}

export function drawRowingBoat(random: Random): Markup {
  return [
    drawClipped('M-80-100H80V-8H-80z', [
      drawAt(-28, 14, 1, drawSeatedPerson(random)),
      drawAt(40, 14, 1, drawMirrored(drawSeatedPerson(random))),
    ]),
    drawPath('M-84-28q80 14 172-4Q78-4 58 0H-70z', COLORS.red),
    drawPath('M-76-11H76Q68-2 58 0H-70z', SHADOW),
    drawLine('M-84-28q80 14 172-4', COLORS.white, 4),
    drawLine('M-8-38L-62 8', COLORS.stone, 3.4),
  ];
}

export function drawNarrowboat(random: Random): Markup {
  return [
    drawAt(-150, -18, 0.66, drawPerson(random)),
    drawRect(-66, -84, 8, 24, COLORS.iron),
    drawPath('M-128-22l4-40h240l12 40z', COLORS.green),
    drawRect(-116, -55, 62, 26, COLORS.red),
    drawLine('M-116-55h62v26h-62zM-124-63h240', COLORS.gold, 2.6),
    [-24, 14, 52, 90].map((x) => [
      drawCircle(x, -43, 10, COLORS.gold),
      drawCircle(x, -43, 7.4, COLORS.litGlass),
    ]),
    [0, 64].map((x) => drawAt(x, -72, 1.3, drawWindowBox(random))),
    drawPath('M-172-24h310q30 0 46-12Q178-6 156 0h-322z', COLORS.iron),
    drawLine('M-170-19h308q24 0 40-9', COLORS.white, 2),
  ];
}

function drawWaterwheel(): Markup {
  const drawRim = (color: string): Markup => [
    drawRadially(24, drawRect(-3, -100, 6, 24, color)),
    drawRadially(8, drawRect(-3.5, -84, 7, 84, color)),
    drawLine(getCirclePath(0, 0, 86), color, 9),
    drawLine(getCirclePath(0, 0, 62), color, 5),
  ];
  return [
    drawCircle(16, 4, 98, SHADOW),
    drawAt(10, 0, 1, drawRim(COLORS.timber)),
    drawRim(COLORS.wood),
    drawCircle(0, 0, 15, COLORS.iron),
    drawCircle(0, 0, 5, COLORS.stone),
  ];
}

/** Stands on the waterline, with the wheel's axle at (-70, -78). */
export function drawMill(random: Random): Markup {
  return [
    drawWall(30, 220, 190, shadeColor(COLORS.brick), random),
    drawRect(150, -338, 26, 60, COLORS.brick),
    drawPath('M-70-330l270 36 62 108H30z', COLORS.tile),
    drawLine('M-40-300l250 24M-20-272l242 18M4-244l230 12M24-216l224 6', SOFT_SHADOW, 2.4),
    drawRect(40, -186, 210, 12, SHADOW),
    [86, 146, 206].map((x) => [
      drawWindow(x, -122, random),
      drawWindow(x, -52, random),
      drawAt(x, -52, 1, drawWindowBox(random)),
    ]),
    drawWall(-180, 220, 190, COLORS.stone, random),
    drawPath('M-186-186L-70-330 46-186z', COLORS.white),
    drawSeries(9, (index) =>
      drawLine(`M${-174 + index * 11} ${-198 - index * 14}h${208 - index * 22}`, SOFT_SHADOW, 2),
    ),
    drawRect(-180, -186, 220, 9, SOFT_SHADOW),
    drawLine('M-192-182L-70-333 52-182', COLORS.timber, 9),
    [-94, -46].map((x) => drawWindow(x, -208, random)),
    drawCircle(-70, -278, 11, COLORS.litGlass),
    drawAt(-196, 0, 1, drawIvy(170, random)),
    drawAt(262, 0, 1, drawMirrored(drawIvy(110, random))),
    drawClipped('M-200-200H80V0H-200z', drawAt(-70, -78, 1, drawWaterwheel())),
    drawSeries(70, () =>
      drawCircle(
        random.getNumber(-150, 16),
        random.getNumber(-9, 3),
        random.getNumber(1.5, 6),
        random.pickItem([COLORS.white, '#cdeaf0']),
      ),
    ),
  ];
}
