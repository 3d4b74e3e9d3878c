import { EXPORT_FORMATS } from '@lookabout/domain';
import { beforeEach, describe, expect, it } from 'vitest';
import { setUpDatabase } from '../../test/scoped-fixtures';
import { storePlaces } from '../../test/store-places';
import type { Database } from '../core/database';
import { createHoursConverter } from '../osm/hours/hours-converter';
import { getCurrentRevision } from './content-transaction';
import { exportPlaces } from './place-export';
import { importPlaces } from './place-import';
import { loadPlaceRecords, type PlaceRecord } from './place-records';

const PLACES: Partial<PlaceRecord>[] = [
  { name: '=1+1', phone: '+49 6221 123456', lon: -8.123456789012345, postcode: '01067' },
  { name: "'=1+1", keywords: ['fish, chips', 'tea'], isBusiness: true, wheelchair: 'limited' },
  {
    name: '<script>alert(1)</script>',
    description: '<b>A</b> &amp;  "B"\n\n\nC',
    descriptionCredit: 'CC0',
  },
  { name: '', categoryId: 'toilets', osmId: 'node/1' },
  { name: 'Market', categoryId: 'cafe', hoursText: 'Ask inside' },
  {
    name: 'Market',
    ...createHoursConverter({ countryCode: 'DE', region: null })('Mo-Sa 09:00-18:00; PH off'),
  },
  {
    openingHours: [{ weekday: 5, opens: '18:00', closes: '02:00', note: 'Bar; "late"' }],
    specialHours: [
      {
        startDate: '2027-08-01',
        endDate: '2027-08-14',
        opens: null,
        closes: null,
        note: 'Holiday',
      },
      {
        startDate: '2027-12-24',
        endDate: '2027-12-24',
        opens: '10:00',
        closes: '24:00',
        note: null,
      },
    ],
  },
];

let database: Database;

beforeEach(async () => {
  ({ database } = await setUpDatabase());
});

describe.each(EXPORT_FORMATS)('a %s export', (format) => {
  async function exportFile() {
    await storePlaces(database, ...PLACES);
    return { name: `places.${format}`, bytes: Buffer.from(await exportPlaces(database, format)) };
  }

  it('imports into its own database as unchanged', async () => {
    const { report } = await importPlaces(database, await exportFile());

    expect(report).toMatchObject({ counts: { unchanged: PLACES.length }, warnings: [] });
  });

  it('keeps the content version of its own database', async () => {
    await importPlaces(database, await exportFile());

    expect(await getCurrentRevision(database)).toMatchObject({ version: 1 });
  });

  it('recreates the places in an empty database', async () => {
    const target = await setUpDatabase();

    await importPlaces(target.database, await exportFile());

    const records = await loadPlaceRecords(target.database);
    expect(records.sort((a, b) => a.id.localeCompare(b.id))).toMatchObject(PLACES);
  });
});

describe('exportPlaces', () => {
  it.each(['=1+1', '+1+1', '-1+1', '@SUM(A1)', '=1+1\nmore'])(
    'escapes the CSV cell %j',
    async (description) => {
      await storePlaces(database, { description });

      expect(await exportPlaces(database, 'csv')).toContain(`,"'${description}",`);
    },
  );

  it('writes a negative coordinate as a number', async () => {
    await storePlaces(database, { lon: -3.7 });

    expect(await exportPlaces(database, 'csv')).toContain(',49.41,-3.7,');
  });
});

describe('a GeoJSON export', () => {
  it('has a point for each place that is not deleted', async () => {
    await storePlaces(database, {}, { deleted: true });

    expect(JSON.parse(await exportPlaces(database, 'geojson')).features).toMatchObject([
      {
        id: 'place-1',
        geometry: { coordinates: [8.71, 49.41] },
        properties: { name: 'Town Museum' },
      },
    ]);
  });
});
