import { expect, it } from 'vitest';
import { CREDENTIALS } from '../../../test/console-client';
import { runCli } from '../../../test/run-cli';
import { setUpDatabase } from '../../../test/scoped-fixtures';
import { saveOperator } from '../../services/operator-accounts';

it('prints one address a line, in alphabetical order', async () => {
  const { url, database } = await setUpDatabase();
  await saveOperator(database, { ...CREDENTIALS, email: 'zoe@town.example' });
  await saveOperator(database, { ...CREDENTIALS, email: 'ada@town.example' });

  const { stdout } = await runCli(url, ['list-operators']);

  expect(stdout).toBe('ada@town.example\nzoe@town.example\n');
});
