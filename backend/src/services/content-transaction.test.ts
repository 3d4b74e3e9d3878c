import { expect, it } from 'vitest';
import { setUpDatabase } from '../../test/scoped-fixtures';
import { ensureBuiltInCategories, listCategories } from './category-records';
import { getCurrentRevision, writeContent } from './content-transaction';

it('keeps the version when a write changes nothing', async () => {
  const { database } = await setUpDatabase();

  await writeContent(database, async () => undefined);

  expect(await getCurrentRevision(database)).toEqual({ version: 0, revisionId: null });
});

it('raises the version once for all changes of a transaction', async () => {
  const { database } = await setUpDatabase();

  await writeContent(database, async ({ raiseVersion }) => [raiseVersion(), raiseVersion()]);

  expect((await getCurrentRevision(database)).version).toBe(1);
});

it('gives concurrent writers consecutive versions', async () => {
  const { database } = await setUpDatabase();
  const commitVersion = () => writeContent(database, async ({ raiseVersion }) => raiseVersion());

  const versions = await Promise.all([commitVersion(), commitVersion(), commitVersion()]);

  expect(versions.sort()).toEqual([1, 2, 3]);
});

it('rolls back the content and the version of a failed write', async () => {
  const { database } = await setUpDatabase();

  const completion = writeContent(database, async (change) => {
    await ensureBuiltInCategories(change, []);
    throw new Error('Write failed');
  });

  await expect(completion).rejects.toThrow('Write failed');
  expect(await listCategories(database)).toEqual([]);
  expect((await getCurrentRevision(database)).version).toBe(0);
});
