import type { Coordinate } from '../schemas/content';
import { toDegrees, toRadians } from './angles';

/** Zoom range of the base map. Tiles follow the XYZ scheme; a 512 px image covers 256 points. */
export const MIN_TILE_ZOOM = 12;
export const MAX_TILE_ZOOM = 17;
export const TILE_SIZE_PX = 512;

/** Web Mercator position in the unit square: x grows east, y grows south. */
export interface MercatorPoint {
  x: number;
  y: number;
}

export function projectCoordinate({ lat, lon }: Coordinate): MercatorPoint {
  return { x: lon / 360 + 0.5, y: 0.5 - Math.atanh(Math.sin(toRadians(lat))) / (2 * Math.PI) };
}

export function unprojectPoint({ x, y }: MercatorPoint): Coordinate {
  return { lat: toDegrees(Math.asin(Math.tanh((0.5 - y) * 2 * Math.PI))), lon: (x - 0.5) * 360 };
}
