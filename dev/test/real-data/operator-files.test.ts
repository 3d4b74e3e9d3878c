import { readFileSync } from 'node:fs';
import { EXPORT_FORMATS } from '@lookabout/domain';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import type { Database } from '../../../backend/src/core/database';
import { importOsmExtract } from '../../../backend/src/services/osm-import';
import { exportPlaces } from '../../../backend/src/services/place-export';
import { importPlaces, previewPlaceImport } from '../../../backend/src/services/place-import';
import { setUpDatabase } from '../../../backend/test/scoped-fixtures';
import { createTestDatabase } from '../../../backend/test/test-database';
import { getSampleDataPath, HAS_SAMPLE_DATA } from '../../sample-data';

const OPERATOR_FILES = [
  {
    fileName: 'at-vienna-top-locations.csv',
    placeCount: 135,
    place: {
      name: 'Aida',
      categoryId: 'cafe',
      lat: 48.2080194,
      lon: 16.3720473,
      postcode: '1010',
      website: 'http://www.aida.at',
    },
  },
  {
    fileName: 'ca-toronto-attractions.geojson',
    placeCount: 173,
    place: {
      name: 'Aga Khan Museum',
      categoryId: 'museum',
      lat: expect.closeTo(43.7273, 3),
      lon: expect.closeTo(-79.3318, 3),
      street: '77 Wynford Dr',
      description: expect.stringMatching(/^Dedicated/),
    },
  },
  {
    fileName: 'de-muenster-refill-stations.csv',
    placeCount: 56,
    place: {
      name: 'fairTEILBAR Münster',
      lat: expect.closeTo(51.9503, 3),
      lon: expect.closeTo(7.6246, 3),
      street: 'Hammer Straße 60',
      description: expect.stringMatching(/^Öffnungszeiten\n/),
    },
  },
  {
    fileName: 'es-madrid-museums.csv',
    placeCount: 69,
    place: {
      name: 'Casa Museo Lope de Vega',
      lat: expect.closeTo(40.4144, 3),
      lon: expect.closeTo(-3.6975, 3),
      street: 'CALLE CERVANTES 11',
      description: expect.stringContaining('güertecillo'),
      hoursText: expect.stringMatching(/^De martes/),
    },
  },
  {
    fileName: 'jp-takamatsu-tourist-facilities.xlsx',
    placeCount: 52,
    place: {
      name: '高松市鬼ヶ島おにの館',
      lat: 34.38945694,
      lon: 134.05230528,
      phone: '087-873-0728',
      hoursText: expect.stringContaining('08:00-17:20'),
    },
  },
];

let database: Database;
let drop: () => Promise<void>;

function readSampleFile(path: string) {
  return { name: path, bytes: readFileSync(getSampleDataPath(path)) };
}

describe.skipIf(!HAS_SAMPLE_DATA)('municipal place lists', () => {
  beforeEach(async () => {
    ({ database } = await setUpDatabase());
  });

  describe.each(OPERATOR_FILES)('$fileName', ({ fileName, placeCount, place }) => {
    const importFile = () => importPlaces(database, readSampleFile(`operator-files/${fileName}`));

    it('imports every place without options', async () => {
      expect((await importFile()).report.counts).toMatchObject({ new: placeCount, rejected: 0 });
    });

    it('has the right text and coordinates', async () => {
      const { records } = await importFile();

      expect(records.find(({ name }) => name === place.name)).toMatchObject(place);
    });

    it('changes nothing the second time', async () => {
      await importFile();

      expect((await importFile()).report.counts).toMatchObject({ new: 0, changed: 0, rejected: 0 });
    });
  });

  it("reports Vienna's damaged umlauts", async () => {
    const { report } = await previewPlaceImport(
      database,
      readSampleFile('operator-files/at-vienna-top-locations.csv'),
    );

    expect(report.warnings[0].message).toContain('damaged in the file itself');
  });
});

describe.skipIf(!HAS_SAMPLE_DATA)('Heidelberg', () => {
  beforeAll(async () => {
    ({ database, drop } = await createTestDatabase());
    const options = {
      filePath: getSampleDataPath('towns/heidelberg.osm.pbf'),
      name: 'Heidelberg',
      timeZone: 'Europe/Berlin',
      countryCode: 'DE',
      region: 'BW',
      skipTiles: true,
    };
    await importOsmExtract(database, options, () => undefined);
  });
  afterAll(() => drop());

  it('gets descriptions with their credit by OSM id', async () => {
    const { records } = await importPlaces(
      database,
      readSampleFile('descriptions/heidelberg-places-en.csv'),
    );

    expect(records.map((record) => record.descriptionCredit)).toEqual(
      Array(15).fill('https://en.wikipedia.org/wiki/Heidelberg, CC BY-SA 3.0'),
    );
  });

  it.each(EXPORT_FORMATS)('is recreated from its %s export', async (format) => {
    const target = await setUpDatabase();
    const text = await exportPlaces(database, format);

    await importPlaces(target.database, { name: `places.${format}`, bytes: Buffer.from(text) });

    expect(await exportPlaces(target.database, format)).toBe(text);
  });
});
