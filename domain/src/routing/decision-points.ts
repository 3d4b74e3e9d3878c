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
  /** Which branch of a narrow fork the path takes. */
  forkSide: 'left' | 'right' | null;
  streetName: string | null;
  hasSteps: boolean;
  /** The distance from the start of the path. */
  startM: number;
  /** The distance to the next decision point, or to the end of the path. */
  lengthM: number;
}

function isSteps(graph: WalkingGraph, arc: number): boolean {
  return hasEdgeFlag(graph, arc >> 1, EDGE_FLAGS.steps);
}

function isSameWay(graph: WalkingGraph, firstArc: number, secondArc: number): boolean {
  return (
    graph.edgeNameIndices[firstArc >> 1] === graph.edgeNameIndices[secondArc >> 1] &&
    isSteps(graph, firstArc) === isSteps(graph, secondArc)
  );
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

/** The other arcs that leave the vertex at which `arc` starts. */
function listSiblingArcs(graph: WalkingGraph, arc: number): number[] {
  const vertex = graph.arcTargets[arc ^ 1];
  const siblingArcs: number[] = [];
  for (let offset = graph.arcOffsets[vertex]; offset < graph.arcOffsets[vertex + 1]; offset++) {
    if (graph.outgoingArcs[offset] !== arc) siblingArcs.push(graph.outgoingArcs[offset]);
  }
  return siblingArcs;
}

function computeArcBearingDeg(graph: WalkingGraph, arc: number): number {
  const points = getPolyline(graph.edgeLines, arc >> 1);
  return computeOutboundBearingDeg(arc % 2 === 0 ? points : points.reverse(), 0, 1);
}

/** Detects a way that neither its name nor its direction tells apart from `leg`. */
function findForkSide(graph: WalkingGraph, leg: Leg): DecisionPoint['forkSide'] {
  if (hasEdgeFlag(graph, leg.arc >> 1, EDGE_FLAGS.square)) return null;
  for (const arc of listSiblingArcs(graph, leg.arc)) {
    if (!isSameWay(graph, arc, leg.arc) || hasEdgeFlag(graph, arc >> 1, EDGE_FLAGS.square))
      continue;
    const angleDeg = computeAngleDifference(
      computeArcBearingDeg(graph, arc),
      computeArcBearingDeg(graph, leg.arc),
    );
    if (Math.abs(angleDeg) < MIN_SLIGHT_TURN_DEG) return angleDeg < 0 ? 'left' : 'right';
  }
  return null;
}

/** A bend is a turn only at a junction, and a gentle one only if another way is as straight. */
function isTurn(graph: WalkingGraph, path: PathGeometry, previousLeg: Leg, leg: Leg): boolean {
  const turnDeg = Math.abs(computeTurnDeg(path, leg, leg));
  if (turnDeg < MIN_SLIGHT_TURN_DEG) return false;

  const alternativeArcs = listSiblingArcs(graph, leg.arc).filter(
    (arc) => arc !== (previousLeg.arc ^ 1),
  );
  if (turnDeg >= MIN_TURN_DEG) return alternativeArcs.length > 0;

  const inboundBearingDeg = computeInboundBearingDeg(path, leg);
  return alternativeArcs.some((arc) => {
    const bearingDeg = computeArcBearingDeg(graph, arc);
    return Math.abs(computeAngleDifference(inboundBearingDeg, bearingDeg)) <= turnDeg;
  });
}

/** Returns the legs that start with a change, grouped where they follow each other closely. */
function groupChangingLegs(graph: WalkingGraph, path: PathGeometry): Leg[][] {
  const groups = [[path.legs[0]]];
  for (let index = 1; index < path.legs.length; index++) {
    const previousLeg = path.legs[index - 1];
    const leg = path.legs[index];
    const hasChange =
      !isSameWay(graph, previousLeg.arc, leg.arc) ||
      isTurn(graph, path, previousLeg, leg) ||
      findForkSide(graph, leg) !== null;
    if (!hasChange) continue;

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
      forkSide: index === 0 ? null : findForkSide(graph, lastLeg),
      streetName: getStreetName(graph, lastLeg.arc >> 1),
      hasSteps: legs.some((leg) => isSteps(graph, leg.arc)),
      startM: firstLeg.startM,
      lengthM: (groups.at(index + 1)?.[0].startM ?? path.lengthM) - firstLeg.startM,
    };
  });
}
