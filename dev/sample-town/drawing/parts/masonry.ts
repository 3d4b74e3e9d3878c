import type { Random } from '../../random';
import { COLORS, HIGHLIGHT, SHADOW, SOFT_SHADOW } from '../palette';
import {
  drawAt,
  drawCircle,
  drawLine,
  drawPath,
  drawRadially,
  drawRect,
  drawSeries,
  getRoundArchPath,
  joinMarkup,
  type Markup,
} from '../svg';

/** Scattered lighter and darker blocks, for a wall that stands on y = 0. */
export function drawStonework(x: number, width: number, height: number, random: Random): Markup {
  const drawBlocks = (fill: string): string => {
    const blocks = drawSeries(Math.round((width * height) / 900), () => {
      const blockX = Math.round(random.getNumber(x, x + width - 14));
      return `M${blockX} ${-8 * Math.floor(random.getNumber(1, height / 8))}h14v6h-14z`;
    });
    return drawPath(joinMarkup(blocks), fill);
  };
  return [drawBlocks('#8a4a2a22'), drawBlocks(HIGHLIGHT)];
}

export function drawWall(
  x: number,
  width: number,
  height: number,
  fill: string,
  random: Random,
): Markup {
  return [drawRect(x, -height, width, height, fill), drawStonework(x, width, height, random)];
}

export function drawBattlements(x: number, y: number, width: number, fill: string): Markup {
  const merlonCount = Math.max(2, Math.round(width / 21));
  const pitch = width / (merlonCount - 0.4);
  return drawSeries(merlonCount, (index) =>
    drawRect(x + index * pitch, y - 12, pitch * 0.6, 13, fill),
  );
}

export function drawFlag(color: string): Markup {
  return [
    drawLine('M0 0v-52', COLORS.timber, 2.4),
    drawPath('M1-51q13-6 25 0t26 1l-11 9 11 9q-14 6-26 0t-25 1z', color),
  ];
}

export function drawRoundTower(
  width: number,
  height: number,
  top: 'cone' | 'battlements',
  random: Random,
): Markup {
  const radius = width / 2;
  const apexY = -height - width * 1.15;
  const cone = [
    drawAt(0, apexY + 4, 0.55, drawFlag(COLORS.gold)),
    drawPath(
      `M${-radius - 11} ${-height}Q${-radius * 0.4} ${-height - width * 0.45} 0 ${apexY}Q${radius * 0.4} ${-height - width * 0.45} ${radius + 11} ${-height}z`,
      COLORS.tile,
    ),
    drawPath(
      `M${radius * 0.3} ${-height}L0 ${apexY}Q${radius * 0.4} ${-height - width * 0.45} ${radius + 11} ${-height}z`,
      SHADOW,
    ),
  ];
  return [
    drawWall(-radius, width, height, COLORS.stone, random),
    drawRect(-radius - 5, -height, width + 10, 22, COLORS.stone),
    drawRect(-radius, 22 - height, width, 7, SOFT_SHADOW),
    drawSeries(Math.floor(width / 11), (index) =>
      drawRect(3 - radius + index * 11, 16 - height, 5, 9, SHADOW),
    ),
    drawRect(-radius * 0.8, -height, radius * 0.45, height, HIGHLIGHT),
    [0.25, 0.62].map((ratio) =>
      drawPath(`M${radius * ratio} 0V${-height}H${radius + 5}v22h-5V0z`, SOFT_SHADOW),
    ),
    drawPath(getRoundArchPath(-4, 66 - height, 10, 24), COLORS.litGlass),
    drawPath(getRoundArchPath(2, -height * 0.28, 5, 22), COLORS.timber),
    top === 'cone' ? cone : drawBattlements(-radius - 5, -height, width + 10, COLORS.stone),
  ];
}

export function drawClock(): Markup {
  return [
    drawCircle(0, 0, 20, COLORS.gold),
    drawCircle(0, 0, 17, COLORS.iron),
    drawRadially(12, drawLine('M0-14v2', COLORS.gold, 1.4)),
    drawLine('M-7-5l7 5 9-8', COLORS.gold, 2),
  ];
}

export function drawColumn(x: number, baseY: number, width: number, height: number): Markup {
  return [
    drawRect(x - width / 2, baseY - height, width, height, COLORS.paleStone),
    drawRect(x + width * 0.16, baseY - height, width * 0.34, height, SOFT_SHADOW),
    [baseY - height, baseY - width * 0.35].map((y) =>
      drawRect(x - width * 0.7, y, width * 1.4, width * 0.35, COLORS.paleStone),
    ),
  ];
}

/** Three steps with a total height of 24, of which the lowest has `width`. */
export function drawPlinth(width: number): Markup {
  return drawSeries(3, (index) => [
    drawRect(index * 12 - width / 2, -8 - index * 8, width - index * 24, 8, COLORS.paleStone),
    drawRect(index * 12 - width / 2, -5 - index * 8, width - index * 24, 5, SOFT_SHADOW),
  ]);
}

/** An open lantern with a copper dome and a weathervane. */
export function drawCupola(): Markup {
  return [
    drawRect(-20, -44, 40, 44, COLORS.white),
    [-9, 9].map((x) => drawPath(getRoundArchPath(x, -8, 11, 28), COLORS.litGlass)),
    drawPath('M-25-44q2-24 20-30l5-12 5 12q18 6 20 30z', '#5fb8a2'),
    drawPath('M0-86l5 12q18 6 20 30h-5V0h-6v-44q0-20-14-42z', SOFT_SHADOW),
    drawLine('M0-86v-24', COLORS.gold, 2.4),
    drawPath('M0-109h17l-5 4 5 4H0z', COLORS.gold),
    drawCircle(0, -90, 3.6, COLORS.gold),
  ];
}

export function drawShield(): Markup {
  return [
    drawPath('M-13-16h26v16q0 13-13 19q-13-6-13-19z', COLORS.red),
    drawLine('M-9-5q4-5 9 0t9 0M-8 4q4-5 8 0t8 0', COLORS.gold, 2.6),
  ];
}
