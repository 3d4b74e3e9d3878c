import {
  type Bounds,
  computeBounds,
  createPlane,
  expandBounds,
  GRAPH_MARGIN_M,
  type Plane,
  type PolylineSet,
  type WalkingGraph,
} from '@lookabout/domain';
import type { OsmExtract, OsmNode } from '../extract';
import { createSpatialSearch } from '../spatial-index';
import { createEdge } from './edges';
import { flagStepFreeFragments, removeFragments } from './fragments';
import { collectStreets, inheritStreetNames } from './inherit-street-names';
import { buildLandmarkTable } from './landmarks';
import { collectOutlines, isObstacle, isSolidStructure } from './obstacles';
import { packNetwork, packStreetNames } from './pack-edges';
import { packPolylines } from './pack-polylines';
import { buildSquareCrossings } from './square-crossings';
import { collectSquares, type Square } from './squares';
import { collectWayLines, findJunctions, splitLines, type WalkableLine } from './walkable-lines';

function isNearTown(nodes: OsmNode[], bounds: Bounds): boolean {
  const { west, south, east, north } = expandBounds(computeBounds(nodes), GRAPH_MARGIN_M);
  return (
    west <= bounds.east && east >= bounds.west && south <= bounds.north && north >= bounds.south
  );
}

function packOutlines(outlines: OsmNode[][], bounds: Bounds): PolylineSet {
  const { toPlanePoint } = createPlane(bounds);
  return packPolylines(
    outlines.filter((nodes) => isNearTown(nodes, bounds)).map((nodes) => nodes.map(toPlanePoint)),
  );
}

function collectSquareStructures(extract: OsmExtract, squares: Square[]): OsmNode[][] {
  const searchSquares = createSpatialSearch(squares, ({ rings }) => rings.flat());
  return collectOutlines(extract, (tags) => isObstacle(tags) || isSolidStructure(tags)).filter(
    (nodes) => searchSquares(nodes, 0).length > 0,
  );
}

/** Returns the ways, the outlines of `squares`, and the lines across them. */
function collectLines(
  extract: OsmExtract,
  squares: Square[],
  structures: PolylineSet,
  plane: Plane,
): WalkableLine[] {
  const lines = [
    ...collectWayLines(extract),
    ...squares.flatMap(({ rings, tags }) => rings.map((nodes) => ({ nodes, tags }))),
  ];
  const junctions = findJunctions(lines);
  const crossings = squares.flatMap((square) =>
    buildSquareCrossings(square, junctions, structures, plane),
  );
  return [...lines, ...crossings];
}

export function buildWalkingGraph(extract: OsmExtract, bounds: Bounds): WalkingGraph {
  const plane = createPlane(bounds);
  const squares = collectSquares(extract).filter(({ rings }) =>
    rings.some((ring) => isNearTown(ring, bounds)),
  );
  const squareStructures = packOutlines(collectSquareStructures(extract, squares), bounds);
  const allEdges = splitLines(collectLines(extract, squares, squareStructures, plane))
    .filter(({ nodes }) => isNearTown(nodes, bounds))
    .map((line) => createEdge(line, plane));
  const connectedEdges = flagStepFreeFragments(removeFragments(allEdges));
  const edges = inheritStreetNames(connectedEdges, collectStreets(extract, plane));
  const network = packNetwork(edges);
  return {
    bounds,
    ...network,
    ...packStreetNames(edges),
    landmarkDistancesM: buildLandmarkTable(network),
    edgeLines: packPolylines(edges.map(({ polyline }) => polyline)),
    obstacles: packOutlines(collectOutlines(extract, isObstacle), bounds),
    squareStructures,
  };
}
