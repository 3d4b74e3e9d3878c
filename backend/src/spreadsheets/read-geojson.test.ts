import { describe, expect, it } from 'vitest';
import { buildGeoJsonFile } from '../../test/import-files';
import { readGeoJson } from './read-geojson';

function readFeatures(...features: unknown[]) {
  return readGeoJson(buildGeoJsonFile(...features).bytes);
}

describe('readGeoJson', () => {
  it.each([
    { type: 'Point', coordinates: [8, 49, 120] },
    { type: 'MultiPoint', coordinates: [['8', '49']] },
    {
      type: 'Polygon',
      coordinates: [
        [
          [7, 48],
          [9, 48],
          [9, 50],
          [7, 48],
        ],
      ],
    },
    { type: 'GeometryCollection', geometries: [{ type: 'Point', coordinates: [8, 49] }] },
  ])('reads the centre of a $type', (geometry) => {
    expect(readFeatures({ geometry }).rows).toEqual([{ rowNumber: 1, cells: ['49', '8'] }]);
  });

  it.each([null, { type: 'Point', coordinates: [null, 49] }])(
    'leaves the coordinate of %j empty',
    (geometry) => {
      expect(readFeatures({ geometry }).rows[0].cells).toEqual(['', '']);
    },
  );

  it('has a column for the properties of every feature', () => {
    const table = readFeatures(
      { id: 'a', properties: { name: 'Mill' } },
      { properties: { phone: '1' } },
    );

    expect(table.headers.slice(2)).toEqual(['id', 'name', 'phone']);
  });

  it.each([
    ['{"features": [', 'not valid JSON'],
    ['[{"name": "Mill"}]', 'no "features" list'],
    ['{"features": [{}, 7]}', 'Feature 2'],
  ])('refuses %s', (text, message) => {
    expect(() => readGeoJson(Buffer.from(text))).toThrow(message);
  });
});
