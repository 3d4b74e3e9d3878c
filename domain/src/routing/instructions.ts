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

function getManeuver({ turnDeg, hasSteps }: DecisionPoint): Maneuver {
  const angleDeg = Math.abs(turnDeg);
  const side = turnDeg < 0 ? 'left' : 'right';
  if (angleDeg < MIN_SLIGHT_TURN_DEG) return hasSteps ? 'steps' : 'continue';
  if (hasSteps) return `steps-${side}`;
  if (angleDeg < MIN_TURN_DEG) return `slight-${side}`;
  return angleDeg < MIN_SHARP_TURN_DEG ? side : `sharp-${side}`;
}

/** Whether a walker who follows `previous` needs no further instruction at `point`. */
function isImplied(point: DecisionPoint, maneuver: Maneuver, previous: RouteInstruction): boolean {
  const hasNewName = point.streetName !== null && point.streetName !== previous.streetName;
  if (maneuver === 'continue') return !hasNewName || point.lengthM < MIN_CONTINUE_LENGTH_M;
  return maneuver === 'steps' && previous.maneuver.startsWith('steps') && !hasNewName;
}

export function buildInstructions(graph: WalkingGraph, path: PathGeometry): RouteInstruction[] {
  const decisionPoints = path.legs.length > 0 ? findDecisionPoints(graph, path) : [];
  const instructions: RouteInstruction[] = [
    { maneuver: 'depart', streetName: decisionPoints.at(0)?.streetName ?? null, pointIndex: 0 },
  ];
  for (const point of decisionPoints) {
    const maneuver = getManeuver(point);
    if (isImplied(point, maneuver, instructions[instructions.length - 1])) continue;
    instructions.push({ maneuver, streetName: point.streetName, pointIndex: point.pointIndex });
  }
  instructions.push({ maneuver: 'arrive', streetName: null, pointIndex: path.points.length - 1 });
  return instructions;
}
