/** Metres east and north of the town's start position. */
export type Point = [eastM: number, northM: number];

/** A position on a line, with the unit vector of the line's direction there. */
interface Frame {
  origin: Point;
  direction: Point;
}

const CURVE_SEGMENT_LENGTH_M = 18;

function computeSegmentLengthM(from: Point, to: Point): number {
  return Math.hypot(to[0] - from[0], to[1] - from[1]);
}

export function createFrame(origin: Point, target: Point): Frame {
  const lengthM = computeSegmentLengthM(origin, target);
  return {
    origin,
    direction: [(target[0] - origin[0]) / lengthM, (target[1] - origin[1]) / lengthM],
  };
}

export function offsetPoint({ origin, direction }: Frame, forwardM: number, leftM: number): Point {
  return [
    origin[0] + direction[0] * forwardM - direction[1] * leftM,
    origin[1] + direction[1] * forwardM + direction[0] * leftM,
  ];
}

/** Returns the point `distanceM` along `line`, or null past its end. */
export function findPointAlong(line: Point[], distanceM: number): Point | null {
  let remainingM = distanceM;
  for (let index = 1; index < line.length; index++) {
    const lengthM = computeSegmentLengthM(line[index - 1], line[index]);
    if (remainingM <= lengthM) {
      return offsetPoint(createFrame(line[index - 1], line[index]), remainingM, 0);
    }
    remainingM -= lengthM;
  }
  return null;
}

function interpolateCatmullRom([before, from, to, after]: Point[], t: number): Point {
  const interpolateAxis = (axis: number): number =>
    from[axis] +
    0.5 * t * (to[axis] - before[axis]) +
    0.5 * t ** 2 * (2 * before[axis] - 5 * from[axis] + 4 * to[axis] - after[axis]) +
    0.5 * t ** 3 * (3 * from[axis] - before[axis] - 3 * to[axis] + after[axis]);
  return [interpolateAxis(0), interpolateAxis(1)];
}

/** Returns a curve that contains each of `points` exactly, which keeps junctions connected. */
export function smoothLine(points: Point[]): Point[] {
  const lastPoint = points[points.length - 1];
  const paddedPoints = [points[0], ...points, lastPoint];
  const curve = points.slice(1).flatMap((to, index) => {
    const stepCount = Math.ceil(computeSegmentLengthM(points[index], to) / CURVE_SEGMENT_LENGTH_M);
    return Array.from({ length: stepCount }, (_, step) =>
      interpolateCatmullRom(paddedPoints.slice(index, index + 4), step / stepCount),
    );
  });
  return [...curve, lastPoint];
}

export function closeRing(points: Point[]): Point[] {
  return [...points, points[0]];
}

/** Returns the closed ring of a band of `widthM` that is centred on `line`. */
export function bufferLine(line: Point[], widthM: number): Point[] {
  const frames = line.map((origin, index) => ({
    ...createFrame(line[index - 1] ?? origin, line[index + 1] ?? origin),
    origin,
  }));
  const leftEdge = frames.map((frame) => offsetPoint(frame, 0, widthM / 2));
  const rightEdge = frames.map((frame) => offsetPoint(frame, 0, -widthM / 2));
  return closeRing([...leftEdge, ...rightEdge.reverse()]);
}
