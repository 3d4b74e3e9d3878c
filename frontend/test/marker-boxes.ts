import { MIN_TOUCH_SIZE } from '@/constants/theme';
import { listGroups, listLabels } from '@/features/camera/services/arrange-markers';
import {
  computeBaselineY,
  computeGroupLeft,
  computeLabelLeft,
  computeRowOffset,
  GROUP_TOP_OFFSET,
  projectBearing,
  type OverlayMetrics,
} from '@/features/camera/services/overlay-geometry';
import { selectView } from '@/features/camera/services/select-view';
import type { Marker, ViewPose } from '@/features/camera/types';

export interface MarkerBox {
  placeIds: string[];
  left: number;
  top: number;
  width: number;
  height: number;
}

/** Returns the touch targets at `pose`, positioned as `PlaceLabel` and `GroupMarker` do. */
export function listMarkerBoxes(
  markers: Marker[],
  pose: ViewPose,
  metrics: OverlayMetrics,
  labelWidth = metrics.maxLabelWidth,
): MarkerBox[] {
  const view = selectView(markers, pose);
  if (view.kind !== 'markers') return [];
  const baselineY = computeBaselineY(pose.pitchDeg, metrics);
  const getAnchorX = (bearingDeg: number) => projectBearing(bearingDeg, pose.headingDeg, metrics);

  const labelBoxes = listLabels(view.markers).map(({ place, bearingDeg, row }) => ({
    placeIds: [place.id],
    left: computeLabelLeft(getAnchorX(bearingDeg), labelWidth, metrics),
    top: baselineY - computeRowOffset(row, metrics) - metrics.maxLabelHeight / 2,
    width: labelWidth,
    height: metrics.maxLabelHeight,
  }));
  const groupBoxes = listGroups(view.markers, metrics).map((group, index, groups) => ({
    placeIds: group.markers.map(({ place }) => place.id),
    left: computeGroupLeft(getAnchorX(group.bearingDeg), index, groups.length, metrics),
    top: baselineY + GROUP_TOP_OFFSET,
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
  }));
  return [...labelBoxes, ...groupBoxes];
}

function areOverlapping(a: MarkerBox, b: MarkerBox) {
  return (
    a.left < b.left + b.width &&
    b.left < a.left + a.width &&
    a.top < b.top + b.height &&
    b.top < a.top + a.height
  );
}

export function findOverlappingBoxes(boxes: MarkerBox[]) {
  return boxes.filter((box) => boxes.some((other) => other !== box && areOverlapping(box, other)));
}
