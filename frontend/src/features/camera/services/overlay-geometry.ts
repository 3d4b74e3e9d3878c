import { computeAngleDifference } from '@lookabout/domain';
import { MAX_COMPACT_FONT_SCALE, MIN_TOUCH_SIZE, SPACING } from '@/constants/theme';
import { FIELD_OF_VIEW_DEG } from '../constants';

// Lengths are in points, at zero roll. The 'worklet' functions run for each frame on the UI thread.

const LABEL_HEIGHT = 46;
const MAX_LABEL_WIDTH = 200;
const LABEL_GAP = 6;
const MAX_ROW_COUNT = 4;
const MAX_LABEL_COVERAGE = 1 / 3;
const MIN_LEADER_LENGTH = 18;
const EDGE_MARGIN = SPACING.xs;

/** From the horizon down to a group's touch target. */
export const GROUP_TOP_OFFSET = 6;
export const GROUP_SLOT_WIDTH = MIN_TOUCH_SIZE + SPACING.sm;

export interface Viewport {
  width: number;
  height: number;
  /** The vertical range that no control covers. */
  freeTop: number;
  freeBottom: number;
  fontScale: number;
}

export interface OverlayMetrics {
  width: number;
  centerY: number;
  pointsPerDegree: number;
  labelHeight: number;
  maxLabelWidth: number;
  rowCount: number;
  /** The least angle between two labels of one row. */
  labelSpacingDeg: number;
  minHorizonY: number;
  maxHorizonY: number;
}

/** The angles to the adjacent visible labels of the same row, or null where there is none. */
export interface NeighborAngles {
  leftDeg: number | null;
  rightDeg: number | null;
}

export function clamp(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(Math.max(value, min), max);
}

export function computeOverlayMetrics(viewport: Viewport): OverlayMetrics {
  const { width, height, freeTop, freeBottom, fontScale } = viewport;
  const labelScale = clamp(fontScale, 1, MAX_COMPACT_FONT_SCALE);
  const labelHeight = Math.round(LABEL_HEIGHT * labelScale);
  const maxLabelWidth = Math.round(MAX_LABEL_WIDTH * labelScale);
  const pointsPerDegree = width / FIELD_OF_VIEW_DEG;

  const rowHeight = labelHeight + LABEL_GAP;
  const maxHorizonY = freeBottom - GROUP_TOP_OFFSET - MIN_TOUCH_SIZE;
  const rowCapacity = Math.min(
    (maxHorizonY - MIN_LEADER_LENGTH - freeTop) / rowHeight,
    (height * MAX_LABEL_COVERAGE) / labelHeight,
  );
  const rowCount = clamp(Math.floor(rowCapacity), 0, MAX_ROW_COUNT);

  return {
    width,
    centerY: height / 2,
    pointsPerDegree,
    labelHeight,
    maxLabelWidth,
    rowCount,
    labelSpacingDeg: (maxLabelWidth + LABEL_GAP) / pointsPerDegree,
    minHorizonY: freeTop + rowCount * rowHeight + MIN_LEADER_LENGTH,
    maxHorizonY,
  };
}

/** From the horizon up to the lower edge of the labels in `row`. */
export function computeLeaderLength(row: number, metrics: OverlayMetrics): number {
  return MIN_LEADER_LENGTH + row * (metrics.labelHeight + LABEL_GAP);
}

/** Follows `pitchDeg` until the markers reach the controls. */
export function computeHorizonY(pitchDeg: number, metrics: OverlayMetrics): number {
  'worklet';
  const { centerY, pointsPerDegree, minHorizonY, maxHorizonY } = metrics;
  return clamp(centerY + pitchDeg * pointsPerDegree, minHorizonY, maxHorizonY);
}

export function projectBearing(
  bearingDeg: number,
  headingDeg: number,
  { width, pointsPerDegree }: OverlayMetrics,
): number {
  'worklet';
  return width / 2 + computeAngleDifference(headingDeg, bearingDeg) * pointsPerDegree;
}

/** The x that neither of two adjacent labels crosses: as central as their full widths allow. */
function computeBoundaryX(leftX: number, rightX: number, metrics: OverlayMetrics): number {
  'worklet';
  const halfSlotWidth = (metrics.maxLabelWidth + LABEL_GAP) / 2;
  return clamp(metrics.width / 2, leftX + halfSlotWidth, rightX - halfSlotWidth);
}

/** Centres a label on `anchorX`, then moves it onto the screen as far as its neighbours allow. */
export function computeLabelLeft(
  anchorX: number,
  labelWidth: number,
  { leftDeg, rightDeg }: NeighborAngles,
  metrics: OverlayMetrics,
): number {
  'worklet';
  const { width, pointsPerDegree } = metrics;
  const minX =
    leftDeg === null
      ? -Infinity
      : computeBoundaryX(anchorX - leftDeg * pointsPerDegree, anchorX, metrics);
  const maxX =
    rightDeg === null
      ? Infinity
      : computeBoundaryX(anchorX, anchorX + rightDeg * pointsPerDegree, metrics);
  const left = clamp(anchorX - labelWidth / 2, EDGE_MARGIN, width - EDGE_MARGIN - labelWidth);
  return clamp(left, minX + LABEL_GAP / 2, maxX - LABEL_GAP / 2 - labelWidth);
}

/** Centres a group on `anchorX`, but leaves room on the screen for it and the groups beside it. */
export function computeGroupLeft(
  anchorX: number,
  groupIndex: number,
  groupCount: number,
  { width }: OverlayMetrics,
): number {
  'worklet';
  const minX = (groupIndex + 0.5) * GROUP_SLOT_WIDTH;
  const maxX = width - (groupCount - groupIndex - 0.5) * GROUP_SLOT_WIDTH;
  return clamp(anchorX, minX, maxX) - MIN_TOUCH_SIZE / 2;
}
