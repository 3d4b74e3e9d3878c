import { projectCoordinate, unprojectPoint, type Coordinate } from '@lookabout/domain';

/** Edge length in points of a tile at its own zoom level. */
export const TILE_SIZE = 256;

/** A distance on the screen in points: x grows to the right, y downward. */
export interface ScreenOffset {
  x: number;
  y: number;
}

/** Edge length in points of the Web Mercator square. */
export function computeWorldSize(zoom: number): number {
  'worklet';
  return TILE_SIZE * 2 ** zoom;
}

/** The zoom at which `mercatorLength`, a share of the world's width, measures `screenLength` points. */
export function computeZoom(mercatorLength: number, screenLength: number): number {
  return Math.log2(screenLength / (mercatorLength * TILE_SIZE));
}

export function applyScreenOffset(
  coordinate: Coordinate,
  offset: ScreenOffset,
  zoom: number,
): Coordinate {
  const { x, y } = projectCoordinate(coordinate);
  const worldSize = computeWorldSize(zoom);
  return unprojectPoint({ x: x + offset.x / worldSize, y: y + offset.y / worldSize });
}
