import { interpolatePoint, type MercatorPoint } from '@lookabout/domain';

/** A line of at least two points that is addressed by the distance from its start. */
export class Polyline {
  readonly length: number;
  private readonly distances = [0];

  constructor(private readonly points: MercatorPoint[]) {
    for (let index = 1; index < points.length; index++) {
      const [from, to] = [points[index - 1], points[index]];
      this.distances.push(this.distances[index - 1] + Math.hypot(to.x - from.x, to.y - from.y));
    }
    this.length = this.distances[points.length - 1];
  }

  scaleBy(factor: number): Polyline {
    return new Polyline(this.points.map(({ x, y }) => ({ x: x * factor, y: y * factor })));
  }

  /** Extrapolates the first or last segment for a `distance` outside [0, `length`]. */
  getPointAt(distance: number): MercatorPoint {
    const index = this.findSegmentIndex(distance);
    const segmentLength = this.distances[index + 1] - this.distances[index];
    const fraction = segmentLength === 0 ? 0 : (distance - this.distances[index]) / segmentLength;
    return interpolatePoint(this.points[index], this.points[index + 1], fraction);
  }

  private findSegmentIndex(distance: number): number {
    let low = 0;
    let high = this.points.length - 2;
    while (low < high) {
      const middle = Math.ceil((low + high) / 2);
      if (this.distances[middle] <= distance) low = middle;
      else high = middle - 1;
    }
    return low;
  }
}
