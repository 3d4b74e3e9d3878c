import { expect, it, onTestFinished } from 'vitest';
import { setUpEmptyDatabase } from '../../test/scoped-fixtures';
import { startTcpProxy } from '../../test/tcp-proxy';
import { connectDatabase } from './database';

it('releases a connection that breaks at the start of a transaction', async () => {
  const proxy = await startTcpProxy((await setUpEmptyDatabase()).url);
  const database = connectDatabase(proxy.url);
  onTestFinished(() => database.$client.end());
  database.$client.once('acquire', proxy.startOutage);

  await expect(database.transaction(async () => undefined)).rejects.toThrow('begin');

  expect(database.$client.totalCount).toBe(0);
});
