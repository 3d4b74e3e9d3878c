import type { Coordinate } from '../schemas/content';
import { normalizeHeading, toDegrees } from './angles';

const EARTH_RADIUS_M = 6_371_000;
const RADIANS_PER_DEGREE = Math.PI / 180;
export const METRES_PER_LATITUDE_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

/** Haversine distance. */
export function computeDistanceM(from: Coordinate, to: Coordinate): number {
  const latSine = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
  const lonSine = Math.sin(((to.lon - from.lon) * RADIANS_PER_DEGREE) / 2);
  const latCosines =
    Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  const haversine = latSine * latSine + latCosines * lonSine * lonSine;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Returns a copy of `items`, nearest to `origin` first. */
export function sortByDistance<Item extends Coordinate>(items: Item[], origin: Coordinate): Item[] {
  return items
    .map((item) => ({ item, distanceM: computeDistanceM(origin, item) }))
    .sort((a, b) => a.distanceM - b.distanceM)
    .map(({ item }) => item);
}

/** Initial great-circle bearing, clockwise from true north, in [0, 360). */
export function computeBearingDeg(from: Coordinate, to: Coordinate): number {
  const fromLat = from.lat * RADIANS_PER_DEGREE;
  const toLat = to.lat * RADIANS_PER_DEGREE;
  const lonDelta = (to.lon - from.lon) * RADIANS_PER_DEGREE;
  const east = Math.sin(lonDelta) * Math.cos(toLat);
  const north =
    Math.cos(fromLat) * Math.sin(toLat) - Math.sin(fromLat) * Math.cos(toLat) * Math.cos(lonDelta);
  return normalizeHeading(toDegrees(Math.atan2(east, north)));
}

/** Moves `origin` on its tangent plane, which is accurate within a town. */
export function offsetCoordinate(
  origin: Coordinate,
  bearingDeg: number,
  distanceM: number,
): Coordinate {
  const northM = distanceM * Math.cos(bearingDeg * RADIANS_PER_DEGREE);
  const eastM = distanceM * Math.sin(bearingDeg * RADIANS_PER_DEGREE);
  return {
    lat: origin.lat + northM / METRES_PER_LATITUDE_DEGREE,
    lon: origin.lon + eastM / computeMetresPerLongitudeDegree(origin.lat),
  };
}

export function computeMetresPerLongitudeDegree(lat: number): number {
  return METRES_PER_LATITUDE_DEGREE * Math.cos(lat * RADIANS_PER_DEGREE);
}
