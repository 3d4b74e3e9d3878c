import { projectCoordinate, TILE_SIZE_PX, type Coordinate } from '@lookabout/domain';
import sharp from 'sharp';
import type { TileAddress } from '../src/tiles/tile-grid';
import type { Tile } from '../src/tiles/tile-renderer';

export function buildTile(overrides: Partial<Tile> = {}): Tile {
  return { theme: 'light', zoom: 17, x: 68_707, y: 44_786, png: Buffer.from('tile'), ...overrides };
}

export function getTileAddress(coordinate: Coordinate, zoom: number): TileAddress {
  const { x, y } = projectCoordinate(coordinate);
  return { zoom, x: Math.floor(x * 2 ** zoom), y: Math.floor(y * 2 ** zoom) };
}

/** Returns the colour of `tile` at `coordinate` as "#rrggbb". */
export async function readTileColor(tile: Tile, coordinate: Coordinate): Promise<string> {
  const { x, y } = projectCoordinate(coordinate);
  const left = Math.floor((x * 2 ** tile.zoom - tile.x) * TILE_SIZE_PX);
  const top = Math.floor((y * 2 ** tile.zoom - tile.y) * TILE_SIZE_PX);
  const rgb = await sharp(tile.png).extract({ left, top, width: 1, height: 1 }).raw().toBuffer();
  return `#${rgb.toString('hex')}`;
}
