import { applyLight, LIGHTS } from '../../drawing/light';
import { COLORS, SOFT_SHADOW } from '../../drawing/palette';
import { drawPerson } from '../../drawing/parts/figures';
import {
  drawAt,
  drawCircle,
  drawClipped,
  drawGlow,
  drawGradient,
  drawLine,
  drawPath,
  drawRect,
  drawSeries,
  type Markup,
} from '../../drawing/svg';
import type { Random } from '../../random';
import type { Display } from './displays';

export const WINDOW_WIDTH = 480;
export const WINDOW_HEIGHT = 320;
export const INTERIOR_COLORS = ['#e9a85c', '#ffe2a6', '#ffedc4'];

/** Draws `count` articles on a shelf of the window's width. `firstIndex` selects the first article. */
export function drawShelf(
  { articles }: Display,
  count: number,
  firstIndex: number,
  random: Random,
): Markup {
  const pitch = WINDOW_WIDTH / count;
  return [
    drawSeries(count, (index) =>
      drawAt(
        (index + 0.5) * pitch,
        0,
        pitch / 72,
        articles[(firstIndex + index) % articles.length](random),
      ),
    ),
    drawRect(0, 0, WINDOW_WIDTH, 7, COLORS.wood),
    drawRect(0, 7, WINDOW_WIDTH, 8, SOFT_SHADOW),
  ];
}

function drawPendantLamps(): Markup {
  return [80, 240, 400].map((x) => [
    drawGlow(x, 84, 80, COLORS.white),
    drawLine(`M${x} 0v60`, COLORS.timber, 2),
    drawCircle(x, 80, 8, COLORS.white),
    drawPath(`M${x - 24} 80a24 22 0 0 1 48 0z`, COLORS.green),
  ]);
}

function drawInterior(display: Display, random: Random): Markup {
  switch (display.layout) {
    case 'shelves':
      return drawSeries(3, (row) =>
        drawAt(0, 124 + row * 95, 1, drawShelf(display, 6, row, random)),
      );
    case 'showcase':
      return [drawPendantLamps(), drawAt(0, 306, 1, drawShelf(display, 3, 0, random))];
    case 'tables':
      return [
        drawPendantLamps(),
        drawAt(0, 160, 1, drawShelf(display, 9, 0, random)),
        drawAt(250, 410, 2.5, drawPerson(random)),
        drawRect(0, 280, WINDOW_WIDTH, 40, COLORS.timber),
        [60, 140, 350, 425].map((x, index) =>
          drawAt(x, 280, 1.1, display.articles[index % display.articles.length](random)),
        ),
      ];
  }
}

/** Has its origin at the top left. The interior keeps its own light at any time of day. */
export function drawShopWindow(display: Display, random: Random): Markup {
  const panePath = `M0 0h${WINDOW_WIDTH}v${WINDOW_HEIGHT}H0z`;
  return applyLight(
    LIGHTS.day,
    0,
    drawClipped(panePath, [
      drawGradient(panePath, INTERIOR_COLORS),
      drawInterior(display, random),
      drawPath('M0 250L210 0h90L30 320H0zM90 320L360 0h26L116 320z', '#ffffff1f'),
      drawPath(`M0 0h${WINDOW_WIDTH}v16H14v${WINDOW_HEIGHT}H0z`, SOFT_SHADOW),
    ]),
  );
}
