import { projectCoordinate, TILE_SIZE_PX, type Bounds } from '@lookabout/domain';
import { scaleBox, type Box } from './boxes';

/** Up to this zoom, a town may be smaller than the screen. */
const MAX_WIDE_MARGIN_ZOOM = 15;
/** In tiles. The wide margin is half the screen of a large phone in portrait orientation. */
const WIDE_MARGIN = { x: 0.85, y: 1.85 };
const NARROW_MARGIN = { x: 0.5, y: 0.5 };

/** Position in the XYZ scheme. */
export interface TileAddress {
  zoom: number;
  x: number;
  y: number;
}

/** A box in tile units: `maxX` and `maxY` are exclusive. */
export interface TileRange extends Box {
  zoom: number;
}

/** Returns the tiles at `zoom` that cover `bounds` and a margin. */
export function getTileRange(bounds: Bounds, zoom: number): TileRange {
  const margin = zoom <= MAX_WIDE_MARGIN_ZOOM ? WIDE_MARGIN : NARROW_MARGIN;
  const northWest = projectCoordinate({ lat: bounds.north, lon: bounds.west });
  const southEast = projectCoordinate({ lat: bounds.south, lon: bounds.east });
  const gridSize = 2 ** zoom;
  return {
    zoom,
    minX: Math.max(0, Math.floor(northWest.x * gridSize - margin.x)),
    minY: Math.max(0, Math.floor(northWest.y * gridSize - margin.y)),
    maxX: Math.min(gridSize, Math.ceil(southEast.x * gridSize + margin.x)),
    maxY: Math.min(gridSize, Math.ceil(southEast.y * gridSize + margin.y)),
  };
}

export function countTiles({ minX, minY, maxX, maxY }: TileRange): number {
  return (maxX - minX) * (maxY - minY);
}

export function listTileAddresses({ zoom, minX, minY, maxX, maxY }: TileRange): TileAddress[] {
  const addresses: TileAddress[] = [];
  for (let x = minX; x < maxX; x++) {
    for (let y = minY; y < maxY; y++) addresses.push({ zoom, x, y });
  }
  return addresses;
}

export function getMercatorBox(range: TileRange): Box {
  return scaleBox(range, 2 ** -range.zoom);
}

/** Returns the number of pixels per Mercator unit at `zoom`. */
export function getWorldSizePx(zoom: number): number {
  return TILE_SIZE_PX * 2 ** zoom;
}
