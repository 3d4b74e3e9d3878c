import {
  computeAngleDifference,
  computeBearingDeg,
  computeDistanceM,
  crossesAnyPolyline,
  type Plane,
  type PolylineSet,
} from '@lookabout/domain';
import type { OsmNode } from '../extract';
import { isInsideRings } from '../geometry';
import { packPolylines } from './pack-polylines';
import { type Square, WAYPOINT_SPACING_M } from './squares';
import type { WalkableLine } from './walkable-lines';

const MIN_CORNER_ANGLE_DEG = 30;
// These limits keep the number of crossings linear in the number of waypoints.
const MAX_CROSSINGS_PER_TRANSIT_NODE = 24;
const MAX_CROSSINGS_PER_ACCESS_NODE = 8;

interface Waypoints {
  /** Entrances, and corners that must be walked around. Routes pass through these. */
  transitNodes: OsmNode[];
  /** Spaced along the outline between those, for routes that start or end on the square. */
  accessNodes: OsmNode[];
}

function isCentroidInside({ rings }: Square, nodes: OsmNode[]): boolean {
  return isInsideRings(rings, {
    lat: nodes.reduce((sum, { lat }) => sum + lat, 0) / nodes.length,
    lon: nodes.reduce((sum, { lon }) => sum + lon, 0) / nodes.length,
  });
}

function isReflexCorner(square: Square, ring: OsmNode[], index: number): boolean {
  const previous = ring[index === 0 ? ring.length - 2 : index - 1];
  const [node, next] = [ring[index], ring[index + 1]];
  const angleDeg = computeAngleDifference(
    computeBearingDeg(previous, node),
    computeBearingDeg(node, next),
  );
  return (
    Math.abs(angleDeg) >= MIN_CORNER_ANGLE_DEG && !isCentroidInside(square, [previous, node, next])
  );
}

function findWaypoints(square: Square, junctions: Set<OsmNode>): Waypoints {
  const waypoints: Waypoints = { transitNodes: [], accessNodes: [] };
  for (const ring of square.rings) {
    let lastWaypoint = ring[0];
    for (const [index, node] of ring.slice(0, -1).entries()) {
      if (junctions.has(node) || isReflexCorner(square, ring, index)) {
        waypoints.transitNodes.push(node);
        lastWaypoint = node;
      } else if (computeDistanceM(lastWaypoint, ring[index + 1]) > WAYPOINT_SPACING_M) {
        waypoints.accessNodes.push(node);
        lastWaypoint = node;
      }
    }
  }
  return waypoints;
}

function findNearestNodes(from: OsmNode, nodes: OsmNode[], count: number): OsmNode[] {
  return nodes
    .filter((node) => node !== from)
    .map((node) => ({ node, distanceM: computeDistanceM(from, node) }))
    .sort((first, second) => first.distanceM - second.distanceM)
    .slice(0, count)
    .map(({ node }) => node);
}

/** Pairs each waypoint with the transit nodes nearest to it. No pair occurs in both orders. */
function pairWaypoints({ transitNodes, accessNodes }: Waypoints): OsmNode[][] {
  const targetsByNode = new Map<OsmNode, OsmNode[]>();
  for (const node of transitNodes) {
    const targets = findNearestNodes(node, transitNodes, MAX_CROSSINGS_PER_TRANSIT_NODE);
    targetsByNode.set(
      node,
      targets.filter((target) => !targetsByNode.get(target)?.includes(node)),
    );
  }
  for (const node of accessNodes) {
    targetsByNode.set(node, findNearestNodes(node, transitNodes, MAX_CROSSINGS_PER_ACCESS_NODE));
  }
  return [...targetsByNode].flatMap(([node, targets]) => targets.map((target) => [node, target]));
}

/** Returns the visibility graph of `square`: the straight lines along which it can be crossed. */
export function buildSquareCrossings(
  square: Square,
  junctions: Set<OsmNode>,
  structures: PolylineSet,
  { toPlanePoint }: Plane,
): WalkableLine[] {
  const outlines = packPolylines(square.rings.map((ring) => ring.map(toPlanePoint)));
  const crossesSet = (set: PolylineSet, [from, to]: OsmNode[]): boolean =>
    crossesAnyPolyline(set, toPlanePoint(from), toPlanePoint(to));

  return pairWaypoints(findWaypoints(square, junctions))
    .filter((pair) => isCentroidInside(square, pair))
    .filter((pair) => !crossesSet(outlines, pair) && !crossesSet(structures, pair))
    .map((nodes) => ({ nodes, tags: square.tags, isCrossing: true }));
}
