import { beforeEach, expect, it, vi } from 'vitest';
import { buildPng } from '../../test/photo-builder';
import { setUpDatabase } from '../../test/scoped-fixtures';
import { storePlaces } from '../../test/store-places';
import { writeTemporaryFiles } from '../../test/temporary-files';
import type { Database } from '../core/database';
import { getCurrentRevision } from './content-transaction';
import { importImages } from './image-import';
import { listPlaceImages } from './place-images';

let database: Database;

beforeEach(async () => {
  ({ database } = await setUpDatabase());
  await storePlaces(database, { id: 'mill', osmId: 'way/7' });
});

async function importCsv(...lines: string[]) {
  const csvPath = await writeTemporaryFiles({
    'photos.csv': lines.join('\n'),
    'red.png': await buildPng('red'),
    'blue.png': await buildPng('blue'),
  });
  return importImages(database, csvPath, vi.fn());
}

it('attaches photos in the order of the rows', async () => {
  await importCsv('file,osm_id,caption', 'red.png,way/7,Wheel', 'blue.png,way/7,Pond');

  expect(await listPlaceImages(database, 'mill')).toMatchObject([
    { caption: 'Wheel' },
    { caption: 'Pond' },
  ]);
});

it('accepts the URL of an OSM object', async () => {
  const result = await importCsv('file,osm_id', 'red.png,https://www.openstreetmap.org/way/7');

  expect(result).toMatchObject({ addedCount: 1 });
});

it('joins credit and licence', async () => {
  await importCsv('file,osm_id,credit,licence', 'red.png,way/7,Ada,CC BY 4.0');

  expect(await listPlaceImages(database, 'mill')).toMatchObject([{ credit: 'Ada, CC BY 4.0' }]);
});

it('stores a caption as one line without control characters', async () => {
  await importCsv('file,osm_id,caption', 'red.png,way/7,"Mill\nwheel\0"');

  expect(await listPlaceImages(database, 'mill')).toMatchObject([{ caption: 'Mill wheel' }]);
});

it('accepts typed headers and Windows paths', async () => {
  expect(await importCsv('Place ID;File', 'mill;.\\red.png')).toMatchObject({ addedCount: 1 });
});

it('keeps the version on a second run', async () => {
  await importCsv('file,osm_id', 'red.png,way/7');
  const revision = await getCurrentRevision(database);

  expect(await importCsv('file,osm_id', 'red.png,way/7')).toMatchObject({
    addedCount: 0,
    existingCount: 1,
  });
  expect(await getCurrentRevision(database)).toEqual(revision);
});

it('updates the caption of a photo that the place has', async () => {
  await importCsv('file,osm_id,caption', 'red.png,way/7,Whele');

  await importCsv('file,osm_id,caption', 'red.png,way/7,Wheel');

  expect(await listPlaceImages(database, 'mill')).toMatchObject([{ caption: 'Wheel' }]);
});

it('reports rows without a place and imports the others', async () => {
  expect(
    await importCsv('file,osm_id', 'red.png,', 'red.png,way/8', 'blue.png,way/7'),
  ).toMatchObject({
    addedCount: 1,
    skippedRows: [{ rowNumber: 2 }, { rowNumber: 3, message: expect.stringContaining('"way/8"') }],
  });
});

it.each(['missing.png', 'photos.csv'])(
  'reports the unusable file %s and imports the others',
  async (file) => {
    expect(await importCsv('file,osm_id', `${file},way/7`, 'blue.png,way/7')).toMatchObject({
      addedCount: 1,
      failedRows: [{ rowNumber: 2, message: expect.stringContaining(`"${file}"`) }],
    });
  },
);

it('rejects a file without a place column', async () => {
  await expect(importCsv('file,caption', 'red.png,Wheel')).rejects.toThrow(
    '"osm_id" or "place_id"',
  );
});
