import { expect, it } from 'vitest';
import { buildTile } from '../../test/tile-helpers';
import { partitionTiles } from './partition-tiles';
import { getTileRange, listTileAddresses } from './tile-grid';

const BOUNDS = { west: 8.6, south: 49.36, east: 8.78, north: 49.45 };
const PNG = Buffer.alloc(15_000);
const TILES = [12, 13, 14, 15, 16, 17]
  .flatMap((zoom) => listTileAddresses(getTileRange(BOUNDS, zoom)))
  .map((address) => buildTile({ ...address, png: PNG }));

function serializePartition(tiles) {
  return tiles.map(({ zoom, x, y, png }) => [zoom, x, y, png.length]).join(' ');
}

it('assigns each tile to one partition', () => {
  const tiles = partitionTiles(TILES).flat();

  expect(tiles).toHaveLength(TILES.length);
  expect(new Set(tiles).size).toBe(TILES.length);
});

it('limits a partition to 5 MB', () => {
  const byteSizes = partitionTiles(TILES).map((tiles) => tiles.length * PNG.length);

  expect(Math.max(...byteSizes)).toBeLessThanOrEqual(5_000_000);
});

it('puts the low zooms first', () => {
  const hasDetail = partitionTiles(TILES).map((tiles) => tiles.some(({ zoom }) => zoom >= 16));

  expect(hasDetail[0]).toBe(false);
  expect(hasDetail.lastIndexOf(false)).toBeLessThan(hasDetail.indexOf(true));
});

it('keeps the other partitions when one tile grows', () => {
  const changedTiles = TILES.with(2000, { ...TILES[2000], png: Buffer.alloc(3_000_000) });

  const currentPartitions = partitionTiles(changedTiles).map(serializePartition);

  const previousPartitions = partitionTiles(TILES).map(serializePartition);
  expect(previousPartitions.filter((item) => !currentPartitions.includes(item))).toHaveLength(1);
});
