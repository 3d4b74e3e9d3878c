import { expect, it, onTestFinished, vi } from 'vitest';
import { listStoredMessages, waitUntilRelayed } from '../feedback-helpers';
import { setUpDatabase } from '../scoped-fixtures';
import { storePlaces } from '../store-places';
import { lockTable } from '../table-lock';
import { startTcpProxy } from '../tcp-proxy';
import { runMaintenanceQuery } from '../test-database';
import { startTestServer } from '../test-server';
import { startSmtpServer } from '../test-smtp-server';
import { waitUntil } from '../wait-until';

async function setUpProxiedServer() {
  const { url, database } = await setUpDatabase();
  const proxy = await startTcpProxy(url);
  const onMail = vi.fn();
  const smtpServer = await startSmtpServer(onMail);
  const server = await startTestServer({ databaseUrl: proxy.url, smtpUrl: smtpServer.url });
  onTestFinished(proxy.endOutage);
  return { database, proxy, server, onMail };
}

it.each(['/health', '/content', '/files/photo.jpg'])('answers GET %s with 503', async (path) => {
  const { proxy, server } = await setUpProxiedServer();

  proxy.startOutage();

  expect(await server.getStatus(path)).toBe(503);
});

it('shows a visitor of the web guide an outage page', async () => {
  const { proxy, server } = await setUpProxiedServer();
  proxy.startOutage();

  const response = await fetch(server.url);

  expect(response.status).toBe(503);
  expect(await response.text()).toContain('<h1>The guide is unavailable right now</h1>');
});

it('asks the sender of feedback to retry', async () => {
  const { proxy, server } = await setUpProxiedServer();
  proxy.startOutage();

  const response = await server.postFeedback();

  expect(response.status).toBe(503);
  expect(response.headers.get('Retry-After')).toBe('10');
});

it('answers 503 when the connection breaks inside a transaction', async () => {
  const { database, proxy, server } = await setUpProxiedServer();
  const lock = await lockTable(database, 'categories');
  const status = server.getStatus('/content');
  await lock.waitForBlockedQuery();

  proxy.startOutage();
  await lock.release();

  expect(await status).toBe(503);
});

it('answers 503 while the database is closed to connections', async () => {
  const { proxy, server } = await setUpProxiedServer();
  const databaseName = new URL(proxy.url).pathname.slice(1);
  await runMaintenanceQuery(`alter database ${databaseName} allow_connections false`);
  // The outage closes the pooled connections.
  proxy.startOutage();
  await server.getStatus('/health');

  proxy.endOutage();

  expect(await server.getStatus('/content')).toBe(503);
});

it('serves current content after the outage', async () => {
  const { database, proxy, server } = await setUpProxiedServer();
  proxy.startOutage();
  await server.getStatus('/content');
  await storePlaces(database, { name: 'Castle' });

  proxy.endOutage();

  expect((await server.getFeed()).places).toMatchObject([{ name: 'Castle' }]);
});

it('continues to run jobs after the outage', async () => {
  const { database, proxy, server, onMail } = await setUpProxiedServer();
  await server.postFeedback();
  await waitUntilRelayed(database);
  proxy.startOutage();
  await server.getStatus('/health');
  proxy.endOutage();

  await server.postFeedback();
  await waitUntilRelayed(database);

  expect(onMail).toHaveBeenCalledTimes(2);
});

it('completes a job that the outage interrupted', async () => {
  const { database, proxy, server, onMail } = await setUpProxiedServer();
  onMail.mockImplementationOnce(proxy.startOutage);
  await server.postFeedback();
  await waitUntil(() => server.logLines.some((line) => line.includes('Job failed')));

  proxy.endOutage();
  await waitUntilRelayed(database);

  expect(await listStoredMessages(database)).toMatchObject([{ deliveryState: 'sent' }]);
});
