import {
  computeBearingDeg,
  computeDistanceM,
  type Coordinate,
  type Route,
  type RouteRequest,
} from '@lookabout/domain';
import type { RouteKind, RouteProgress, Turn } from '../types';
import {
  interpolateLine,
  matchPosition,
  measureLine,
  sliceLine,
  type LineMatch,
  type MeasuredLine,
} from './measured-line';

export const MAX_DEVIATION_M = 30;
/** The arrow points at the route this far ahead, and so starts to turn shortly before a corner. */
const LOOK_AHEAD_M = 15;
/** A turn is still announced this far past it, because a fix can be ahead of the user. */
const TURN_TOLERANCE_M = 5;
/** Over this last stretch, a deviation from the route decides in which direction the place lies. */
const MIN_APPROACH_LENGTH_M = 20;

interface RouteTurn extends Turn {
  /** From the turn to the destination. */
  remainingM: number;
}

/** A street route, and the user's position on it. */
export interface TrackedRoute {
  kind: Exclude<RouteKind, 'straightLine'>;
  /** Includes the walk to the first way, and from the last way to the destination. */
  line: MeasuredLine;
  /** From this offset on, the user is led directly to the destination. */
  approachOffsetM: number;
  turns: RouteTurn[];
  match: LineMatch;
}

export function createTrackedRoute(
  { points, instructions }: Route,
  { from, to }: Pick<RouteRequest, 'from' | 'to'>,
  kind: TrackedRoute['kind'],
): TrackedRoute {
  const coordinates = points.map(([lat, lon]) => ({ lat, lon }));
  const startsOnRoute = computeDistanceM(from, coordinates[0]) <= MAX_DEVIATION_M;
  const line = measureLine([startsOnRoute ? coordinates[0] : from, ...coordinates, to]);
  const pointOffsetsM = line.offsetsM.slice(1, -1);
  const turns = instructions.flatMap(({ maneuver, streetName, pointIndex }) =>
    maneuver === 'depart' || maneuver === 'arrive'
      ? []
      : { maneuver, streetName, remainingM: line.lengthM - pointOffsetsM[pointIndex] },
  );
  const approachOffsetM = Math.min(
    pointOffsetsM[points.length - 1],
    line.lengthM - MIN_APPROACH_LENGTH_M,
  );
  return { kind, line, approachOffsetM, turns, match: { offsetM: 0, deviationM: 0 } };
}

export function trackPosition(route: TrackedRoute, position: Coordinate): TrackedRoute {
  return { ...route, match: matchPosition(route.line, position, route.match.offsetM) };
}

export function isOnRoute({ match }: TrackedRoute): boolean {
  return match.deviationM <= MAX_DEVIATION_M;
}

function computeProgress(
  kind: RouteKind,
  remainingPath: Coordinate[],
  remainingTurns: RouteTurn[],
): RouteProgress {
  const line = measureLine(remainingPath);
  const arrival: RouteTurn = { maneuver: 'arrive', streetName: null, remainingM: 0 };
  return {
    kind,
    remainingPath,
    remainingM: line.lengthM,
    bearingDeg: computeBearingDeg(remainingPath[0], interpolateLine(line, LOOK_AHEAD_M)),
    turns: [...remainingTurns, arrival].map(({ remainingM, ...turn }) => ({
      ...turn,
      distanceM: Math.max(0, line.lengthM - remainingM),
    })),
  };
}

function getRemainingPath(route: TrackedRoute, position: Coordinate): Coordinate[] {
  const { line, match, approachOffsetM } = route;
  if (match.offsetM >= approachOffsetM) return [position, interpolateLine(line, line.lengthM)];

  // On the route, a deviation is mostly the error of the fix, and must not turn the arrow.
  const remainingLine = sliceLine(line, match.offsetM);
  return isOnRoute(route) ? remainingLine : [position, ...remainingLine];
}

/** `position` is the one that `route` has last tracked. */
export function computeRouteProgress(route: TrackedRoute, position: Coordinate): RouteProgress {
  const remainingM = route.line.lengthM - route.match.offsetM;
  const turns = route.turns.filter((turn) => turn.remainingM < remainingM + TURN_TOLERANCE_M);
  return computeProgress(route.kind, getRemainingPath(route, position), turns);
}

export function computeStraightProgress(
  position: Coordinate,
  destination: Coordinate,
): RouteProgress {
  return computeProgress('straightLine', [position, destination], []);
}
