import type { PlanePoint } from './plane';
import { computePolylineLengthM, type PolylineProjection } from './polyline';
import {
  crossesAnyPolyline,
  findNearbyPolylines,
  getPolyline,
  type NearbyPolyline,
} from './polyline-set';
import type { SearchOptions } from './search-network';
import { EDGE_FLAGS, hasEdgeFlag, type WalkingGraph } from './walking-graph';

/** Most positions are beside a way, so the radius grows only when it has to. */
const SEARCH_RADII_M = [25, 80, 300];
/** Farther from its centre line, a position is beside a bridge and not on it. */
const MAX_BRIDGE_DISTANCE_M = 20;
/** A statue in a pond, a marina or a fenced yard is visited from a way within this distance. */
const MAX_ADJACENT_DISTANCE_M = 80;

/** The point at which a position joins the network. */
export interface Snap extends PolylineProjection {
  edge: number;
  /** From the start of the edge's polyline to `point`. */
  offsetM: number;
}

function canJoinEdge(graph: WalkingGraph, { index: edge, projection }: NearbyPolyline): boolean {
  if (hasEdgeFlag(graph, edge, EDGE_FLAGS.enclosed)) return false;
  const isBridge = hasEdgeFlag(graph, edge, EDGE_FLAGS.bridge);
  return !isBridge || projection.distanceM <= MAX_BRIDGE_DISTANCE_M;
}

function createSnap(graph: WalkingGraph, { index: edge, projection }: NearbyPolyline): Snap {
  const precedingPoints = getPolyline(graph.edgeLines, edge).slice(0, projection.segmentIndex + 1);
  const offsetM = computePolylineLengthM([...precedingPoints, projection.point]);
  return { ...projection, edge, offsetM: Math.min(offsetM, graph.edgeLengthsM[edge]) };
}

/**
 * Finds the nearest edge without `excludedFlags` that one can walk straight to from `position`.
 * Where obstacles surround `position`, it is the nearest edge outside them.
 */
export function snapToNetwork(
  graph: WalkingGraph,
  position: PlanePoint,
  excludedFlags = 0,
): Snap | null {
  const findCandidates = (radiusM: number): NearbyPolyline[] =>
    findNearbyPolylines(graph.edgeLines, position, radiusM).filter(
      (nearby) => !hasEdgeFlag(graph, nearby.index, excludedFlags) && canJoinEdge(graph, nearby),
    );

  for (const radiusM of SEARCH_RADII_M) {
    const reachableCandidate = findCandidates(radiusM).find(
      ({ projection }) => !crossesAnyPolyline(graph.obstacles, position, projection.point),
    );
    if (reachableCandidate) return createSnap(graph, reachableCandidate);
  }
  const adjacentCandidate = findCandidates(MAX_ADJACENT_DISTANCE_M).at(0);
  return adjacentCandidate ? createSnap(graph, adjacentCandidate) : null;
}

/** The two arcs that lead away from `snap`, each with the distance to its end. */
export function getSnapExits(graph: WalkingGraph, snap: Snap): SearchOptions['sources'] {
  return [
    { arc: 2 * snap.edge, distanceM: graph.edgeLengthsM[snap.edge] - snap.offsetM },
    { arc: 2 * snap.edge + 1, distanceM: snap.offsetM },
  ];
}
