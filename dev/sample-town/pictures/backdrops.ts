import { applyLight, formatRgbColor, type Light } from '../drawing/light';
import { COLORS, HIGHLIGHT, SHADOW } from '../drawing/palette';
import { drawBough, drawPoplar, drawThicket } from '../drawing/parts/plants';
import { drawBirds, drawCloud } from '../drawing/parts/sky';
import {
  drawAt,
  drawCircle,
  drawClipped,
  drawEllipse,
  drawGlow,
  drawGradient,
  drawMirrored,
  drawPath,
  drawScaled,
  drawSeries,
  drawTranslucent,
  type Markup,
} from '../drawing/svg';
import type { Random } from '../random';

export const PICTURE_WIDTH = 1200;
export const PICTURE_HEIGHT = 900;

/** Draws a whole picture. Its subject lies in the central square, which thumbnails show. */
export type Scene = (light: Light, random: Random) => Markup;

/** Returns the path of the picture's full width from `topY` to `bottomY`. */
export function getBandPath(topY: number, bottomY: number): string {
  return `M0 ${topY}H${PICTURE_WIDTH}V${bottomY}H0z`;
}

function drawSun(x: number, y: number): Markup {
  const color = formatRgbColor('#fff3c9');
  return [
    drawGlow(x, y, 380, color),
    [150, 100].map((radius) => drawCircle(x, y, radius, '#fff3c922')),
    drawCircle(x, y, 58, color),
  ];
}

function drawNightSky(horizonY: number, random: Random): Markup {
  const color = formatRgbColor('#fdf4d6');
  return [
    drawSeries(110, () =>
      drawCircle(
        random.getNumber(0, PICTURE_WIDTH),
        random.getNumber(0, horizonY * 0.8),
        random.getNumber(0.6, 2.1),
        color,
      ),
    ),
    drawGlow(270, 140, 190, formatRgbColor('#8fa9e8')),
    drawCircle(270, 140, 46, color),
    [
      [256, 126, 10],
      [286, 152, 13],
      [258, 160, 6],
    ].map(([x, y, radius]) => drawCircle(x, y, radius, '#2a287014')),
  ];
}

/** `sunPosition` applies if `light` has a low sun. */
export function drawSky(
  light: Light,
  horizonY: number,
  sunPosition: [x: number, y: number],
  random: Random,
): Markup {
  const clouds = [
    [130, 0.52, 1],
    [1010, 0.36, 1.35],
    [790, 0.11, 0.5],
    [1120, 0.66, 0.7],
  ];
  return [
    drawGradient(getBandPath(0, horizonY), light.sky.map(formatRgbColor)),
    light.celestialBody === 'sun' ? drawSun(...sunPosition) : [],
    light.celestialBody === 'moon' ? drawNightSky(horizonY, random) : [],
    clouds.map(([x, heightRatio, scale], index) =>
      drawAt(
        x + random.getNumber(-50, 50),
        horizonY * heightRatio,
        scale,
        drawScaled(1, light.celestialBody ? 0.5 : 1, drawCloud(light, index)),
      ),
    ),
    light.celestialBody === 'moon' ? [] : drawAt(random.pickItem([250, 820]), 110, 1, drawBirds()),
  ];
}

/** Two hazy ridges that rise from `baseY` and fill the picture below it. */
export function drawHills(light: Light, baseY: number): Markup {
  return drawAt(0, baseY, 1, [
    applyLight(
      light,
      0.72,
      drawPath('M0-90q130-70 290-20t330-20t310-10t270-10V400H0z', COLORS.blue),
    ),
    applyLight(light, 0.5, drawPath('M0-30q170-70 380-10t420-20t400 0V400H0z', COLORS.darkGrass)),
  ]);
}

export function drawTreeLine(light: Light, baseY: number, random: Random): Markup {
  return applyLight(light, 0.32, [
    [90, 140, 1010, 1060, 1120].map((x) =>
      drawAt(x, baseY, random.getNumber(0.7, 1), drawPoplar()),
    ),
    drawAt(0, baseY, 1, drawThicket(1250, random)),
  ]);
}

export function drawLawn(topY: number, random: Random): Markup {
  return [
    drawGradient(getBandPath(topY, PICTURE_HEIGHT), [COLORS.grass, COLORS.darkGrass]),
    drawSeries(16, (index) =>
      drawEllipse(
        random.getNumber(0, PICTURE_WIDTH),
        random.getNumber(topY + 14, PICTURE_HEIGHT),
        random.getNumber(60, 170),
        4,
        index % 2 === 0 ? HIGHLIGHT : '#1f5c5222',
      ),
    ),
  ];
}

export function drawCobbles(topY: number, random: Random): Markup {
  return [
    drawGradient(getBandPath(topY, PICTURE_HEIGHT), [COLORS.paleStone, COLORS.paving, '#d3b28e']),
    drawSeries(340, () => {
      const nearness = Math.ceil(random.getNumber(0, 20)) / 20;
      const y = topY + 3 + (PICTURE_HEIGHT - topY) * nearness ** 1.7;
      return drawEllipse(
        random.getNumber(0, PICTURE_WIDTH),
        y,
        4 + nearness * 17,
        0.6 + nearness * 4.6,
        random.pickItem([HIGHLIGHT, '#8a4a2a1c']),
      );
    }),
  ];
}

/** Draws `content`, whose origin is on the water, above its reflection. */
export function drawReflected(content: Markup): Markup {
  return [drawTranslucent(0.28, drawScaled(1, -0.7, content)), content];
}

/** Draws `farBank`, whose origin is at (0, `waterY`), and below it the water that mirrors it. */
export function drawWaterfront(
  light: Light,
  waterY: number,
  farBank: Markup,
  random: Random,
): Markup {
  const waterPath = getBandPath(waterY, PICTURE_HEIGHT);
  const [farColor, nearColor] = light.water.map(formatRgbColor);
  const ripples = drawSeries(190, () => {
    const nearness = random.getNumber(0.02, 1);
    const color = random.getBoolean(nearness * 0.8) ? nearColor : farColor;
    return drawEllipse(
      random.getNumber(0, PICTURE_WIDTH),
      waterY + (PICTURE_HEIGHT - waterY) * nearness,
      random.getNumber(16, 50 + 70 * nearness),
      1 + nearness * 2.4,
      color,
    );
  });
  return [
    drawAt(0, waterY, 1, farBank),
    drawGradient(waterPath, [farColor, nearColor]),
    drawClipped(
      waterPath,
      drawTranslucent(0.42, drawAt(0, waterY, 1, drawScaled(1, -0.8, farBank))),
    ),
    drawTranslucent(0.6, ripples),
    drawPath(getBandPath(waterY - 2, waterY + 3), SHADOW),
  ];
}

export function drawRightBough(random: Random): Markup {
  return drawAt(PICTURE_WIDTH, 0, 1, drawMirrored(drawBough(random)));
}
