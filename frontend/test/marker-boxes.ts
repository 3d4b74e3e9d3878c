import { MIN_TOUCH_SIZE } from '@/constants/theme';
import { listGroups, listLabels } from '@/features/camera/services/arrange-markers';
import {
  computeGroupLeft,
  computeHorizonY,
  computeLabelLeft,
  computeLeaderLength,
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
  const horizonY = computeHorizonY(pose.pitchDeg, metrics);
  const getAnchorX = (bearingDeg: number) => projectBearing(bearingDeg, pose.headingDeg, metrics);

  const labelBoxes = listLabels(view.markers).map(({ place, bearingDeg, row, neighborAngles }) => ({
    placeIds: [place.id],
    left: computeLabelLeft(getAnchorX(bearingDeg), labelWidth, neighborAngles, metrics),
    top: horizonY - computeLeaderLength(row, metrics) - metrics.labelHeight,
    width: labelWidth,
    height: metrics.labelHeight,
  }));
  const groupBoxes = listGroups(view.markers, metrics).map((group, index, groups) => ({
    placeIds: group.markers.map(({ place }) => place.id),
    left: computeGroupLeft(getAnchorX(group.bearingDeg), index, groups.length, metrics),
    top: horizonY + GROUP_TOP_OFFSET,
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
