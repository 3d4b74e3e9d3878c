import { expect, it } from 'vitest';
import { setUpDatabase } from '../../test/scoped-fixtures';
import type { Database } from '../core/database';
import { storedFiles } from '../models/stored-file';
import { getCurrentRevision, writeContent } from './content-transaction';
import { listArchives, replaceArchives } from './package-archives';

function storeArchives(database: Database, kind: 'tiles' | 'graph', texts: string[]) {
  const archives = texts.map((text) => ({ theme: null, content: Buffer.from(text) }));
  return writeContent(database, (change) => replaceArchives(change, kind, archives));
}

it.each([
  ['keeps the version for unchanged archives', 'east', 1],
  ['raises the version for a changed archive', 'new east', 2],
])('%s', async (_case, secondText, expectedVersion) => {
  const { database } = await setUpDatabase();
  await storeArchives(database, 'tiles', ['west', 'east']);

  await storeArchives(database, 'tiles', ['west', secondText]);

  expect((await getCurrentRevision(database)).version).toBe(expectedVersion);
});

it('deletes the file of a replaced archive', async () => {
  const { database } = await setUpDatabase();
  await storeArchives(database, 'graph', ['old']);

  await storeArchives(database, 'graph', ['new']);

  expect(await database.select().from(storedFiles)).toMatchObject([
    { content: Buffer.from('new') },
  ]);
});

it('leaves the archives of the other kind', async () => {
  const { database } = await setUpDatabase();
  await storeArchives(database, 'graph', ['graph']);

  await storeArchives(database, 'tiles', ['west']);

  expect(await listArchives(database, 'graph')).toHaveLength(1);
});
