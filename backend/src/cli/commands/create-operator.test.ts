import { expect, it } from 'vitest';
import { CREDENTIALS, postCredentials, setUpConsoleApi } from '../../../test/console-client';
import { runCli } from '../../../test/run-cli';
import { setUpApp, setUpDatabase } from '../../../test/scoped-fixtures';

const CLI_ARGUMENTS = ['create-operator', CREDENTIALS.email];

it('creates an operator with the password on stdin', async () => {
  const { app, config } = await setUpApp();

  await runCli(config.databaseUrl, CLI_ARGUMENTS, `${CREDENTIALS.password}\r\n`);

  expect((await postCredentials(app)).statusCode).toBe(200);
});

it('ends the sessions of an operator whose password it replaces', async () => {
  const { config, sendRequest } = await setUpConsoleApi();

  await runCli(config.databaseUrl, CLI_ARGUMENTS, 'another long password');

  expect((await sendRequest('GET', '/session')).statusCode).toBe(401);
});

it('refuses a short password', async () => {
  const { url } = await setUpDatabase();

  expect(await runCli(url, CLI_ARGUMENTS, 'short')).toMatchObject({
    exitCode: 1,
    stderr: 'The password is invalid. Use at least 12 characters.\n',
  });
});
