import { computeAngleDifference, normalizeHeading } from '@lookabout/domain';
import { FIELD_OF_VIEW_DEG, MAX_MARKER_COUNT } from '../constants';
import type { Marker, OverlayView, Side, ViewPose, VisibleMarker } from '../types';

const MIN_RAISED_PITCH_DEG = -60;
/** The middle third of the picture is "ahead". */
const MAX_AHEAD_OFFSET_DEG = FIELD_OF_VIEW_DEG / 6;

function getSide(offsetDeg: number): Side {
  return offsetDeg < 0 ? 'left' : 'right';
}

function getDirection(offsetDeg: number): VisibleMarker['direction'] {
  return Math.abs(offsetDeg) <= MAX_AHEAD_OFFSET_DEG ? 'ahead' : getSide(offsetDeg);
}

/** Runs over all markers for each sample, so it avoids the modulo of `computeAngleDifference`. */
function filterInView(markers: Marker[], headingDeg: number): Marker[] {
  const leftDeg = normalizeHeading(headingDeg - FIELD_OF_VIEW_DEG / 2);
  const rightDeg = normalizeHeading(headingDeg + FIELD_OF_VIEW_DEG / 2);
  const isNorthInView = leftDeg > rightDeg;
  return isNorthInView
    ? markers.filter(({ bearingDeg }) => bearingDeg >= leftDeg || bearingDeg <= rightDeg)
    : markers.filter(({ bearingDeg }) => bearingDeg >= leftDeg && bearingDeg <= rightDeg);
}

/** `markers` are sorted by distance. */
export function selectView(markers: Marker[], pose: ViewPose | null): OverlayView {
  if (markers.length === 0) return { kind: 'noneInRadius' };
  if (!pose) return { kind: 'noPose' };
  if (pose.pitchDeg < MIN_RAISED_PITCH_DEG) return { kind: 'phoneFlat' };

  const { headingDeg } = pose;
  const getOffsetDeg = (marker: Marker): number =>
    computeAngleDifference(headingDeg, marker.bearingDeg);
  const markersInView = filterInView(markers, headingDeg);
  if (markersInView.length === 0) {
    const shortestTurnDeg = markers
      .map(getOffsetDeg)
      .reduce((a, b) => (Math.abs(b) < Math.abs(a) ? b : a));
    return { kind: 'noneInView', turnSide: getSide(shortestTurnDeg) };
  }

  return {
    kind: 'markers',
    inViewCount: markersInView.length,
    markers: markersInView
      .slice(0, MAX_MARKER_COUNT)
      .map((marker) => ({ ...marker, direction: getDirection(getOffsetDeg(marker)) })),
  };
}

/** Omits the exact `inViewCount`, which sensor noise changes with each sample in a dense town. */
function getViewKey(view: OverlayView): string {
  if (view.kind !== 'markers') return JSON.stringify(view);
  const markerKeys = view.markers.map(({ place, direction }) => `${place.id} ${direction}`);
  return [view.inViewCount > MAX_MARKER_COUNT, ...markerKeys].join();
}

/** Memoizes `selectView`: the result keeps its identity until its markers change. */
export function createViewSelector(markers: Marker[]): (pose: ViewPose | null) => OverlayView {
  let cached: { key: string; view: OverlayView } | undefined;
  return (pose) => {
    const view = selectView(markers, pose);
    const key = getViewKey(view);
    if (cached?.key !== key) cached = { key, view };
    return cached.view;
  };
}
