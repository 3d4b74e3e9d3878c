import { computeAngleDifference } from '@lookabout/domain';
import { MAX_COMPACT_FONT_SCALE, MIN_TOUCH_SIZE, SPACING } from '@/constants/theme';
import { FIELD_OF_VIEW_DEG } from '../constants';

// Lengths are in points, at zero roll. The 'worklet' functions run for each frame on the UI thread.

/** Holds a name of two lines. */
const MAX_LABEL_HEIGHT = 54;
const MAX_LABEL_WIDTH = 178;
const LABEL_GAP = SPACING.xs;
const MAX_ROW_COUNT = 4;
const MAX_LABEL_COVERAGE = 1 / 3;
const MIN_LEADER_LENGTH = 18;
const EDGE_MARGIN = SPACING.xs;

/** From the baseline down to a group's touch target. */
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
  maxLabelHeight: number;
  maxLabelWidth: number;
  rowCount: number;
  /** The least angle between two labels of one row. */
  labelSpacingDeg: number;
  /** The baseline has the labels above it and the groups below it. */
  minBaselineY: number;
  maxBaselineY: number;
}

export function clamp(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(Math.max(value, min), max);
}

export function computeOverlayMetrics(viewport: Viewport): OverlayMetrics {
  const { width, height, freeTop, freeBottom, fontScale } = viewport;
  const labelScale = clamp(fontScale, 1, MAX_COMPACT_FONT_SCALE);
  const maxLabelHeight = Math.round(MAX_LABEL_HEIGHT * labelScale);
  const halfRowWidth = (width - LABEL_GAP) / 2 - EDGE_MARGIN;
  const maxLabelWidth = Math.floor(Math.min(MAX_LABEL_WIDTH * labelScale, halfRowWidth));
  // A label at the edge lies wholly on one side of its pin, and the next label is centred on its own.
  const labelSpacing = EDGE_MARGIN + maxLabelWidth + LABEL_GAP + maxLabelWidth / 2;
  const pointsPerDegree = width / FIELD_OF_VIEW_DEG;

  const rowHeight = maxLabelHeight + LABEL_GAP;
  const maxBaselineY = freeBottom - GROUP_TOP_OFFSET - MIN_TOUCH_SIZE;
  const rowCapacity = Math.min(
    (maxBaselineY - MIN_LEADER_LENGTH - freeTop) / rowHeight,
    (height * MAX_LABEL_COVERAGE) / maxLabelHeight,
  );
  const rowCount = clamp(Math.floor(rowCapacity), 0, MAX_ROW_COUNT);

  return {
    width,
    centerY: height / 2,
    pointsPerDegree,
    maxLabelHeight,
    maxLabelWidth,
    rowCount,
    labelSpacingDeg: labelSpacing / pointsPerDegree,
    minBaselineY: freeTop + rowCount * rowHeight + MIN_LEADER_LENGTH,
    maxBaselineY,
  };
}

/** Exactly one row, even if none fits. Its label follows the horizon up to `freeTop`. */
export function computeSingleRowMetrics(metrics: OverlayMetrics): OverlayMetrics {
  const surplusHeight = (metrics.rowCount - 1) * (metrics.maxLabelHeight + LABEL_GAP);
  const minBaselineY = metrics.minBaselineY - surplusHeight;
  const maxBaselineY = Math.max(metrics.maxBaselineY, minBaselineY);
  return { ...metrics, rowCount: 1, minBaselineY, maxBaselineY };
}

/** From the baseline up to the middle of the labels in `row`. */
export function computeRowOffset(row: number, { maxLabelHeight }: OverlayMetrics): number {
  return MIN_LEADER_LENGTH + row * (maxLabelHeight + LABEL_GAP) + maxLabelHeight / 2;
}

export function computeHorizonY(pitchDeg: number, metrics: OverlayMetrics): number {
  'worklet';
  return metrics.centerY + pitchDeg * metrics.pointsPerDegree;
}

/** Equals the horizon, unless that would put a label or a group under the controls. */
export function computeBaselineY(pitchDeg: number, metrics: OverlayMetrics): number {
  'worklet';
  return clamp(computeHorizonY(pitchDeg, metrics), metrics.minBaselineY, metrics.maxBaselineY);
}

export function projectBearing(
  bearingDeg: number,
  headingDeg: number,
  { width, pointsPerDegree }: OverlayMetrics,
): number {
  'worklet';
  return width / 2 + computeAngleDifference(headingDeg, bearingDeg) * pointsPerDegree;
}

/** Centres a label on `anchorX`, but keeps all of it on the screen. */
export function computeLabelLeft(
  anchorX: number,
  labelWidth: number,
  { width }: OverlayMetrics,
): number {
  'worklet';
  return clamp(anchorX - labelWidth / 2, EDGE_MARGIN, width - EDGE_MARGIN - labelWidth);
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
