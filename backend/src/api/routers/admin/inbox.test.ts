import { beforeEach, expect, it } from 'vitest';
import { setUpConsoleApi, type ConsoleApi } from '../../../../test/console-client';
import { buildFeedback } from '../../../../test/feedback-helpers';
import { submitFeedback } from '../../../services/feedback-messages';

let api: ConsoleApi;
let messageId: string;

beforeEach(async () => {
  api = await setUpConsoleApi();
  messageId = await submitFeedback(api.database, buildFeedback());
  await api.runSql(
    "update feedback_messages set delivery_state = 'failed', last_error = 'Mailbox full'",
  );
});

it('lists a message with its delivery state', async () => {
  expect((await api.getJson('/feedback')).items).toMatchObject([
    { ...buildFeedback(), deliveryState: 'failed', lastError: 'Mailbox full' },
  ]);
});

it('counts an undelivered message in the overview', async () => {
  expect((await api.getJson('/overview')).undeliveredMessageCount).toBe(1);
});

it('queues a message again', async () => {
  await api.sendRequest('POST', `/feedback/${messageId}/resend`);

  expect((await api.getJson('/feedback')).items).toMatchObject([{ deliveryState: 'queued' }]);
});

it('deletes a message', async () => {
  await api.sendRequest('DELETE', `/feedback/${messageId}`);

  expect((await api.getJson('/feedback')).items).toEqual([]);
});
