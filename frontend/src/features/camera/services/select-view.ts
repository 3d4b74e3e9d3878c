import { computeAngleDifference, normalizeHeading } from '@lookabout/domain';
import { shallow } from 'zustand/vanilla/shallow';
import { FIELD_OF_VIEW_DEG, MAX_MARKER_COUNT } from '../constants';
import type { Direction, Marker, OverlayView, Side, ViewPose } from '../types';

const MIN_RAISED_PITCH_DEG = -60;
/** The middle third of the picture is "ahead". */
const MAX_AHEAD_OFFSET_DEG = FIELD_OF_VIEW_DEG / 6;
/** In a dense town, a lower threshold would let sensor noise change `inViewCount`. */
const MIN_RECOUNT_TURN_DEG = 2;

function getSide(offsetDeg: number): Side {
  return offsetDeg < 0 ? 'left' : 'right';
}

export function getDirection(bearingDeg: number, headingDeg: number): Direction {
  const offsetDeg = computeAngleDifference(headingDeg, bearingDeg);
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
  const markersInView = filterInView(markers, headingDeg);
  if (markersInView.length === 0) {
    const shortestTurnDeg = markers
      .map(({ bearingDeg }) => computeAngleDifference(headingDeg, bearingDeg))
      .reduce((a, b) => (Math.abs(b) < Math.abs(a) ? b : a));
    return { kind: 'noneInView', turnSide: getSide(shortestTurnDeg) };
  }

  return {
    kind: 'markers',
    inViewCount: markersInView.length,
    markers: markersInView.slice(0, MAX_MARKER_COUNT),
  };
}

function hasViewChanged(previous: OverlayView, current: OverlayView, turnDeg: number): boolean {
  if (previous.kind !== 'markers' || current.kind !== 'markers') return !shallow(previous, current);
  if (!shallow(previous.markers, current.markers)) return true;
  return previous.inViewCount !== current.inViewCount && Math.abs(turnDeg) >= MIN_RECOUNT_TURN_DEG;
}

/** Memoizes `selectView`: the result keeps its identity until its markers or their count change. */
export function createViewSelector(markers: Marker[]): (pose: ViewPose | null) => OverlayView {
  let cached = { view: selectView(markers, null), headingDeg: 0 };
  return (pose) => {
    const view = selectView(markers, pose);
    const headingDeg = pose?.headingDeg ?? 0;
    const turnDeg = computeAngleDifference(cached.headingDeg, headingDeg);
    if (hasViewChanged(cached.view, view, turnDeg)) cached = { view, headingDeg };
    return cached.view;
  };
}
