import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { buildFeedback, countRelayJobs, listStoredMessages } from '../../test/feedback-helpers';
import { setUpDatabase } from '../../test/scoped-fixtures';
import { NotFoundError } from '../core/errors';
import { feedbackMessages } from '../models/feedback-message';
import { listFeedback, resendFeedback, submitFeedback } from './feedback-messages';

it('lists one page of messages, newest first', async () => {
  const { database } = await setUpDatabase();
  for (const body of ['first', 'second', 'third'])
    await submitFeedback(database, buildFeedback({ body }));

  expect(await listFeedback(database, { limit: 2, offset: 1 })).toMatchObject({
    messages: [{ body: 'second' }, { body: 'first' }],
    totalCount: 3,
  });
});

it('queues a failed message again on resend', async () => {
  const { database } = await setUpDatabase();
  const messageId = await submitFeedback(database, buildFeedback());
  await database.update(feedbackMessages).set({ deliveryState: 'failed' });

  await resendFeedback(database, messageId);

  expect(await listStoredMessages(database)).toMatchObject([{ deliveryState: 'queued' }]);
});

it('keeps one relay job when a queued message is resent', async () => {
  const { database } = await setUpDatabase();
  const messageId = await submitFeedback(database, buildFeedback());

  await resendFeedback(database, messageId);

  expect(await countRelayJobs(database)).toBe(1);
});

it('refuses to resend an unknown message', async () => {
  const { database } = await setUpDatabase();

  await expect(resendFeedback(database, randomUUID())).rejects.toThrow(NotFoundError);
});
