import type { Random } from '../../random';
import { COLORS, HIGHLIGHT, shadeColor, SHADOW, SOFT_SHADOW } from '../palette';
import {
  drawAt,
  drawCircle,
  drawLine,
  drawMirrored,
  drawPath,
  drawRadially,
  drawRect,
  drawRotated,
  getCirclePath,
  getPointedArchPath,
  type Markup,
} from '../svg';
import { drawCurtainWall } from './fortifications';
import { drawClock, drawStonework, drawWall } from './masonry';
import { drawIvy } from './plants';

const STAINED_GLASS = {
  blue: '#2456c4',
  sky: '#4fb4ea',
  red: '#e2344a',
  amber: '#ffc53d',
  green: '#2fae7a',
};

/** Has a radius of 100. */
export function drawRoseWindow(): Markup {
  const drawPane = (path: string, fill: string): Markup => [
    drawPath(path, fill),
    drawLine(path, COLORS.iron, 1.2),
  ];
  const petalPath = 'M-5-26l-11-38q2-14 16-20q14 6 16 20l-11 38z';
  return [
    drawCircle(0, 0, 104, COLORS.paleStone),
    drawCircle(0, 0, 97, COLORS.iron),
    drawRadially(12, [
      drawPath(petalPath, STAINED_GLASS.blue),
      drawPane('M0-30l-7-15 7-13 7 13z', STAINED_GLASS.sky),
      drawPane(getCirclePath(0, -67, 9), STAINED_GLASS.red),
      drawPane(getCirclePath(0, -67, 3.6), STAINED_GLASS.amber),
      drawLine(petalPath, COLORS.stone, 2.4),
      drawCircle(0, -91, 3.4, STAINED_GLASS.green),
      drawRotated(15, [
        drawCircle(0, -85, 10.5, COLORS.stone),
        drawPane(getCirclePath(0, -85, 8), STAINED_GLASS.amber),
        drawPane('M0-91l5 6-5 6-5-6z', STAINED_GLASS.red),
      ]),
    ]),
    drawCircle(0, 0, 26, COLORS.stone),
    drawCircle(0, 0, 23, STAINED_GLASS.green),
    drawRadially(6, drawPane(getCirclePath(0, -14, 8), STAINED_GLASS.red)),
    drawPane(getCirclePath(0, 0, 8), STAINED_GLASS.amber),
  ];
}

function drawLancetWindow(x: number, baseY: number, width: number, height: number): Markup {
  return [
    drawPath(getPointedArchPath(x, baseY + 3, width + 8, height + 10), COLORS.paleStone),
    drawPath(getPointedArchPath(x, baseY, width, height), COLORS.litGlass),
    drawLine(
      `M${x} ${baseY}v${width * 0.8 - height}l${-width * 0.3} ${-width * 0.4}m${width * 0.6} 0l${-width * 0.3} ${width * 0.4}`,
      COLORS.paleStone,
      2,
    ),
  ];
}

/** The tower with its spire, centred on x = 0 and 580 units tall. */
export function drawSteeple(random: Random): Markup {
  return [
    drawLine('M0-546v-34M-9-568h18', COLORS.gold, 3.4),
    drawPath('M-42-296L0-552l42 256z', '#7d93b8'),
    drawPath('M12-296L0-552l42 256z', SHADOW),
    drawLine('M-31-362h62M-20-426h40M-10-486h20', HIGHLIGHT, 4),
    drawLancetWindow(-8, -318, 10, 30),
    drawCurtainWall(-50, 100, 296, random),
    [-48, 22, 48].map((x) => drawPath(`M${x - 6} -294v-22l6-30 6 30v22z`, COLORS.stone)),
    drawPath('M-62 0v-100l6-12v-80l6-12V0z', COLORS.paleStone),
    drawLine('M-50-196h99M-50-112h99', COLORS.paleStone, 5),
    [-28, 2].map((x) => drawLancetWindow(x, -212, 16, 56)),
    drawAt(-13, -154, 1.1, drawClock()),
    drawPath(getPointedArchPath(-13, 0, 52, 82), COLORS.paleStone),
    drawPath(getPointedArchPath(-13, 0, 36, 68), COLORS.red),
    drawLine('M-13-66V-1', SHADOW, 2),
    drawRect(24, -296, 26, 296, SHADOW),
  ];
}

/** The steeple is at x = 0, and the nave extends to x = 400. */
export function drawChurch(random: Random): Markup {
  return [
    drawWall(50, 350, 124, COLORS.stone, random),
    drawPath('M50-200h330l28 78H50z', COLORS.tile),
    drawLine('M52-184h332M52-168h338M52-152h344M52-136h350', SOFT_SHADOW, 2),
    drawRect(50, -122, 350, 9, SOFT_SHADOW),
    [92, 150, 358].map((x) => drawLancetWindow(x, -32, 26, 70)),
    [116, 392].map((x) => [
      drawPath(`M${x} 0v-84l5-14 5 14V0z`, COLORS.paleStone),
      drawPath(`M${x + 10} 0v-84l7 14V0z`, SOFT_SHADOW),
    ]),
    drawPath('M50-200h18l26 78-16 10V0H50zM250-226l44 26 44 78-8 10V0h-80z', SHADOW),
    drawPath('M186 0v-140l64-90 64 90V0z', COLORS.stone),
    drawStonework(186, 128, 140, random),
    drawLine('M182-136l68-95 68 95M250-232v-24m-8 9h16', COLORS.paleStone, 6),
    drawAt(250, -136, 0.37, drawRoseWindow()),
    [220, 250, 280].map((x) => drawLancetWindow(x, -26, 15, 56)),
    drawSteeple(random),
  ];
}

/** The windows are open, so the sky shows through them. */
export function drawPrioryRuins(random: Random): Markup {
  const wallPath = [
    'M-300 0v-70l18-8v-44l26-10 8-34 60-8 18-22h50v-96l22-6L0-410l52 54 4 26 26 4 12 40 26 8v96l44 6 10 26 40 6 8 60 30 10 6 44 34 8V0z',
    getPointedArchPath(0, -80, 132, 246),
    [-226, -156, 164].map((x) => getPointedArchPath(x, 0, 48, 116)).join(''),
    getCirclePath(0, -358, 13),
  ].join('');
  return [
    drawAt(15, 0, 1, drawPath(wallPath, shadeColor(COLORS.stone))),
    drawPath(wallPath, COLORS.stone),
    [-114, 72].map((x) => drawStonework(x, 44, 270, random)),
    drawStonework(-70, 140, 76, random),
    drawLine(getPointedArchPath(0, -80, 138, 250), COLORS.paleStone, 9),
    drawLine(
      `M-22-82v-124q-4-26-22-36q-18 10-22 36M22-82v-124q4-26 22-36q18 10 22 36M-22-206q4-26 22-36q18 10 22 36${getCirclePath(0, -274, 29)}`,
      COLORS.paleStone,
      5.5,
    ),
    [-124, 104].map((x) => [
      drawPath(`M${x - 4} 0v-130l4-14v-96l10-22 10 22V0z`, COLORS.paleStone),
      drawPath(`M${x + 20} 0v-240l11 22V0z`, SOFT_SHADOW),
    ]),
    drawAt(-284, 0, 1, drawIvy(180, random)),
    drawAt(232, 0, 1, drawMirrored(drawIvy(170, random))),
  ];
}
