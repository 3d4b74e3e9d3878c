import { drawAt, type Markup } from '../drawing/svg';

export const PANORAMA_UNITS_PER_DEGREE = 10;
const MAX_ELEVATION_DEG = 75;
/** x is 0 at north and grows clockwise. */
export const PANORAMA_WIDTH = 360 * PANORAMA_UNITS_PER_DEGREE;
export const PANORAMA_HEIGHT = 2 * MAX_ELEVATION_DEG * PANORAMA_UNITS_PER_DEGREE;
const HORIZON_Y = PANORAMA_HEIGHT / 2;
/** The house fronts meet the paving at this angle below the horizon. */
export const FRONTAGE_DEPRESSION_DEG = 6;

/** No part extends further than this from its origin. */
const SEAM_MARGIN_DEG = 42;

/** Returns the x of `bearingDeg`, and near north also the x of its copy across the seam. */
export function getPanoramaXs(bearingDeg: number): number[] {
  return [bearingDeg - 360, bearingDeg, bearingDeg + 360]
    .filter((angleDeg) => angleDeg > -SEAM_MARGIN_DEG && angleDeg < 360 + SEAM_MARGIN_DEG)
    .map((angleDeg) => angleDeg * PANORAMA_UNITS_PER_DEGREE);
}

export function getPanoramaY(depressionDeg: number): number {
  return HORIZON_Y + depressionDeg * PANORAMA_UNITS_PER_DEGREE;
}

/** Returns the path of the full circle between two angles below the horizon. */
export function getRingPath(topDepressionDeg: number, bottomDepressionDeg: number): string {
  return `M0 ${getPanoramaY(topDepressionDeg)}H${PANORAMA_WIDTH}V${getPanoramaY(bottomDepressionDeg)}H0z`;
}

export function drawAtBearing(
  bearingDeg: number,
  depressionDeg: number,
  scale: number,
  content: Markup,
): Markup {
  return getPanoramaXs(bearingDeg).map((x) =>
    drawAt(x, getPanoramaY(depressionDeg), scale, content),
  );
}
