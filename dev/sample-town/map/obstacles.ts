import isPointInPolygon from 'point-in-polygon';
import type { Point } from './plane-geometry';

interface Box {
  west: number;
  south: number;
  east: number;
  north: number;
}

function computeBox(points: Point[]): Box {
  const eastings = points.map(([eastM]) => eastM);
  const northings = points.map(([, northM]) => northM);
  return {
    west: Math.min(...eastings),
    south: Math.min(...northings),
    east: Math.max(...eastings),
    north: Math.max(...northings),
  };
}

function areBoxesOverlapping(a: Box, b: Box): boolean {
  return a.west <= b.east && b.west <= a.east && a.south <= b.north && b.south <= a.north;
}

/** The polygons on which no house can be built. */
export class Obstacles {
  private readonly polygons: { ring: Point[]; box: Box }[] = [];

  addRing(ring: Point[]): void {
    this.polygons.push({ ring, box: computeBox(ring) });
  }

  containsAnyPoint(points: Point[]): boolean {
    const pointsBox = computeBox(points);
    return this.polygons.some(
      ({ ring, box }) =>
        areBoxesOverlapping(box, pointsBox) &&
        points.some((point) => isPointInPolygon(point, ring)),
    );
  }
}
