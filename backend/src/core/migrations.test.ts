import { expect, it } from 'vitest';
import { countRelayJobs } from '../../test/feedback-helpers';
import { setUpEmptyDatabase } from '../../test/scoped-fixtures';
import { migrateDatabase } from './migrations';

it('lets several instances migrate a new database at once', async () => {
  const { database } = await setUpEmptyDatabase();

  await Promise.all([
    migrateDatabase(database),
    migrateDatabase(database),
    migrateDatabase(database),
  ]);

  expect(await countRelayJobs(database)).toBe(0);
});
