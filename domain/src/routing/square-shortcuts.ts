import type { Path } from './path-geometry';
import type { PlanePoint } from './plane';
import { crossesAnyPolyline, findNearbyPolylines, getPolyline } from './polyline-set';
import { EDGE_FLAGS, hasEdgeFlag, type WalkingGraph } from './walking-graph';

/** From a point on the outline, a straight line can leave the square without crossing it. */
const MIN_OUTLINE_DISTANCE_M = 0.5;

function isOutline(graph: WalkingGraph, edge: number): boolean {
  return (
    hasEdgeFlag(graph, edge, EDGE_FLAGS.square) && !hasEdgeFlag(graph, edge, EDGE_FLAGS.crossing)
  );
}

function startsInsideSquare(graph: WalkingGraph, { arcs, start }: Path): boolean {
  if (!hasEdgeFlag(graph, arcs[0] >> 1, EDGE_FLAGS.crossing)) return false;
  const touchingEdges = findNearbyPolylines(graph.edgeLines, start.point, MIN_OUTLINE_DISTANCE_M);
  return !touchingEdges.some(({ index }) => isOutline(graph, index));
}

function isVisible(graph: WalkingGraph, from: PlanePoint, to: PlanePoint): boolean {
  return (
    !crossesAnyPolyline(graph.squareStructures, from, to) &&
    !crossesAnyPolyline(graph.edgeLines, from, to, (edge) => isOutline(graph, edge))
  );
}

/** Leads from the start straight to the farthest vertex on its square that is in sight. */
function straightenStart(graph: WalkingGraph, path: Path): Path {
  if (!startsInsideSquare(graph, path)) return path;

  let { arcs, start } = path;
  while (arcs.length > 2 && hasEdgeFlag(graph, arcs[1] >> 1, EDGE_FLAGS.square)) {
    const polyline = getPolyline(graph.edgeLines, arcs[1] >> 1);
    const targetIndex = arcs[1] % 2 === 0 ? polyline.length - 1 : 0;
    if (!isVisible(graph, start.point, polyline[targetIndex])) break;
    arcs = arcs.slice(1);
    start = { point: start.point, segmentIndex: Math.max(0, targetIndex - 1) };
  }
  return { arcs, start, end: path.end };
}

function reversePath({ arcs, start, end }: Path): Path {
  return { arcs: arcs.map((arc) => arc ^ 1).reverse(), start: end, end: start };
}

/** An end inside a square snaps to a crossing of any direction. This removes the resulting zigzag. */
export function applySquareShortcuts(graph: WalkingGraph, path: Path): Path {
  const { arcs, start, end } = path;
  const isWithinSquare =
    arcs.every((arc) => hasEdgeFlag(graph, arc >> 1, EDGE_FLAGS.square)) &&
    startsInsideSquare(graph, path) &&
    isVisible(graph, start.point, end.point);
  if (isWithinSquare) return { arcs: [arcs[0]], start, end: { ...start, point: end.point } };

  return reversePath(straightenStart(graph, reversePath(straightenStart(graph, path))));
}
