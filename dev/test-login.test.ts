import { saveOperator } from '@lookabout/backend/src/services/operator-accounts';
import { CREDENTIALS } from '@lookabout/backend/test/console-client';
import { setUpDatabase } from '@lookabout/backend/test/scoped-fixtures';
import { expect, it } from 'vitest';
import { describeLogin, ensureTestLogin, TEST_LOGIN } from './test-login';

it('adds the test login to a database without operators', async () => {
  const { database } = await setUpDatabase();

  await ensureTestLogin(database);

  expect(await describeLogin(database)).toContain(TEST_LOGIN.password);
});

it('names the existing operator instead of the test login', async () => {
  const { database } = await setUpDatabase();
  await saveOperator(database, CREDENTIALS);

  await ensureTestLogin(database);

  expect(await describeLogin(database)).toBe(
    'ada@town.example (create-operator resets a password)',
  );
});
