import { expect, it } from 'vitest';
import { setUpDatabase } from '../../test/scoped-fixtures';
import { storeImage } from '../../test/store-content';
import { storePlaces } from '../../test/store-places';
import type { Database } from '../core/database';
import { NotFoundError } from '../core/errors';
import { storedFiles } from '../models/stored-file';
import { writeContent } from './content-transaction';
import { deleteUnreferencedFiles, getStoredFile, storeFile } from './stored-files';

const CONTENT = Buffer.from([0xff, 0xd8, 0x00, 0x5c]);

function storePhoto(database: Database) {
  return writeContent(database, (change) => storeFile(change, CONTENT, 'jpg'));
}

it('returns the stored bytes', async () => {
  const { database } = await setUpDatabase();

  const name = await storePhoto(database);

  expect((await getStoredFile(database, name)).content).toEqual(CONTENT);
});

it('stores equal content once', async () => {
  const { database } = await setUpDatabase();

  await storePhoto(database);
  await storePhoto(database);

  expect(await database.$count(storedFiles)).toBe(1);
});

it('deletes a file that nothing references', async () => {
  const { database } = await setUpDatabase();
  const name = await storePhoto(database);

  await writeContent(database, deleteUnreferencedFiles);

  await expect(getStoredFile(database, name)).rejects.toThrow(NotFoundError);
});

it('keeps the photo and thumbnail of a deleted place', async () => {
  const { database } = await setUpDatabase();
  await storePlaces(database, { deleted: true });
  await storeImage(database);

  await writeContent(database, deleteUnreferencedFiles);

  expect(await database.$count(storedFiles)).toBe(2);
});
