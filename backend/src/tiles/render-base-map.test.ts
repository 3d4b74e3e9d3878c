import { computeBounds, groupBy, THEME_NAMES, unprojectPoint } from '@lookabout/domain';
import { TOWN_CENTER } from '@lookabout/domain/test';
import sharp from 'sharp';
import { beforeAll, expect, it, vi } from 'vitest';
import { ExtractBuilder } from '../../test/extract-builder';
import { getTileAddress } from '../../test/tile-helpers';
import { renderBaseMap } from './render-base-map';

const BOUNDS = computeBounds([TOWN_CENTER]);
const CENTER_ADDRESS = getTileAddress(TOWN_CENTER, 14);
const onProgress = vi.fn();

let baseMap;

function buildTownExtract(offsetInTile) {
  const builder = new ExtractBuilder();
  const { x, y, zoom } = CENTER_ADDRESS;
  const point = { x: (x + offsetInTile) / 2 ** zoom, y: (y + offsetInTile) / 2 ** zoom };
  Object.assign(
    builder.addNode([0, 0], { place: 'town', name: 'Millbrook' }),
    unprojectPoint(point),
  );
  return builder.extract;
}

async function listLabelPixelCounts({ tiles }) {
  const darkTiles = tiles.filter(
    ({ theme, zoom }) => theme === 'dark' && zoom === CENTER_ADDRESS.zoom,
  );
  const images = await Promise.all(
    darkTiles.map(({ png }) => sharp(png).greyscale().raw().toBuffer()),
  );
  return images.map((pixels) => pixels.filter((value) => value > 128).length).filter(Boolean);
}

beforeAll(async () => {
  baseMap = await renderBaseMap(buildTownExtract(0.5), BOUNDS, onProgress);
});

it.each(THEME_NAMES)('renders zooms 12 to 17 of the %s theme in ascending order', (theme) => {
  const themeTiles = baseMap.tiles.filter((tile) => tile.theme === theme);

  expect([...groupBy(themeTiles, (tile) => tile.zoom).keys()]).toEqual([12, 13, 14, 15, 16, 17]);
});

it('encodes opaque 512 px palette images', async () => {
  expect(await sharp(baseMap.tiles[0].png).metadata()).toMatchObject({
    format: 'png',
    width: 512,
    height: 512,
    isPalette: true,
    hasAlpha: false,
  });
});

it('renders equal bytes for an equal extract', async () => {
  const { tiles } = await renderBaseMap(buildTownExtract(0.5), BOUNDS, vi.fn());

  expect(tiles).toEqual(baseMap.tiles);
});

it('draws a label intact across the corner of four tiles', async () => {
  const [expectedCount] = await listLabelPixelCounts(baseMap);

  const counts = await listLabelPixelCounts(
    await renderBaseMap(buildTownExtract(0), BOUNDS, vi.fn()),
  );

  expect(counts).toHaveLength(4);
  expect(counts.reduce((sum, count) => sum + count)).toBe(expectedCount);
});

it('reports progress from no tile to all tiles', () => {
  const expected = { stage: 'Drawing the map', totalCount: baseMap.tiles.length };

  expect(onProgress).toHaveBeenNthCalledWith(1, { ...expected, completedCount: 0 });
  expect(onProgress).toHaveBeenLastCalledWith({ ...expected, completedCount: expected.totalCount });
});

it('refuses bounds that need too many tiles', async () => {
  const bounds = { west: 8, south: 49, east: 9, north: 50 };

  await expect(renderBaseMap(buildTownExtract(0), bounds, vi.fn())).rejects.toThrow(
    'the limit is 20,000. Import it with smaller bounds.',
  );
});
