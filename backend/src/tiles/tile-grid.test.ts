import { computeBounds, projectCoordinate } from '@lookabout/domain';
import { TOWN_CENTER } from '@lookabout/domain/test';
import { expect, it } from 'vitest';
import { countTiles, getTileRange, listTileAddresses } from './tile-grid';

const BOUNDS = { west: 8.66, south: 49.395, east: 8.735, north: 49.43 };
const HALF_SCREEN_IN_TILES = { x: 430 / 2 / 256, y: 932 / 2 / 256 };

it('numbers tiles from the north-west of the world', () => {
  const range = getTileRange({ west: 0.05, south: 0.05, east: 0.06, north: 0.06 }, 17);

  expect(range).toEqual({ zoom: 17, minX: 65_553, maxX: 65_559, minY: 65_513, maxY: 65_519 });
});

it.each([12, 13, 14, 15])('fills a large phone screen around one point at zoom %i', (zoom) => {
  const center = projectCoordinate(TOWN_CENTER);
  const [x, y] = [center.x * 2 ** zoom, center.y * 2 ** zoom];

  const range = getTileRange(computeBounds([TOWN_CENTER]), zoom);

  expect(Math.min(x - range.minX, range.maxX - x)).toBeGreaterThan(HALF_SCREEN_IN_TILES.x);
  expect(Math.min(y - range.minY, range.maxY - y)).toBeGreaterThan(HALF_SCREEN_IN_TILES.y);
});

it('ends the margin at the antimeridian', () => {
  expect(getTileRange({ ...BOUNDS, west: 179.98, east: 180 }, 12).maxX).toBe(4096);
});

it('counts as many tiles as it lists', () => {
  const range = getTileRange(BOUNDS, 15);

  expect(listTileAddresses(range)).toHaveLength(countTiles(range));
});
