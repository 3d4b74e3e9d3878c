import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { Agent, get, type IncomingMessage } from 'node:http';
import { fileURLToPath } from 'node:url';
import { expect, it, onTestFinished } from 'vitest';
import { setUpDatabase } from '../test/scoped-fixtures';
import { lockTable } from '../test/table-lock';
import { startTcpProxy } from '../test/tcp-proxy';
import { TEST_ENVIRONMENT } from '../test/test-app';
import { waitUntil } from '../test/wait-until';

const SERVER_PATH = fileURLToPath(new URL('server.ts', import.meta.url));

function spawnServer(overrides: Record<string, string>) {
  const env = { ...TEST_ENVIRONMENT, LOG_LEVEL: 'info', ...overrides };
  const child = spawn(process.execPath, ['--import', 'tsx', SERVER_PATH], { env });
  onTestFinished(() => void child.kill('SIGKILL'));

  const output = { stdout: '', stderr: '' };
  child.stdout.on('data', (chunk) => (output.stdout += chunk));
  child.stderr.on('data', (chunk) => (output.stderr += chunk));
  const completion = once(child, 'close').then(([exitCode]) => ({ exitCode, ...output }));
  const waitForUrl = () => waitUntil(() => output.stdout.match(/http:\/\/127\.0\.0\.1:\d+/)?.[0]);
  return { child, completion, waitForUrl };
}

function getWithKeepAlive(url: string) {
  return new Promise<IncomingMessage>((resolve) =>
    get(url, { agent: new Agent({ keepAlive: true }) }, resolve),
  );
}

function isUnavailable(serverUrl: string) {
  return fetch(`${serverUrl}/health`).then(
    (response) => !response.ok,
    () => true,
  );
}

it('renders a page without a build step', async () => {
  const { url } = await setUpDatabase();

  const response = await fetch(await spawnServer({ DATABASE_URL: url }).waitForUrl());

  expect(await response.text()).toContain('This guide is being prepared');
});

it('finishes an open request after SIGTERM, then exits', async () => {
  const { url, database } = await setUpDatabase();
  const { child, completion, waitForUrl } = spawnServer({ DATABASE_URL: url });
  const serverUrl = await waitForUrl();
  const lock = await lockTable(database, 'categories');
  const response = getWithKeepAlive(`${serverUrl}/content`);
  await lock.waitForBlockedQuery();

  child.kill('SIGTERM');
  await waitUntil(() => isUnavailable(serverUrl));
  await lock.release();

  expect((await response).statusCode).toBe(200);
  expect((await completion).exitCode).toBe(0);
});

it('exits with one line that names a missing variable', async () => {
  const { completion } = spawnServer({ SMTP_URL: '' });

  expect(await completion).toMatchObject({ exitCode: 1, stderr: 'SMTP_URL is not set.\n' });
});

it('exits with one line when the database is unreachable', async () => {
  const proxy = await startTcpProxy(TEST_ENVIRONMENT.DATABASE_URL);
  proxy.startOutage();

  const { completion } = spawnServer({ DATABASE_URL: proxy.url });

  expect(await completion).toMatchObject({
    exitCode: 1,
    stderr: expect.stringMatching(/^PostgreSQL at DATABASE_URL is unavailable: .+\n$/),
  });
});
