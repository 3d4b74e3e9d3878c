import { computeDistanceM, toRadians, type Coordinate } from '@lookabout/domain';
import type { OsmExtract, OsmNode } from '../extract';
import { getWayLines } from '../geometry';
import { isWalkableWay } from '../graph/walkable-ways';
import { createSpatialSearch } from './spatial-index';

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

function computeSegmentDistanceM(point: Coordinate, segment: Segment): number {
  const [from, to] = segment;
  const lonScale = Math.cos(toRadians(point.lat));
  const [east, north] = [(to.lon - from.lon) * lonScale, to.lat - from.lat];
  const dotProduct = (point.lon - from.lon) * lonScale * east + (point.lat - from.lat) * north;
  const fraction = dotProduct <= 0 ? 0 : Math.min(1, dotProduct / (east ** 2 + north ** 2));
  return computeDistanceM(point, interpolateSegment(segment, fraction));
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
    let nearest = { point: points[0], distanceM: MAX_WAY_DISTANCE_M };
    for (const point of points) {
      for (const segment of searchSegments([point], nearest.distanceM)) {
        const distanceM = computeSegmentDistanceM(point, segment);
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
