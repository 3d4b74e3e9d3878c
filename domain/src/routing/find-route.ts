import { containsCoordinate, expandBounds } from '../geometry/bounds';
import { buildInstructions } from './instructions';
import { buildPathGeometry, type PathGeometry } from './path-geometry';
import { createPlane, type PlanePoint } from './plane';
import type { RouteRequest, RouteResult } from './route';
import { findShortestPath } from './shortest-path';
import { type Snap, snapToNetwork } from './snap';
import { applySquareShortcuts } from './square-shortcuts';
import { EDGE_FLAGS, GRAPH_MARGIN_M, hasEdgeFlag, type WalkingGraph } from './walking-graph';

/** If the step-free network is farther than the nearest way by more, steps lie in between. */
const MAX_STEP_FREE_EXTRA_DISTANCE_M = 20;

function snapPosition(graph: WalkingGraph, position: PlanePoint, isStepFree: boolean): Snap | null {
  const nearestSnap = snapToNetwork(graph, position);
  if (!nearestSnap || !isStepFree) return nearestSnap;
  if (!hasEdgeFlag(graph, nearestSnap.edge, EDGE_FLAGS.stepFreeIsolated)) return nearestSnap;

  const snap = snapToNetwork(graph, position, EDGE_FLAGS.stepFreeIsolated);
  const maxDistanceM = nearestSnap.distanceM + MAX_STEP_FREE_EXTRA_DISTANCE_M;
  return snap && snap.distanceM <= maxDistanceM ? snap : null;
}

function findPath(
  graph: WalkingGraph,
  { from, to, isStepFree }: RouteRequest,
): PathGeometry | null {
  const { toPlanePoint } = createPlane(graph.bounds);
  const start = snapPosition(graph, toPlanePoint(from), isStepFree);
  const end = snapPosition(graph, toPlanePoint(to), isStepFree);
  if (!start || !end) return null;

  const arcs = findShortestPath(graph, start, end, isStepFree ? EDGE_FLAGS.notStepFree : 0);
  return arcs && buildPathGeometry(graph, applySquareShortcuts(graph, { arcs, start, end }));
}

/** Finds the shortest walk. It starts and ends on a way, not at `from` and `to` themselves. */
export function findRoute(graph: WalkingGraph, request: RouteRequest): RouteResult {
  const coveredBounds = expandBounds(graph.bounds, GRAPH_MARGIN_M);
  if (![request.from, request.to].every((end) => containsCoordinate(coveredBounds, end))) {
    return { isFound: false, reason: 'outside_town' };
  }

  const path = findPath(graph, request);
  if (!path) {
    const needsSteps = request.isStepFree && findPath(graph, { ...request, isStepFree: false });
    return { isFound: false, reason: needsSteps ? 'no_step_free_route' : 'no_route' };
  }

  const route = {
    distanceM: Math.round(path.lengthM),
    points: path.points.map(createPlane(graph.bounds).toRoutePoint),
    instructions: buildInstructions(graph, path),
  };
  return { isFound: true, route };
}
