import {
  computeBearingDeg,
  computeDistanceM,
  offsetCoordinate,
  type Coordinate,
} from '@lookabout/domain';

interface WalkState {
  position: Coordinate;
  headingDeg: number;
  /** Those not reached yet, in order. */
  waypoints: Coordinate[];
}

/** Advances by `distanceM`, or to the last waypoint if that is nearer. */
export function followWaypoints(state: WalkState, distanceM: number): WalkState {
  if (state.waypoints.length === 0) return state;

  const [waypoint, ...waypoints] = state.waypoints;
  const waypointDistanceM = computeDistanceM(state.position, waypoint);
  const headingDeg = computeBearingDeg(state.position, waypoint);
  if (waypointDistanceM <= distanceM) {
    return followWaypoints(
      { position: waypoint, headingDeg, waypoints },
      distanceM - waypointDistanceM,
    );
  }
  return {
    ...state,
    position: offsetCoordinate(state.position, headingDeg, distanceM),
    headingDeg,
  };
}
