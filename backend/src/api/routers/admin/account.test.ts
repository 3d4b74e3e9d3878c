import { beforeEach, describe, expect, it, onTestFinished } from 'vitest';
import {
  CREDENTIALS,
  getSessionHeaders,
  postCredentials,
  setUpConsoleApi,
  type ConsoleApi,
} from '../../../../test/console-client';
import { buildApp } from '../../../app';

const NEW_PASSWORD = 'another long password';

let api: ConsoleApi;

beforeEach(async () => {
  api = await setUpConsoleApi({ publicBaseUrl: 'https://guide.example' });
});

async function getSessionStatus(headers = api.headers) {
  return (await api.app.inject({ url: '/admin/api/session', headers })).statusCode;
}

function postWrongPasswords(count: number, clientAddress: string) {
  return Promise.all(
    Array.from({ length: count }, () =>
      postCredentials(api.app, { password: 'wrong' }, clientAddress),
    ),
  );
}

function putPassword(currentPassword = CREDENTIALS.password) {
  return api.sendRequest('PUT', '/password', {
    currentPassword,
    newPassword: NEW_PASSWORD,
    repeatedPassword: NEW_PASSWORD,
  });
}

describe('sign-in', () => {
  it('sets an HttpOnly, SameSite and Secure session cookie', async () => {
    const { cookies } = await postCredentials(api.app);

    expect(cookies[0]).toMatchObject({
      name: 'lookabout_session',
      httpOnly: true,
      sameSite: 'Strict',
      secure: true,
      path: '/admin',
    });
  });

  it('ignores the case of the e-mail address', async () => {
    const response = await postCredentials(api.app, { email: ' ADA@Town.example' });

    expect(response.json()).toEqual({ email: CREDENTIALS.email });
  });

  it('answers an unknown address as it does a wrong password', async () => {
    const unknownAddress = await postCredentials(api.app, { email: 'bob@town.example' });
    const wrongPassword = await postCredentials(api.app, { password: 'wrong' });

    expect(unknownAddress.json()).toEqual(wrongPassword.json());
  });

  it('stores the password as an Argon2id hash', async () => {
    const [{ password_hash: passwordHash }] = await api.runSql('select * from operators');

    expect(passwordHash).toMatch(/^\$argon2id\$/);
  });
});

describe('a session', () => {
  it('is stored without its token', async () => {
    const [{ token_hash: tokenHash }] = await api.runSql(
      'select token_hash from operator_sessions',
    );

    expect(api.headers.cookie).not.toContain(tokenHash);
  });

  it('ends on the server at sign-out', async () => {
    await api.sendRequest('DELETE', '/session');

    expect(await getSessionStatus()).toBe(401);
  });

  it('expires', async () => {
    await api.runSql("update operator_sessions set expires_at = 'epoch'");

    expect(await getSessionStatus()).toBe(401);
  });
});

describe('throttling', () => {
  it('checks at most 10 of the parallel attempts of one client', async () => {
    const responses = await postWrongPasswords(15, '192.0.2.1');

    expect(responses.filter(({ statusCode }) => statusCode === 401)).toHaveLength(10);
  });

  it('refuses the right password on another instance too', async () => {
    const otherApp = buildApp({ database: api.database, config: api.config });
    onTestFinished(() => otherApp.close());
    await postWrongPasswords(10, '192.0.2.1');

    const response = await postCredentials(otherApp, {}, '192.0.2.1');

    expect(response.json().message).toBe('Too many wrong passwords. Try again in 15 minutes.');
  });

  it('does not let one client lock the operator out', async () => {
    await postWrongPasswords(40, '192.0.2.1');

    expect((await postCredentials(api.app, {}, '192.0.2.2')).statusCode).toBe(200);
  });

  it('limits the attempts of several clients on one account', async () => {
    for (const host of [1, 2, 3]) await postWrongPasswords(10, `192.0.2.${host}`);

    expect((await postCredentials(api.app, {}, '192.0.2.4')).statusCode).toBe(429);
  });

  it('does not count successful sign-ins', async () => {
    await postWrongPasswords(9, '192.0.2.1');
    await postCredentials(api.app, {}, '192.0.2.1');

    expect((await postCredentials(api.app, {}, '192.0.2.1')).statusCode).toBe(200);
  });

  it('ends with its time window', async () => {
    await postWrongPasswords(10, '192.0.2.1');
    await api.runSql("update password_attempts set expires_at = 'epoch'");

    expect((await postCredentials(api.app, {}, '192.0.2.1')).statusCode).toBe(200);
  });
});

describe('a change of password', () => {
  it.each([
    [NEW_PASSWORD, 200],
    [CREDENTIALS.password, 401],
  ])('makes a sign-in with "%s" answer %i', async (password, expectedStatus) => {
    await putPassword();

    expect((await postCredentials(api.app, { password })).statusCode).toBe(expectedStatus);
  });

  it('ends the earlier sessions', async () => {
    await putPassword();

    expect(await getSessionStatus()).toBe(401);
  });

  it('keeps its own browser signed in', async () => {
    expect(await getSessionStatus(getSessionHeaders(await putPassword()))).toBe(200);
  });

  it('requires the current password', async () => {
    expect((await putPassword('wrong')).json().field).toBe('currentPassword');
  });
});
