import {
  computePlaneBearingDeg,
  computePlaneDistanceM,
  interpolatePoint,
  type PlanePoint,
} from './plane';

/** A segment that ends this close to a polyline touches it without crossing it. */
const TOUCH_TOLERANCE_M = 0.25;
/** Directions are taken over this length, so that a kink in the data does not read as a turn. */
const BEARING_SPAN_M = 10;

/** At least two points. */
export type Polyline = PlanePoint[];

export interface PolylineProjection {
  /** The nearest point of the polyline. */
  point: PlanePoint;
  segmentIndex: number;
  distanceM: number;
}

export function computePolylineLengthM(polyline: Polyline): number {
  let lengthM = 0;
  for (let index = 1; index < polyline.length; index++) {
    lengthM += computePlaneDistanceM(polyline[index - 1], polyline[index]);
  }
  return lengthM;
}

function projectOntoSegment(from: PlanePoint, to: PlanePoint, position: PlanePoint): PlanePoint {
  const eastM = to.x - from.x;
  const northM = to.y - from.y;
  const dotProduct = (position.x - from.x) * eastM + (position.y - from.y) * northM;
  if (dotProduct <= 0) return from;
  return interpolatePoint(from, to, Math.min(1, dotProduct / (eastM * eastM + northM * northM)));
}

export function projectOntoPolyline(polyline: Polyline, position: PlanePoint): PolylineProjection {
  let nearest = { point: polyline[0], segmentIndex: 0, distanceM: Infinity };
  for (let segmentIndex = 0; segmentIndex < polyline.length - 1; segmentIndex++) {
    const point = projectOntoSegment(polyline[segmentIndex], polyline[segmentIndex + 1], position);
    const distanceM = computePlaneDistanceM(position, point);
    if (distanceM < nearest.distanceM) nearest = { point, segmentIndex, distanceM };
  }
  return nearest;
}

/** Positive when `point` is left of the line `from` → `to`, and proportional to its distance. */
function computeCrossProduct(from: PlanePoint, to: PlanePoint, point: PlanePoint): number {
  return (to.x - from.x) * (point.y - from.y) - (to.y - from.y) * (point.x - from.x);
}

/** Whether the segment `from` → `to` meets `polyline` anywhere but at its own ends. */
export function crossesPolyline(polyline: Polyline, from: PlanePoint, to: PlanePoint): boolean {
  const minFraction = TOUCH_TOLERANCE_M / computePlaneDistanceM(from, to);
  for (let index = 1; index < polyline.length; index++) {
    const start = polyline[index - 1];
    const end = polyline[index];
    if (computeCrossProduct(from, to, start) * computeCrossProduct(from, to, end) > 0) continue;

    const fromSide = computeCrossProduct(start, end, from);
    const fraction = fromSide / (fromSide - computeCrossProduct(start, end, to));
    if (fraction > minFraction && fraction < 1 - minFraction) return true;
  }
  return false;
}

/** The direction in which `polyline` leaves `pointIndex`: onward for `step` 1, back for -1. */
export function computeOutboundBearingDeg(
  polyline: Polyline,
  pointIndex: number,
  step: 1 | -1,
): number {
  let remainingM = BEARING_SPAN_M;
  let point = polyline[pointIndex];
  for (let index = pointIndex + step; remainingM > 0 && index in polyline; index += step) {
    const segmentLengthM = computePlaneDistanceM(point, polyline[index]);
    point = interpolatePoint(point, polyline[index], Math.min(1, remainingM / segmentLengthM));
    remainingM -= segmentLengthM;
  }
  return computePlaneBearingDeg(polyline[pointIndex], point);
}
