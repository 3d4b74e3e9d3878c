import { formatRgbColor, type Light } from '../light';
import { COLORS, SOFT_SHADOW } from '../palette';
import { drawAt, drawClipped, drawLine, drawPath, drawScaled, type Markup } from '../svg';

const CLOUD_PATHS = [
  'M-190 0q10-26 48-24a44 44 0 0 1 58-40a66 66 0 0 1 124-14a46 46 0 0 1 68 34a34 34 0 0 1 44 24q36 0 48 20z',
  'M-210 0q20-20 62-18a36 36 0 0 1 56-24a44 44 0 0 1 72-22a52 52 0 0 1 98 18a32 32 0 0 1 46 28q60-2 86 18z',
  'M-150 0q8-22 36-22a52 52 0 0 1 92-38a40 40 0 0 1 68 18a30 30 0 0 1 46 24q50 0 68 18z',
];

export function drawCloud(light: Light, variant: number): Markup {
  const [litColor, shadedColor] = light.cloud.map(formatRgbColor);
  const path = CLOUD_PATHS[variant % CLOUD_PATHS.length];
  return [
    drawPath(path, litColor),
    drawClipped(
      path,
      drawPath(
        'M-220 2q90-22 140-10a40 40 0 0 1 66-10a44 44 0 0 1 70-14q40-30 170 0v38z',
        shadedColor,
      ),
    ),
  ];
}

export function drawBirds(): Markup {
  const bird = drawPath('M-14-4q9-5 14 3q6-9 15-6q-9 1-15 11q-6-8-14-8z', COLORS.iron);
  return [
    bird,
    drawAt(44, -22, 0.8, bird),
    drawAt(70, 12, 0.65, bird),
    drawAt(112, -10, 0.5, bird),
  ];
}

export function drawBalloon(color: string): Markup {
  const envelopePath = 'M-12-34C-30-60-62-84-62-122a62 60 0 0 1 124 0C62-84 30-60 12-34z';
  return [
    drawLine('M-11-34l3 22M11-34l-3 22', COLORS.timber, 1.5),
    drawPath('M-10-14h20l-2 14h-16z', COLORS.wood),
    drawPath(envelopePath, color),
    drawScaled(0.68, 1, drawPath(envelopePath, COLORS.white)),
    drawScaled(0.26, 1, drawPath(envelopePath, color)),
    drawPath('M4-34C40-90 52-150 14-180a62 60 0 0 1 48 58C62-84 30-60 12-34z', SOFT_SHADOW),
  ];
}
