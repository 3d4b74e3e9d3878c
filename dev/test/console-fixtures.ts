import type { Database } from '@lookabout/backend/src/core/database';
import { expect, onTestFinished } from 'vitest';
import { signIn } from '../browser/console-actions';
import { setUpBackend, setUpBrowser } from './browser-fixtures';

const ACTION_TIMEOUT_MS = 60_000;

/**
 * Signs in at `path` of the console, on a backend of its own. An uncaught page error, or a request
 * to another origin, fails the test.
 */
export async function openConsole(
  path: string,
  seedDatabase = (_database: Database): Promise<unknown> => Promise.resolve(),
) {
  const backend = await setUpBackend(seedDatabase);
  const page = await (
    await setUpBrowser()
  ).newPage({ baseURL: backend.url, reducedMotion: 'reduce' });
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);

  const requestedOrigins = new Set<string>();
  page.on('request', (request) => requestedOrigins.add(new URL(request.url()).origin));
  onTestFinished(async () => {
    expect(await page.pageErrors()).toEqual([]);
    expect([...requestedOrigins]).toEqual([backend.url]);
  });

  await page.goto(`/admin${path}`);
  await signIn(page);
  const fetchJson = async (publicPath: string) => (await fetch(backend.url + publicPath)).json();
  return { page, backend, fetchJson };
}
