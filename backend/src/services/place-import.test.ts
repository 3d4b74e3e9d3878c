import iconv from 'iconv-lite';
import { beforeEach, describe, expect, it } from 'vitest';
import { buildCsvFile, buildGeoJsonFile } from '../../test/import-files';
import { setUpDatabase } from '../../test/scoped-fixtures';
import { storePlaces } from '../../test/store-places';
import type { Database } from '../core/database';
import { getCurrentRevision, writeContent } from './content-transaction';
import { importPlaces, previewPlaceImport } from './place-import';
import { loadPlaceRecords } from './place-records';
import { saveTown } from './town-settings';

const CZECH_FILE = {
  name: 'places.csv',
  bytes: iconv.encode('name,lat,lon\nPetřín,50.08,14.39', 'windows-1250'),
};

let database: Database;

beforeEach(async () => {
  ({ database } = await setUpDatabase());
});

async function previewLines(...lines: string[]) {
  return (await previewPlaceImport(database, buildCsvFile(...lines))).report;
}

async function importLines(...lines: string[]) {
  await importPlaces(database, buildCsvFile(...lines));
  return loadPlaceRecords(database);
}

describe('previewPlaceImport', () => {
  it('stores nothing', async () => {
    await previewLines('name,lat,lon', 'Mill,49.41,8.71');

    expect(await getCurrentRevision(database)).toMatchObject({ version: 0 });
  });

  it('lists each column with distinct sample values', async () => {
    const { columns } = await previewLines('name,city', 'Mill,Ulm', 'Tower,Ulm');

    expect(columns).toEqual([
      { header: 'name', sampleValues: ['Mill', 'Tower'] },
      { header: 'city', sampleValues: ['Ulm'] },
    ]);
  });

  it('shows the old and the new value of a changed field', async () => {
    await storePlaces(database, { phone: '111111' });

    const { rows } = await previewLines('id,name,phone', 'place-1,Town Museum,222222');

    expect(rows).toMatchObject([
      { status: 'changed', changes: [{ field: 'phone', before: '111111', after: '222222' }] },
    ]);
  });

  it.each([
    ['id', ['id,name', 'place-1,City Museum']],
    ['OSM id', ['osm_id,name', 'way/7,City Museum']],
    ['OSM id in the id column', ['id,name', 'way/7,City Museum']],
    ['normalized name 22 m away', ['name,lat,lon', 'TOWN-MUSÉUM,49.4098,8.71']],
  ])('matches a place by %s', async (_criterion, lines) => {
    await storePlaces(database, { osmId: 'way/7' });

    expect((await previewLines(...lines)).rows).toMatchObject([{ placeId: 'place-1' }]);
  });

  it('treats the same name 33 m away as a new place', async () => {
    await storePlaces(database, {});

    expect((await previewLines('name,lat,lon', 'Town Museum,49.4103,8.71')).counts.new).toBe(1);
  });

  it('matches the nearest place with the name', async () => {
    await storePlaces(database, { lat: 49.4102 }, { lat: 49.4101 });

    expect((await previewLines('name,lat,lon', 'Town Museum,49.41,8.71')).rows).toMatchObject([
      { placeId: 'place-2' },
    ]);
  });

  it('rejects a second row with other details for the same place', async () => {
    const { errors } = await previewLines(
      'name,lat,lon,city',
      'Mill,49.41,8.71,Ulm',
      'Mill,49.41,8.71,Bonn',
    );

    expect(errors).toMatchObject([
      { row: 3, message: expect.stringContaining('same place as row 2') },
    ]);
  });

  it('rejects a row that an unquoted delimiter shifts', async () => {
    const { errors } = await previewLines('name,lat,lon', 'Mill,49,41,8,71');

    expect(errors).toMatchObject([{ row: 2, message: expect.stringContaining('more cells') }]);
  });

  it.each([
    [',49.41,8.71', 'name'],
    ['Mill,,', 'lat'],
    ['Mill,0,0', 'lat'],
  ])('rejects the new place %j at field %s', async (line, field) => {
    expect((await previewLines('Our list', '', 'name,lat,lon', line)).errors).toMatchObject([
      { row: 4, field },
    ]);
  });

  it.each([
    ['name', 'M\ufffdhle', 'damaged in the file itself (row 2)'],
    ['category', 'Spaceports', 'no category "Spaceports"'],
    ['phone', '', 'removes details that the guide has (row 2)'],
  ])('warns about the %s %j', async (header, cell, message) => {
    await storePlaces(database, { phone: '111111' });

    const { warnings } = await previewLines(`id,${header}`, `place-1,${cell}`);

    expect(warnings).toMatchObject([{ row: null, message: expect.stringContaining(message) }]);
  });

  it.each([
    ['osm_id', 'way/8', 'osmId'],
    ['id', 'place-9', 'id'],
  ])('names an unknown %s', async (header, id, field) => {
    const { errors } = await previewLines(`${header},description`, `${id},Built in 1820`);

    expect(errors).toEqual([{ row: 2, field, message: expect.stringContaining(`the ID "${id}"`) }]);
  });

  it('quotes text whose code page is unknown without a town', async () => {
    const { report } = await previewPlaceImport(database, CZECH_FILE);

    expect(report.warnings).toMatchObject([{ message: expect.stringContaining('"Petøín"') }]);
  });

  it('refuses an unknown default category', async () => {
    const preview = previewPlaceImport(database, buildCsvFile('name,city', 'Mill,Ulm'), {
      defaultCategoryId: 'mills',
    });

    await expect(preview).rejects.toThrow('There is no category "mills"');
  });
});

describe('importPlaces', () => {
  it('stores the values of a row', async () => {
    const records = await importLines(
      'Name;Kategorie;Koordinaten;Straße;Hausnr.;PLZ;Stichworte',
      'Café Blüte;Cafés;51,05 13,74;Mühlweg;3;01067;tea, cake',
    );

    expect(records).toMatchObject([
      {
        name: 'Café Blüte',
        categoryId: 'cafe',
        isBusiness: true,
        lat: 51.05,
        lon: 13.74,
        street: 'Mühlweg 3',
        postcode: '01067',
        keywords: ['tea', 'cake'],
      },
    ]);
  });

  it('applies the corrected mapping and the default category', async () => {
    const file = buildGeoJsonFile({
      geometry: { type: 'Point', coordinates: [8.71, 49.41] },
      properties: { what: 'Page One' },
    });

    await importPlaces(database, file, { mapping: { name: 'what' }, defaultCategoryId: 'books' });

    expect(await loadPlaceRecords(database)).toMatchObject([
      { name: 'Page One', categoryId: 'books' },
    ]);
  });

  it('stores the valid rows beside rejected ones', async () => {
    expect(await importLines('name,lat,lon', 'Tower,north,8.71', 'Mill,49.41,8.71')).toMatchObject([
      { name: 'Mill' },
    ]);
  });

  it('stores a repeated row once', async () => {
    expect(await importLines('name,lat,lon', 'Mill,49.41,8.71', 'Mill,49.41,8.71')).toHaveLength(1);
  });

  it('creates one content version for concurrent imports of a file', async () => {
    const lines = [
      'name,lat,lon,hours',
      'Mill,49.41,8.71,Mo-Fr 09:00-18:00',
      'Tower,49.42,8.71,Ask',
    ];

    await Promise.all([importLines(...lines), importLines(...lines)]);

    expect(await getCurrentRevision(database)).toMatchObject({ version: 1 });
  });

  it('keeps the fields that have no column', async () => {
    await storePlaces(database, { phone: '111111' });

    expect(await importLines('id,city', 'place-1,Ulm')).toMatchObject([
      { categoryId: 'museum', phone: '111111', city: 'Ulm' },
    ]);
  });

  it('protects only the changed fields against OSM imports', async () => {
    await storePlaces(database, {});

    expect(await importLines('id,name,city', 'place-1,Town Museum,Ulm')).toMatchObject([
      { editedFields: ['city'] },
    ]);
  });

  it("reads a file in the code page of the town's country", async () => {
    const town = { name: 'Praha', timeZone: 'Europe/Prague', countryCode: 'CZ' };
    await writeContent(database, (change) => saveTown(change, town));

    expect((await importPlaces(database, CZECH_FILE)).records).toMatchObject([{ name: 'Petřín' }]);
  });

  it('does not revive a deleted place', async () => {
    await storePlaces(database, { deleted: true });

    expect(await importLines('name,lat,lon', 'Town Museum,49.41,8.71')).toMatchObject([
      { deleted: true },
    ]);
  });
});

describe("the operator's own ids", () => {
  const HEADER = 'id,name,lat,lon';

  it.each(['M-1', 'POI 1/a'])('rename and move the place %s', async (id) => {
    await importLines(HEADER, `${id},Mill,49.41,8.71`);

    expect(await importLines(HEADER, `${id},Tower,49.42,8.72`)).toMatchObject([{ name: 'Tower' }]);
  });

  it.each([
    ['rename', [HEADER, '101,Old Mill,49.41,8.71'], { name: 'Old Mill' }],
    ['move', [HEADER, '101,Mill,49.42,8.71'], { lat: 49.42 }],
    ['complete', ['id,city', '101,Ulm'], { city: 'Ulm' }],
  ])('%s a numbered place', async (_action, lines, expectedFields) => {
    await importLines(HEADER, '101,Mill,49.41,8.71');

    expect(await importLines(...lines)).toMatchObject([{ id: '101', ...expectedFields }]);
  });

  it.each(['1,Tower,49.42,8.72', '1,Tower,,'])(
    "do not overwrite another file's place with %s",
    async (line) => {
      const [mill] = await importLines(HEADER, '1,Mill,49.41,8.71');

      expect(await importLines(HEADER, line)).toContainEqual(mill);
    },
  );

  it('get a warning when another place has the number', async () => {
    await importLines(HEADER, '1,Mill,49.41,8.71');

    const { warnings } = await previewLines(HEADER, '1,Tower,49.42,8.72');

    expect(warnings).toMatchObject([{ row: null, field: 'id' }]);
  });

  it('add the place of a taken number only once', async () => {
    await importLines(HEADER, '1,Mill,49.41,8.71');
    await importLines(HEADER, '1,Tower,49.42,8.72');

    expect(await importLines(HEADER, '1,Tower,49.42,8.72')).toHaveLength(2);
  });

  it('move no place when the rows are renumbered', async () => {
    await importLines(HEADER, '1,Kiosk,49.41,8.71');

    const { rows } = await previewLines(HEADER, '1,Kiosk,49.42,8.72', '2,Kiosk,49.41,8.71');

    expect(rows).toMatchObject([{ status: 'new' }, { status: 'unchanged' }]);
  });
});
