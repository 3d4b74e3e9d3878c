import { expect, it } from 'vitest';
import { listStoredMessages, waitUntilRelayed } from '../feedback-helpers';
import { setUpDatabase } from '../scoped-fixtures';
import { startTcpProxy } from '../tcp-proxy';
import { startTestServer } from '../test-server';
import { startSmtpServer } from '../test-smtp-server';
import { waitUntil } from '../wait-until';

async function postFeedbackDuringOutage() {
  const { url: databaseUrl, database } = await setUpDatabase();
  const { url, receivedMails } = await startSmtpServer();
  const proxy = await startTcpProxy(url);
  const server = await startTestServer({ databaseUrl, smtpUrl: proxy.url });
  proxy.startOutage();
  await server.postFeedback();
  await waitUntil(async () => (await listStoredMessages(database))[0].attemptCount > 0);
  return { database, proxy, receivedMails };
}

it('keeps a message queued with the reason of the failure', async () => {
  const { database } = await postFeedbackDuringOutage();

  expect(await listStoredMessages(database)).toMatchObject([
    { deliveryState: 'queued', lastError: expect.any(String) },
  ]);
});

it('mails the message once after the outage', async () => {
  const { database, proxy, receivedMails } = await postFeedbackDuringOutage();

  proxy.endOutage();
  await waitUntilRelayed(database);

  expect(receivedMails).toHaveLength(1);
});
