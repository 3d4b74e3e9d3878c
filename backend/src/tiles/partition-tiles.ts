import { groupBy, MAX_TILE_ZOOM } from '@lookabout/domain';
import type { Tile } from './tile-renderer';

const MAX_PARTITION_BYTES = 5_000_000;
const MAX_OVERVIEW_ZOOM = 15;

/**
 * Halves the world, alternately by x and y, until the tiles of each cell fit into one partition.
 * The cell edges do not depend on the tiles, so a tile that grows moves no tile of another cell.
 */
function splitByCell(tiles: Tile[], depth: number): Tile[][] {
  const byteSize = tiles.reduce((sum, tile) => sum + tile.png.length, 0);
  const cellZoom = Math.floor(depth / 2) + 1;
  if (byteSize <= MAX_PARTITION_BYTES || cellZoom > MAX_TILE_ZOOM) return [tiles];

  const axis = depth % 2 === 0 ? 'x' : 'y';
  const halves = groupBy(tiles, (tile) => Math.floor(tile[axis] * 2 ** (cellZoom - tile.zoom)));
  return [...halves.values()].flatMap((half) => splitByCell(half, depth + 1));
}

/**
 * Groups the `tiles` of one theme, which are in ascending order of zoom, into the contents of its
 * archives. A local change to the map affects one overview partition and one detail partition.
 */
export function partitionTiles(tiles: Tile[]): Tile[][] {
  const zoomBands = groupBy(tiles, (tile) => tile.zoom <= MAX_OVERVIEW_ZOOM);
  return [...zoomBands.values()].flatMap((zoomBand) => splitByCell(zoomBand, 0));
}
