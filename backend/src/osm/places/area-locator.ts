import {
  computeBounds,
  computeDistanceM,
  createPlane,
  projectOntoPolyline,
  type Coordinate,
} from '@lookabout/domain';
import type { OsmExtract, OsmNode } from '../extract';
import { getWayLines } from '../geometry';
import { isWalkableWay } from '../graph/walkable-ways';
import { createSpatialSearch } from '../spatial-index';

const MAX_WAY_DISTANCE_M = 200;
const OUTLINE_SAMPLE_STEP_M = 3;
const MAX_EDGE_SAMPLE_COUNT = 50;

type Segment = [from: Coordinate, to: Coordinate];

function listSegments(line: Coordinate[]): Segment[] {
  return line.slice(1).map((to, index) => [line[index], to]);
}

function interpolateSegment([from, to]: Segment, fraction: number): Coordinate {
  return {
    lat: from.lat + (to.lat - from.lat) * fraction,
    lon: from.lon + (to.lon - from.lon) * fraction,
  };
}

function sampleSegment(segment: Segment): Coordinate[] {
  const stepCount = Math.min(
    Math.floor(computeDistanceM(...segment) / OUTLINE_SAMPLE_STEP_M) + 1,
    MAX_EDGE_SAMPLE_COUNT,
  );
  return Array.from({ length: stepCount + 1 }, (_, step) =>
    interpolateSegment(segment, step / stepCount),
  );
}

/**
 * Returns a function that gives the coordinate at which visitors arrive at an area: its main
 * entrance, else the point of its `outline` that is nearest to a walkable way.
 */
export function createAreaLocator(extract: OsmExtract): (outline: OsmNode[][]) => Coordinate {
  const waySegments = [...extract.ways.values()]
    .filter(({ tags }) => isWalkableWay(tags) && tags.tunnel !== 'yes')
    .flatMap((way) => getWayLines(extract, way))
    .flatMap(listSegments);
  const searchSegments = createSpatialSearch(waySegments, (segment) => segment);

  const findNearestToWay = (points: Coordinate[]): Coordinate => {
    const { toPlanePoint } = createPlane(computeBounds(points));
    let nearest = { point: points[0], distanceM: MAX_WAY_DISTANCE_M };
    for (const point of points) {
      for (const segment of searchSegments([point], nearest.distanceM)) {
        const { distanceM } = projectOntoPolyline(segment.map(toPlanePoint), toPlanePoint(point));
        if (distanceM < nearest.distanceM) nearest = { point, distanceM };
      }
    }
    return nearest.point;
  };

  return (outline) => {
    const mainEntrances = outline.flat().filter((node) => node.tags.entrance === 'main');
    if (mainEntrances.length > 0) return findNearestToWay(mainEntrances);
    return findNearestToWay(outline.flatMap(listSegments).flatMap(sampleSegment));
  };
}
