import { expect, it } from 'vitest';
import { runCli } from '../../test/run-cli';
import { setUpEmptyDatabase } from '../../test/scoped-fixtures';
import { listCategories } from '../services/category-records';

it('migrates a new database', async () => {
  const { url, database } = await setUpEmptyDatabase();

  const { exitCode } = await runCli(url, ['migrate']);

  expect(exitCode).toBe(0);
  expect(await listCategories(database)).toEqual([]);
});

it('prints an expected failure as one line and exits with 1', async () => {
  expect(await runCli('', ['migrate'])).toEqual({
    exitCode: 1,
    stdout: '',
    stderr: 'DATABASE_URL is not set.\n',
  });
});
