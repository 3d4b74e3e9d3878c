import {
  type Bounds,
  computeBounds,
  createPlane,
  expandBounds,
  GRAPH_MARGIN_M,
  type PolylineSet,
  type WalkingGraph,
} from '@lookabout/domain';
import type { OsmExtract, OsmNode } from '../extract';
import { createEdge } from './edges';
import { flagStepFreeFragments, removeFragments } from './fragments';
import { collectStreets, inheritStreetNames } from './inherit-street-names';
import { buildLandmarkTable } from './landmarks';
import { collectOutlines, isObstacle, isSolidStructure } from './obstacles';
import { packNetwork, packStreetNames } from './pack-edges';
import { packPolylines } from './pack-polylines';
import { buildSquareCrossings } from './square-crossings';
import { collectSquares } from './squares';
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

/** Returns the ways, the outlines of squares, and the lines across those squares. */
function collectLines(extract: OsmExtract, bounds: Bounds): WalkableLine[] {
  const squares = collectSquares(extract).filter(({ rings }) =>
    rings.some((ring) => isNearTown(ring, bounds)),
  );
  const lines = [
    ...collectWayLines(extract),
    ...squares.flatMap(({ rings, tags }) => rings.map((nodes) => ({ nodes, tags }))),
  ];
  const junctions = findJunctions(lines);
  const structures = packOutlines(
    collectOutlines(extract, (tags) => isObstacle(tags) || isSolidStructure(tags)),
    bounds,
  );

  const crossings = squares.flatMap((square) =>
    buildSquareCrossings(square, junctions, structures, createPlane(bounds)),
  );
  return [...lines, ...crossings];
}

export function buildWalkingGraph(extract: OsmExtract, bounds: Bounds): WalkingGraph {
  const plane = createPlane(bounds);
  const allEdges = splitLines(collectLines(extract, bounds))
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
  };
}
