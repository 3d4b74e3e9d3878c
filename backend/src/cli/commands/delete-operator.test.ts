import { expect, it } from 'vitest';
import { CREDENTIALS, postCredentials, setUpConsoleApi } from '../../../test/console-client';
import { runCli } from '../../../test/run-cli';
import { setUpDatabase } from '../../../test/scoped-fixtures';

const CLI_ARGUMENTS = ['delete-operator', CREDENTIALS.email];

it('ends the sessions of the operator', async () => {
  const { config, sendRequest } = await setUpConsoleApi();

  await runCli(config.databaseUrl, CLI_ARGUMENTS);

  expect((await sendRequest('GET', '/session')).statusCode).toBe(401);
});

it('invalidates the password', async () => {
  const { app, config } = await setUpConsoleApi();

  await runCli(config.databaseUrl, CLI_ARGUMENTS);

  expect((await postCredentials(app)).statusCode).toBe(401);
});

it('fails for an unknown address', async () => {
  const { url } = await setUpDatabase();

  expect(await runCli(url, CLI_ARGUMENTS)).toMatchObject({
    exitCode: 1,
    stderr: 'No operator has the address ada@town.example.\n',
  });
});
