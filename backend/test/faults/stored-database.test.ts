import { readFile } from 'node:fs/promises';
import { expect, it } from 'vitest';
import { signIn } from '../../src/services/operator-accounts';
import { CREDENTIALS } from '../console-client';
import { listStoredMessages } from '../feedback-helpers';
import { setUpEmptyDatabase } from '../scoped-fixtures';
import { startTestServer } from '../test-server';

async function startServerOnStoredDatabase() {
  const { url, database } = await setUpEmptyDatabase();
  await database.$client.query(
    await readFile(new URL('database-1.0.0.sql', import.meta.url), 'utf8'),
  );
  return { database, server: await startTestServer({ databaseUrl: url }) };
}

it('serves the content of a database of version 1.0.0', async () => {
  const { server } = await startServerOnStoredDatabase();

  expect(await server.getFeed()).toMatchObject({
    contentVersion: 3,
    town: { name: 'Testford' },
    places: [{ name: 'Town Museum', keywords: ['history'], imageIds: ['image-1'] }],
    openingHours: [{ weekday: 1, opens: '09:00', closes: '18:00' }],
    specialHours: [{ startDate: '2027-01-11', opens: null }],
  });
});

it('signs in an operator of a database of version 1.0.0', async () => {
  const { database } = await startServerOnStoredDatabase();

  expect(await signIn(database, CREDENTIALS, '127.0.0.1')).toHaveProperty('csrfToken');
});

it('keeps the feedback of a database of version 1.0.0', async () => {
  const { database } = await startServerOnStoredDatabase();

  expect(await listStoredMessages(database)).toMatchObject([
    { body: 'When does the castle open?', deliveryState: 'sent' },
  ]);
});
