import { expect, it } from 'vitest';
import { setUpDatabase } from '../scoped-fixtures';
import { startTestServer } from '../test-server';
import { startSmtpServer } from '../test-smtp-server';
import { waitUntil } from '../wait-until';

const FEEDBACK = { body: 'I lost my passport', replyEmail: 'ada@visitor.example' };
const PERSONAL_DATA_PATTERN = /passport|visitor\.example/;

it('logs a request without its query and client address', async () => {
  const server = await startTestServer({ databaseUrl: (await setUpDatabase()).url });

  await server.getStatus('/content?since=0');

  const loggedRequests = server.logLines.flatMap((line) => JSON.parse(line).req ?? []);
  expect(loggedRequests).toEqual([{ method: 'GET', route: '/content' }]);
});

it.each(['/route', '/unknown', '/%E0'])('logs no position that is sent to %s', async (path) => {
  const server = await startTestServer({ databaseUrl: (await setUpDatabase()).url });

  await server.getStatus(`${path}?from=49.414123,8.709512&to=49.414123,8.71`);

  expect(server.logLines.join('')).not.toContain('49.414123');
});

it('logs a database error without the rejected row', async () => {
  const { url, database } = await setUpDatabase();
  await database.$client.query(
    'alter table feedback_messages add constraint rejects_all check (false)',
  );
  const server = await startTestServer({ databaseUrl: url });

  await server.postFeedback(FEEDBACK);

  expect(server.logLines.join('')).toContain('rejects_all');
  expect(server.logLines.join('')).not.toMatch(PERSONAL_DATA_PATTERN);
});

it('logs a refused mail without the reply of the SMTP server', async () => {
  const smtpServer = await startSmtpServer((mail) => {
    throw new Error(`Refused "${mail.subject}" from ${mail.replyTo?.text}`);
  });
  const server = await startTestServer({
    databaseUrl: (await setUpDatabase()).url,
    smtpUrl: smtpServer.url,
  });

  await server.postFeedback(FEEDBACK);
  await waitUntil(() => server.logLines.some((line) => line.includes('SMTP_URL')));

  expect(server.logLines.join('')).not.toMatch(PERSONAL_DATA_PATTERN);
});
