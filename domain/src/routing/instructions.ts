import {
  type DecisionPoint,
  findDecisionPoints,
  MIN_SLIGHT_TURN_DEG,
  MIN_TURN_DEG,
} from './decision-points';
import type { PathGeometry } from './path-geometry';
import type { Maneuver, RouteInstruction } from './route';
import type { WalkingGraph } from './walking-graph';

const MIN_SHARP_TURN_DEG = 135;
/** A street straight ahead that is left again within this distance is not worth naming. */
const MIN_CONTINUE_LENGTH_M = 30;
/** Flights that start within this distance and lead straight on are one staircase. */
const MAX_STAIRCASE_LENGTH_M = 100;

function getManeuver({ turnDeg, forkSide, hasSteps }: DecisionPoint): Maneuver {
  const angleDeg = Math.abs(turnDeg);
  const side = turnDeg < 0 ? 'left' : 'right';
  if (hasSteps) return angleDeg < MIN_SLIGHT_TURN_DEG ? 'steps' : `steps-${side}`;
  if (forkSide && angleDeg < MIN_TURN_DEG) return `slight-${forkSide}`;
  if (angleDeg < MIN_SLIGHT_TURN_DEG) return 'continue';
  if (angleDeg < MIN_TURN_DEG) return `slight-${side}`;
  return angleDeg < MIN_SHARP_TURN_DEG ? side : `sharp-${side}`;
}

/** Whether a walker who was last instructed at `previous` needs no instruction at `point`. */
function isImplied(point: DecisionPoint, previous: DecisionPoint): boolean {
  const angleDeg = Math.abs(point.turnDeg);
  const isSameStreet = point.streetName !== null && point.streetName === previous.streetName;
  const isNewStreet = point.streetName !== null && !isSameStreet;
  if (angleDeg >= (isSameStreet ? MIN_TURN_DEG : MIN_SLIGHT_TURN_DEG)) return false;
  if (point.hasSteps) {
    return previous.hasSteps && point.startM - previous.startM < MAX_STAIRCASE_LENGTH_M;
  }
  if (point.forkSide) return false;
  return !isNewStreet || point.lengthM < MIN_CONTINUE_LENGTH_M;
}

function createInstruction(maneuver: Maneuver, point: DecisionPoint): RouteInstruction {
  return { maneuver, streetName: point.streetName, pointIndex: point.pointIndex };
}

/** The last instruction is `arrive`. The first is `depart`, unless the path has no length. */
export function buildInstructions(graph: WalkingGraph, path: PathGeometry): RouteInstruction[] {
  const pointIndex = path.points.length - 1;
  const arrival: RouteInstruction = { maneuver: 'arrive', streetName: null, pointIndex };
  if (path.legs.length === 0) return [arrival];

  const [start, ...decisionPoints] = findDecisionPoints(graph, path);
  const instructions = [createInstruction('depart', start)];
  if (start.hasSteps) instructions.push(createInstruction('steps', start));

  let previous = start;
  for (const point of decisionPoints) {
    if (isImplied(point, previous)) continue;
    instructions.push(createInstruction(getManeuver(point), point));
    previous = point;
  }
  return [...instructions, arrival];
}
