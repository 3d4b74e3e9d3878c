import { CSRF_COOKIE_NAME, CSRF_HEADER_NAME, type Credentials } from '@lookabout/domain';
import type { InjectOptions, LightMyRequestResponse } from 'fastify';
import type { App } from '../src/api/router';
import type { Config } from '../src/core/config';
import { saveOperator } from '../src/services/operator-accounts';
import { setUpApp } from './scoped-fixtures';
import type { TestApp } from './test-app';

export const CREDENTIALS = { email: 'ada@town.example', password: 'correct horse battery' };

export function postCredentials(
  app: App,
  overrides: Partial<Credentials> = {},
  remoteAddress?: string,
) {
  const payload = { ...CREDENTIALS, ...overrides };
  return app.inject({ method: 'POST', url: '/admin/api/session', payload, remoteAddress });
}

/** Returns the headers that the console sends after `response` has set its cookies. */
export function getSessionHeaders({ cookies }: LightMyRequestResponse) {
  return {
    cookie: cookies.map(({ name, value }) => `${name}=${value}`).join('; '),
    [CSRF_HEADER_NAME]: cookies.find(({ name }) => name === CSRF_COOKIE_NAME)?.value,
  };
}

/** Creates the operator of `CREDENTIALS`, and returns the headers of a session. */
export async function signInNewOperator({ app, database }: Pick<TestApp, 'app' | 'database'>) {
  await saveOperator(database, CREDENTIALS);
  return getSessionHeaders(await postCredentials(app));
}

/** `setUpApp` with a signed-in operator. Paths are relative to /admin/api. */
export async function setUpConsoleApi(overrides: Partial<Config> = {}) {
  const testApp = await setUpApp(overrides);
  const headers = await signInNewOperator(testApp);

  const sendRequest = (method: InjectOptions['method'], path: string, payload?: object) =>
    testApp.app.inject({ method, url: `/admin/api${path}`, headers, payload });
  const getJson = async (path: string) => (await sendRequest('GET', path)).json();
  const uploadFile = (path: string, payload: string | Buffer) =>
    testApp.app.inject({
      method: 'POST',
      url: `/admin/api${path}`,
      headers: { ...headers, 'Content-Type': 'application/octet-stream' },
      payload,
    });
  const runSql = async (statement: string) =>
    (await testApp.database.$client.query(statement)).rows;
  return { ...testApp, headers, sendRequest, getJson, uploadFile, runSql };
}

export type ConsoleApi = Awaited<ReturnType<typeof setUpConsoleApi>>;
