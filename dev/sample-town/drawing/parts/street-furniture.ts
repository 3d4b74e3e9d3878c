import { toDegrees } from '@lookabout/domain';
import type { Random } from '../../random';
import { COLORS, shadeColor, SHADOW, SOFT_SHADOW } from '../palette';
import {
  drawAt,
  drawEllipse,
  drawGlow,
  drawLine,
  drawMirrored,
  drawPath,
  drawRect,
  drawRotated,
  drawScaled,
  drawSeries,
  joinMarkup,
  type Markup,
} from '../svg';
import { drawPerson, drawSeatedPerson } from './figures';
import { drawAwning } from './houses';
import { drawBlossoms } from './plants';

const PRODUCE_COLORS = ['#e2403a', '#f59a2c', '#9cc744', '#f7d44a', '#7d3f8c'];

export function drawLantern(): Markup {
  return [
    drawGlow(0, -16, 80, COLORS.lampHalo),
    drawPath('M-7 0l-5-28h24L7 0z', COLORS.litGlass),
    drawLine('M-7 0l-5-28h24L7 0zM0 0v-28M0-38v-6', COLORS.iron, 2),
    drawPath('M-16-27L0-40l16 13z', COLORS.iron),
  ];
}

export function drawStreetLamp(): Markup {
  return [
    drawPath('M-8 0l2-30 3-6 1-114h4l1 114 3 6 2 30z', COLORS.iron),
    drawLine('M-12-138h24', COLORS.iron, 2.4),
    drawAt(0, -150, 1, drawLantern()),
  ];
}

export function drawBench(): Markup {
  return [
    drawEllipse(16, 0, 66, 5, SOFT_SHADOW),
    drawLine('M-44 0v-54M44 0v-54', COLORS.iron, 4),
    drawLine('M-50-52h100M-50-42h100M-53-26h106', COLORS.wood, 7),
  ];
}

/** A string of flags from the origin to `width` that hangs `sag` units in the middle. */
export function drawBunting(width: number, sag: number): Markup {
  const flagCount = Math.round(width / 34);
  return [
    drawLine(`M0 0q${width / 2} ${sag * 2} ${width} 0`, COLORS.iron, 1.4),
    drawSeries(flagCount, (index) => {
      const ratio = (index + 0.5) / flagCount;
      const slopeDeg = toDegrees(Math.atan((4 * sag * (1 - 2 * ratio)) / width));
      const color = [COLORS.red, COLORS.white, COLORS.teal, COLORS.gold][index % 4];
      return drawAt(
        width * ratio,
        4 * sag * ratio * (1 - ratio),
        1,
        drawRotated(slopeDeg, drawPath('M-12 0h24L0 28z', color)),
      );
    }),
  ];
}

/** A crate of fruit, 44 units wide. `variant` selects the fruit. */
export function drawCrate(variant: number): Markup {
  const color = PRODUCE_COLORS[variant % PRODUCE_COLORS.length];
  const getDots = (offset: number): string =>
    joinMarkup(
      [3, 4, 5].map((count, row) =>
        drawSeries(
          count,
          (index) => `M${(index - (count - 1) / 2) * 8.6 + offset} ${row * 6 - 29 + offset}h.01`,
        ),
      ),
    );
  return [
    drawLine(getDots(0), shadeColor(color), 10),
    drawLine(getDots(-0.8), color, 7.4),
    drawLine(getDots(-2), '#ffffff80', 1.8),
    drawRect(-22, -15, 44, 15, '#dba867'),
    drawPath('M-22-8h44v1.4h-44zM18-15h4V0h-4z', SHADOW),
    drawRect(-7, -12, 14, 8, COLORS.iron),
    drawLine('M-4-9h8m-7 2.6h5', COLORS.white, 0.8),
  ];
}

export function drawStall(color: string, random: Random): Markup {
  const firstVariant = Math.floor(random.getNumber(0, PRODUCE_COLORS.length));
  return [
    drawPath('M-96 0l40 12h200L96-6z', SOFT_SHADOW),
    drawLine('M-94 0v-130M94 0v-130', COLORS.timber, 4),
    drawGlow(0, -96, 110, COLORS.lampHalo),
    drawAt(random.getNumber(-50, 50), -4, 1, drawPerson(random)),
    drawRect(-96, -38, 192, 38, shadeColor(color)),
    drawPath('M-98-40h196v10H-98z', COLORS.white),
    drawSeries(4, (index) => drawAt(index * 46 - 69, -40, 1, drawCrate(firstVariant + index))),
    drawAt(-56, 5, 1, drawCrate(firstVariant + 4)),
    drawAt(0, -162, 1, drawAwning(180, 38, 11, color)),
  ];
}

/** Two guests at a round table. */
export function drawCafeTable(random: Random): Markup {
  return [
    drawEllipse(12, 0, 74, 5, SOFT_SHADOW),
    drawAt(-44, 0, 1, drawSeatedPerson(random)),
    drawAt(44, 0, 1, drawMirrored(drawSeatedPerson(random))),
    drawLine('M0-40v34l-9 6m9-6l9 6', COLORS.iron, 2.6),
    drawLine('M-21-41h42', COLORS.white, 3.6),
    drawLine('M0-45v-5', COLORS.teal, 5),
    drawAt(0, -54, 0.4, drawBlossoms(22, 24, random)),
  ];
}

export function drawParasol(color: string): Markup {
  const canopyPath = 'M-74-104Q-40-134 0-140Q40-134 74-104z';
  return [
    drawLine('M0-42v-102', COLORS.timber, 2.4),
    drawPath(canopyPath, color),
    drawScaled(0.4, 1, drawPath(canopyPath, COLORS.white)),
    drawRect(-74, -104, 148, 7, shadeColor(color)),
  ];
}
