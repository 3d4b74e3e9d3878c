import {
  computeAngleDifference,
  computePlaneBearingDeg,
  findNearbyPolylines,
  interpolatePoint,
  type Plane,
  type Polyline,
} from '@lookabout/domain';
import type { OsmExtract } from '../extract';
import { getWayLines } from '../geometry';
import type { Edge } from './edges';
import { packPolylines } from './pack-polylines';

const MAX_STREET_DISTANCE_M = 20;
const MAX_DEVIATION_DEG = 30;

interface Street {
  name: string;
  polyline: Polyline;
}

/** Includes streets closed to walkers, as one with separately mapped sidewalks often is. */
export function collectStreets(extract: OsmExtract, plane: Plane): Street[] {
  return [...extract.ways.values()].flatMap((way) => {
    const { highway, name, tunnel } = way.tags;
    if (!highway || !name || tunnel === 'yes') return [];
    return getWayLines(extract, way).map((nodes) => ({
      name,
      polyline: nodes.map(plane.toPlanePoint),
    }));
  });
}

function getSegment(polyline: Polyline, segmentIndex: number): Polyline {
  return polyline.slice(segmentIndex, segmentIndex + 2);
}

function areParallel(firstSegment: Polyline, secondSegment: Polyline): boolean {
  const [firstDeg, secondDeg] = [firstSegment, secondSegment].map(([from, to]) =>
    computePlaneBearingDeg(from, to),
  );
  const angleDeg = Math.abs(computeAngleDifference(firstDeg, secondDeg));
  return Math.min(angleDeg, 180 - angleDeg) <= MAX_DEVIATION_DEG;
}

/** Names the unnamed edges of sidewalks and squares after the street that they run along. */
export function inheritStreetNames(edges: Edge[], streets: Street[]): Edge[] {
  const streetLines = packPolylines(streets.map(({ polyline }) => polyline));

  const findStreetName = ({ polyline }: Edge): string => {
    const segment = getSegment(polyline, Math.floor(polyline.length / 2) - 1);
    const midpoint = interpolatePoint(segment[0], segment[1], 0.5);
    const street = findNearbyPolylines(streetLines, midpoint, MAX_STREET_DISTANCE_M).find(
      ({ index, projection }) =>
        areParallel(segment, getSegment(streets[index].polyline, projection.segmentIndex)),
    );
    return street ? streets[street.index].name : '';
  };
  return edges.map((edge) =>
    edge.canInheritName && edge.name === '' ? { ...edge, name: findStreetName(edge) } : edge,
  );
}
