import { THEME_NAMES } from '@lookabout/domain';
import { beforeAll, describe, expect, it } from 'vitest';
import { readExtract } from '../../../backend/src/osm/read-extract';
import { renderBaseMap } from '../../../backend/src/tiles/render-base-map';
import { getTileColors } from '../../../backend/src/tiles/tile-colors';
import { getTileAddress, readTileColor } from '../../../backend/test/tile-helpers';
import { getSampleDataPath, HAS_SAMPLE_DATA, HEIDELBERG_CENTRE_BOUNDS } from '../../sample-data';

const ZOOMS = [12, 13, 14, 15, 16, 17];
/** No label covers a sample at any zoom. */
const AREAS = [
  {
    title: 'Monaco',
    fileName: 'monaco.osm.pbf',
    bounds: { west: 7.409, south: 43.723, east: 7.449, north: 43.752 },
    samples: [
      { name: 'the open sea', role: 'water', lat: 43.725, lon: 7.445 },
      { name: 'the sea south of the data', role: 'water', lat: 43.7222, lon: 7.43 },
      { name: 'Port Hercule', role: 'water', lat: 43.7355, lon: 7.4258 },
      { name: 'the hills without data', role: 'land', lat: 43.75, lon: 7.411 },
    ],
  },
  {
    title: 'Heidelberg centre',
    fileName: 'heidelberg.osm.pbf',
    bounds: HEIDELBERG_CENTRE_BOUNDS,
    samples: [
      { name: 'the Neckar', role: 'water', lat: 49.4146, lon: 8.7125 },
      { name: 'the Heiligenberg', role: 'wood', lat: 49.4235, lon: 8.7155 },
    ],
  },
];

describe.skipIf(!HAS_SAMPLE_DATA).each(AREAS)('the base map of $title', (area) => {
  let tiles;

  function readColor(theme, zoom, coordinate) {
    const { x, y } = getTileAddress(coordinate, zoom);
    const isMatch = (tile) =>
      tile.theme === theme && tile.zoom === zoom && tile.x === x && tile.y === y;
    return readTileColor(tiles.find(isMatch), coordinate);
  }

  beforeAll(async () => {
    const extract = await readExtract(getSampleDataPath(`towns/${area.fileName}`));
    ({ tiles } = await renderBaseMap(extract, area.bounds, () => undefined));
  });

  describe.each(THEME_NAMES)('in the %s theme', (theme) => {
    it.each(area.samples)('draws $name as $role at every zoom', async (sample) => {
      const colors = await Promise.all(ZOOMS.map((zoom) => readColor(theme, zoom, sample)));

      expect(colors).toEqual(ZOOMS.map(() => getTileColors(theme)[sample.role]));
    });

    it('takes at most 15 MB', () => {
      const pngs = tiles.filter((tile) => tile.theme === theme).map((tile) => tile.png);

      expect(Buffer.concat(pngs).length).toBeLessThanOrEqual(15_000_000);
    });
  });
});
