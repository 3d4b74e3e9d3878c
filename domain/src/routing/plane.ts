import { toDegrees } from '../geometry/angles';
import { getBoundsCenter } from '../geometry/bounds';
import { computeMetresPerLongitudeDegree, METRES_PER_LATITUDE_DEGREE } from '../geometry/distance';
import type { Bounds, Coordinate } from '../schemas/content';
import type { RoutePoint } from './route';

/** Six decimals of a degree resolve about 0.1 m. */
const ROUNDING_FACTOR = 1e6;

/** Metres east (x) and north (y) of the town's centre. */
export interface PlanePoint {
  x: number;
  y: number;
}

/** An equirectangular projection, which spares the router all trigonometry for distances. */
export interface Plane {
  toPlanePoint: (coordinate: Coordinate) => PlanePoint;
  toRoutePoint: (point: PlanePoint) => RoutePoint;
}

function roundDegrees(angleDeg: number): number {
  return Math.round(angleDeg * ROUNDING_FACTOR) / ROUNDING_FACTOR;
}

export function createPlane(bounds: Bounds): Plane {
  const center = getBoundsCenter(bounds);
  const metresPerLongitudeDegree = computeMetresPerLongitudeDegree(center.lat);
  return {
    toPlanePoint: ({ lat, lon }) => ({
      x: (lon - center.lon) * metresPerLongitudeDegree,
      y: (lat - center.lat) * METRES_PER_LATITUDE_DEGREE,
    }),
    toRoutePoint: ({ x, y }) => [
      roundDegrees(center.lat + y / METRES_PER_LATITUDE_DEGREE),
      roundDegrees(center.lon + x / metresPerLongitudeDegree),
    ],
  };
}

export function computePlaneDistanceM(from: PlanePoint, to: PlanePoint): number {
  const eastM = to.x - from.x;
  const northM = to.y - from.y;
  return Math.sqrt(eastM * eastM + northM * northM);
}

export function computePlaneBearingDeg(from: PlanePoint, to: PlanePoint): number {
  return toDegrees(Math.atan2(to.x - from.x, to.y - from.y));
}

export function interpolatePoint(from: PlanePoint, to: PlanePoint, fraction: number): PlanePoint {
  return { x: from.x + (to.x - from.x) * fraction, y: from.y + (to.y - from.y) * fraction };
}
