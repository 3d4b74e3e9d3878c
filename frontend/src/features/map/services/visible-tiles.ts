import { MAX_TILE_ZOOM, MIN_TILE_ZOOM } from '@lookabout/domain';
import { TILE_SIZE } from '@/services/map-projection';
import type { MapViewport } from '../types';
import { computeViewportBox } from './viewport';

export interface TileAddress {
  level: number;
  column: number;
  row: number;
}

/**
 * The tile levels to stack at `zoom`, from the bottom up. The lower ones are already loaded when
 * the top one changes, and show through until its images arrive.
 */
export function listTileLevels(zoom: number): number[] {
  const topLevel = Math.min(Math.round(zoom), MAX_TILE_ZOOM);
  return [MIN_TILE_ZOOM, ...[topLevel - 1, topLevel].filter((level) => level > MIN_TILE_ZOOM)];
}

/** The tiles of `level` that lie within half a tile of `viewport`. */
export function listVisibleTiles(viewport: MapViewport, level: number): TileAddress[] {
  const { min, max } = computeViewportBox(viewport, (TILE_SIZE / 2) * 2 ** (viewport.zoom - level));
  const tileCount = 2 ** level;
  const tiles: TileAddress[] = [];
  for (let row = Math.floor(min.y * tileCount); row < max.y * tileCount; row++) {
    for (let column = Math.floor(min.x * tileCount); column < max.x * tileCount; column++) {
      tiles.push({ level, column, row });
    }
  }
  return tiles;
}

export function formatTileUrl(template: string, { level, column, row }: TileAddress): string {
  return template.replace('{z}/{x}/{y}', `${level}/${column}/${row}`);
}
