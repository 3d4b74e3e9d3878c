import { expect, it } from 'vitest';
import { setUpEmptyDatabase } from '../../test/scoped-fixtures';
import { spawnEntryPoint } from '../../test/spawn-entry-point';
import { listCategories } from '../services/category-records';

it('migrates a new database with DATABASE_URL alone', async () => {
  const { url, database } = await setUpEmptyDatabase();

  const { exitCode } = await spawnEntryPoint(['cli/index.ts', 'migrate'], { DATABASE_URL: url })
    .completion;

  expect(exitCode).toBe(0);
  expect(await listCategories(database)).toEqual([]);
});

it('prints an expected failure as one line and exits with 1', async () => {
  const { completion } = spawnEntryPoint(['cli/index.ts', 'migrate'], {});

  expect(await completion).toEqual({
    exitCode: 1,
    stdout: '',
    stderr: 'DATABASE_URL is not set.\n',
  });
});
