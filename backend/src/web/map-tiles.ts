import {
  MAX_TILE_ZOOM,
  projectCoordinate,
  TILE_SIZE_PX,
  type Bounds,
  type Coordinate,
} from '@lookabout/domain';
import { getTileRange, listTileAddresses, type TileAddress } from '../tiles/tile-grid';

/** Tiles have two image pixels per CSS pixel. */
export const TILE_SIZE_CSS_PX = TILE_SIZE_PX / 2;
/** The largest size of `.map` in place.css. */
const MAX_MAP_SIZE_PX = { width: 1160, height: 480 };

export interface MapTile extends TileAddress {
  /** From the map's centre to the tile's top left corner, in CSS pixels. */
  offset: { left: number; top: number };
}

/** Returns the rendered tiles of a town with `townBounds` that a map around `center` can show. */
export function listMapTiles(center: Coordinate, townBounds: Bounds): MapTile[] {
  const townRange = getTileRange(townBounds, MAX_TILE_ZOOM);
  const point = projectCoordinate(center);
  const centerX = point.x * 2 ** MAX_TILE_ZOOM;
  const centerY = point.y * 2 ** MAX_TILE_ZOOM;
  const halfWidth = MAX_MAP_SIZE_PX.width / TILE_SIZE_CSS_PX / 2;
  const halfHeight = MAX_MAP_SIZE_PX.height / TILE_SIZE_CSS_PX / 2;

  return listTileAddresses({
    zoom: MAX_TILE_ZOOM,
    minX: Math.max(townRange.minX, Math.floor(centerX - halfWidth)),
    minY: Math.max(townRange.minY, Math.floor(centerY - halfHeight)),
    maxX: Math.min(townRange.maxX, Math.ceil(centerX + halfWidth)),
    maxY: Math.min(townRange.maxY, Math.ceil(centerY + halfHeight)),
  }).map((address) => ({
    ...address,
    offset: {
      left: Math.round((address.x - centerX) * TILE_SIZE_CSS_PX),
      top: Math.round((address.y - centerY) * TILE_SIZE_CSS_PX),
    },
  }));
}

export function getTileUrl(urlTemplate: string, { zoom, x, y }: TileAddress): string {
  return urlTemplate.replace('{z}/{x}/{y}', `${zoom}/${x}/${y}`);
}
