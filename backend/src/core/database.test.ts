import { sql } from 'drizzle-orm';
import { describe, expect, it, onTestFinished } from 'vitest';
import { setUpEmptyDatabase } from '../../test/scoped-fixtures';
import { startTcpProxy } from '../../test/tcp-proxy';
import { connectDatabase } from './database';
import { isDatabaseOutage } from './database-errors';

it('releases a connection that breaks at the start of a transaction', async () => {
  const proxy = await startTcpProxy((await setUpEmptyDatabase()).url);
  const database = connectDatabase(proxy.url);
  onTestFinished(() => database.$client.end());
  database.$client.once('acquire', proxy.startOutage);

  await expect(database.transaction(async () => undefined)).rejects.toThrow('begin');

  expect(database.$client.totalCount).toBe(0);
});

describe('a query without an answer', () => {
  const STALLED_QUERY = sql`select pg_sleep(60)`;

  async function setUpDatabaseWithShortTimeout() {
    const url = new URL((await setUpEmptyDatabase()).url);
    url.searchParams.set('query_timeout', '200');
    const database = connectDatabase(url.href);
    onTestFinished(() => database.$client.end());
    return database;
  }

  it('fails as an outage', async () => {
    const database = await setUpDatabaseWithShortTimeout();

    await expect(database.execute(STALLED_QUERY)).rejects.toSatisfy(isDatabaseOutage);
  });

  it('closes the connection of its transaction', async () => {
    const database = await setUpDatabaseWithShortTimeout();

    await Promise.allSettled([
      database.transaction((transaction) => transaction.execute(STALLED_QUERY)),
    ]);

    expect(database.$client.totalCount).toBe(0);
  });
});
