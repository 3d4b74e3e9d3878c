import { computeAngleDifference, normalizeHeading, toDegrees } from '@lookabout/domain';
import { COLORS, SHADOW } from '../drawing/palette';
import { drawGradient, drawPath, getPolygonPath, type Markup } from '../drawing/svg';
import type { Random } from '../random';
import { getPanoramaXs, getPanoramaY, getRingPath, PANORAMA_UNITS_PER_DEGREE } from './projection';

/** Higher than a person's eye, so that the square has visible depth. */
const CAMERA_HEIGHT_M = 3;
const SLAB_SIZE_M = 0.62;
const JOINT_WIDTH_M = 0.035;
/** Slabs thin out between these distances, beyond which the ground has their mean colour. */
const FADE_START_M = 7;
const FADE_END_M = 15;
const SLAB_COLORS = ['#ecd8b6', '#e6cfab', '#f1e0c2', '#e2c7a6', '#e4d3ba'];
const JOINT_COLOR = '#cbb090';
/** Corners and edge midpoints, because the projection bends straight edges. */
const SLAB_OUTLINE = [
  [-1, -1],
  [0, -1],
  [1, -1],
  [1, 0],
  [1, 1],
  [0, 1],
  [-1, 1],
  [-1, 0],
];

function getSlabPath(eastM: number, northM: number): string {
  const halfSizeM = (SLAB_SIZE_M - JOINT_WIDTH_M) / 2;
  const bearingDeg = normalizeHeading(toDegrees(Math.atan2(eastM, northM)));
  const getPath = (centerX: number): string => {
    const points = SLAB_OUTLINE.map(([eastSign, northSign]) => {
      const [east, north] = [eastM + eastSign * halfSizeM, northM + northSign * halfSizeM];
      const offsetDeg = computeAngleDifference(bearingDeg, toDegrees(Math.atan2(east, north)));
      const depressionDeg = toDegrees(Math.atan2(CAMERA_HEIGHT_M, Math.hypot(east, north)));
      return [centerX + offsetDeg * PANORAMA_UNITS_PER_DEGREE, getPanoramaY(depressionDeg)].map(
        Math.round,
      );
    });
    return getPolygonPath(points);
  };
  return getPanoramaXs(bearingDeg).map(getPath).join('');
}

export function drawPaving(random: Random): Markup {
  const slabs: { color: string; path: string }[] = [];
  const maxIndex = Math.ceil(FADE_END_M / SLAB_SIZE_M);
  for (let row = -maxIndex; row <= maxIndex; row++) {
    for (let column = -maxIndex; column <= maxIndex; column++) {
      const [eastM, northM] = [column * SLAB_SIZE_M, row * SLAB_SIZE_M];
      const distanceM = Math.hypot(eastM, northM);
      if (distanceM > 0 && distanceM < random.getNumber(FADE_START_M, FADE_END_M)) {
        slabs.push({ color: random.pickItem(SLAB_COLORS), path: getSlabPath(eastM, northM) });
      }
    }
  }
  return [
    drawGradient(getRingPath(2, 90), [
      COLORS.paleStone,
      JOINT_COLOR,
      JOINT_COLOR,
      JOINT_COLOR,
      JOINT_COLOR,
    ]),
    SLAB_COLORS.map((color) =>
      drawPath(
        slabs
          .filter((slab) => slab.color === color)
          .map((slab) => slab.path)
          .join(''),
        color,
      ),
    ),
    drawGradient(getRingPath(24, 90), ['#2a287000', SHADOW]),
  ];
}
