import {
  computeAngleDifference,
  computeBearingDeg,
  computeBounds,
  computeDistanceM,
  type Coordinate,
  getBoundsCenter,
} from '@lookabout/domain';
import type { OsmNode } from '../extract';
import { isInsideRings } from '../geometry';
import type { Square, WalkableLine } from './walkable-lines';

const MIN_CORNER_ANGLE_DEG = 30;
/** Keeps the number of crossings linear in the number of waypoints. */
const MAX_NEIGHBOR_COUNT = 24;

function isMidpointInside({ rings }: Square, from: Coordinate, to: Coordinate): boolean {
  return isInsideRings(rings, getBoundsCenter(computeBounds([from, to])));
}

/** Returns the entrances of `square`, and the corners that jut into it and must be walked around. */
function findWaypoints(square: Square, junctions: Set<OsmNode>): OsmNode[] {
  return square.rings.flatMap((ring) =>
    ring.slice(0, -1).filter((node, index) => {
      if (junctions.has(node)) return true;

      const previous = ring[index === 0 ? ring.length - 2 : index - 1];
      const next = ring[index + 1];
      const angleDeg = computeAngleDifference(
        computeBearingDeg(previous, node),
        computeBearingDeg(node, next),
      );
      // The centroid of a corner's triangle is outside the square if the corner is a reflex one.
      const centroid = {
        lat: (previous.lat + node.lat + next.lat) / 3,
        lon: (previous.lon + node.lon + next.lon) / 3,
      };
      return Math.abs(angleDeg) >= MIN_CORNER_ANGLE_DEG && !isInsideRings(square.rings, centroid);
    }),
  );
}

/** Pairs each waypoint with its nearest neighbors. Each pair occurs once. */
function pairWaypoints(waypoints: OsmNode[]): OsmNode[][] {
  const pairsByKey = new Map<string, OsmNode[]>();
  for (const from of waypoints) {
    const neighbors = waypoints
      .filter((node) => node !== from)
      .map((node) => ({ node, distanceM: computeDistanceM(from, node) }))
      .sort((first, second) => first.distanceM - second.distanceM)
      .slice(0, MAX_NEIGHBOR_COUNT);
    for (const { node } of neighbors) {
      pairsByKey.set([from.id, node.id].sort().join(), [from, node]);
    }
  }
  return [...pairsByKey.values()];
}

/** Returns the visibility graph of `square`: the straight lines along which it can be crossed. */
export function buildSquareCrossings(
  square: Square,
  junctions: Set<OsmNode>,
  isBlocked: (from: Coordinate, to: Coordinate) => boolean,
): WalkableLine[] {
  return pairWaypoints(findWaypoints(square, junctions))
    .filter(([from, to]) => isMidpointInside(square, from, to) && !isBlocked(from, to))
    .map((nodes) => ({ nodes, tags: square.tags }));
}
