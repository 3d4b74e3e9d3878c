import type { Bounds, Coordinate } from '../schemas/content';
import { computeMetresPerLongitudeDegree, METRES_PER_LATITUDE_DEGREE } from './distance';

export function containsCoordinate(bounds: Bounds, { lat, lon }: Coordinate): boolean {
  return lat >= bounds.south && lat <= bounds.north && lon >= bounds.west && lon <= bounds.east;
}

export function getBoundsCenter(bounds: Bounds): Coordinate {
  return { lat: (bounds.south + bounds.north) / 2, lon: (bounds.west + bounds.east) / 2 };
}

/** `coordinates` must not be empty. */
export function computeBounds(coordinates: Iterable<Coordinate>): Bounds {
  const bounds = { west: Infinity, south: Infinity, east: -Infinity, north: -Infinity };
  for (const { lat, lon } of coordinates) {
    bounds.west = Math.min(bounds.west, lon);
    bounds.south = Math.min(bounds.south, lat);
    bounds.east = Math.max(bounds.east, lon);
    bounds.north = Math.max(bounds.north, lat);
  }
  return bounds;
}

export function expandBounds(bounds: Bounds, marginM: number): Bounds {
  const latMargin = marginM / METRES_PER_LATITUDE_DEGREE;
  const lonMargin = marginM / computeMetresPerLongitudeDegree(getBoundsCenter(bounds).lat);
  return {
    west: bounds.west - lonMargin,
    south: bounds.south - latMargin,
    east: bounds.east + lonMargin,
    north: bounds.north + latMargin,
  };
}
