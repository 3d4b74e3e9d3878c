import { computeAngleDifference } from '../geometry/angles';
import type { Leg, PathGeometry } from './path-geometry';
import { computeOutboundBearingDeg } from './polyline';
import { getPolyline } from './polyline-set';
import { EDGE_FLAGS, getStreetName, hasEdgeFlag, type WalkingGraph } from './walking-graph';

export const MIN_SLIGHT_TURN_DEG = 25;
export const MIN_TURN_DEG = 55;
/** Changes within this distance are one decision, such as both corners of a staggered crossing. */
const MERGE_DISTANCE_M = 14;

/** A point of a path at which the walker changes ways. */
export interface DecisionPoint {
  pointIndex: number;
  /** Clockwise positive. */
  turnDeg: number;
  streetName: string | null;
  hasSteps: boolean;
  /** The distance from the start of the path. */
  startM: number;
  /** The distance to the next decision point, or to the end of the path. */
  lengthM: number;
}

function isSteps(graph: WalkingGraph, { arc }: Leg): boolean {
  return hasEdgeFlag(graph, arc >> 1, EDGE_FLAGS.steps);
}

function computeInboundBearingDeg({ points }: PathGeometry, leg: Leg): number {
  return computeOutboundBearingDeg(points, leg.pointIndex, -1) + 180;
}

/** The net change of direction from before `firstLeg` to the start of `lastLeg`. */
function computeTurnDeg(path: PathGeometry, firstLeg: Leg, lastLeg: Leg): number {
  return computeAngleDifference(
    computeInboundBearingDeg(path, firstLeg),
    computeOutboundBearingDeg(path.points, lastLeg.pointIndex, 1),
  );
}

/** The arcs that a walker who comes from `previousLeg` could take in place of `leg`. */
function listAlternativeArcs(graph: WalkingGraph, previousLeg: Leg, leg: Leg): Uint32Array {
  const vertex = graph.arcTargets[leg.arc ^ 1];
  return graph.outgoingArcs
    .subarray(graph.arcOffsets[vertex], graph.arcOffsets[vertex + 1])
    .filter((arc) => arc !== leg.arc && arc !== (previousLeg.arc ^ 1));
}

/** A bend is a turn only at a junction, and a gentle one only if another way is as straight. */
function isTurn(graph: WalkingGraph, path: PathGeometry, previousLeg: Leg, leg: Leg): boolean {
  const turnDeg = Math.abs(computeTurnDeg(path, leg, leg));
  if (turnDeg < MIN_SLIGHT_TURN_DEG) return false;

  const alternativeArcs = listAlternativeArcs(graph, previousLeg, leg);
  if (turnDeg >= MIN_TURN_DEG) return alternativeArcs.length > 0;

  const inboundBearingDeg = computeInboundBearingDeg(path, leg);
  return alternativeArcs.some((arc) => {
    const points = getPolyline(graph.edgeLines, arc >> 1);
    const bearingDeg = computeOutboundBearingDeg(arc % 2 === 0 ? points : points.reverse(), 0, 1);
    return Math.abs(computeAngleDifference(inboundBearingDeg, bearingDeg)) <= turnDeg;
  });
}

function isSameWay(graph: WalkingGraph, previousLeg: Leg, leg: Leg): boolean {
  return (
    graph.edgeNameIndices[previousLeg.arc >> 1] === graph.edgeNameIndices[leg.arc >> 1] &&
    isSteps(graph, previousLeg) === isSteps(graph, leg)
  );
}

/** Returns the legs that start with a change, grouped where they follow each other closely. */
function groupChangingLegs(graph: WalkingGraph, path: PathGeometry): Leg[][] {
  const groups = [[path.legs[0]]];
  for (let index = 1; index < path.legs.length; index++) {
    const previousLeg = path.legs[index - 1];
    const leg = path.legs[index];
    if (isSameWay(graph, previousLeg, leg) && !isTurn(graph, path, previousLeg, leg)) continue;

    const group = groups[groups.length - 1];
    if (leg.startM - group[0].startM < MERGE_DISTANCE_M) group.push(leg);
    else groups.push([leg]);
  }
  return groups;
}

/** The first decision point is the start of `path`, which must have a leg. */
export function findDecisionPoints(graph: WalkingGraph, path: PathGeometry): DecisionPoint[] {
  const groups = groupChangingLegs(graph, path);
  return groups.map((legs, index) => {
    const firstLeg = legs[0];
    const lastLeg = legs[legs.length - 1];
    return {
      pointIndex: firstLeg.pointIndex,
      turnDeg: index === 0 ? 0 : computeTurnDeg(path, firstLeg, lastLeg),
      streetName: getStreetName(graph, lastLeg.arc >> 1),
      hasSteps: legs.some((leg) => isSteps(graph, leg)),
      startM: firstLeg.startM,
      lengthM: (groups.at(index + 1)?.[0].startM ?? path.lengthM) - firstLeg.startM,
    };
  });
}
