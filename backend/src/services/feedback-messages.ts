import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import type { Feedback } from '@lookabout/domain';
import { desc, eq } from 'drizzle-orm';
import type { Database, QueryExecutor } from '../core/database';
import { ConflictError, NotFoundError } from '../core/errors';
import { enqueueJob } from '../core/job-queue';
import { feedbackMessages } from '../models/feedback-message';

/** With the queue's backoff, these attempts span about four days. */
const MAX_RELAY_ATTEMPTS = 25;

export type FeedbackMessage = typeof feedbackMessages.$inferSelect;

interface FeedbackPage {
  messages: FeedbackMessage[];
  totalCount: number;
}

function enqueueRelay(transaction: QueryExecutor, messageId: string): Promise<void> {
  return enqueueJob(transaction, {
    name: 'relay-feedback',
    payload: { messageId },
    maxAttempts: MAX_RELAY_ATTEMPTS,
    key: `relay-feedback:${messageId}`,
  });
}

/** Stores `feedback` with its relay job and returns its id. A repeated `idempotencyKey` stores nothing. */
export function submitFeedback(
  database: Database,
  feedback: Feedback,
  idempotencyKey: string = randomUUID(),
): Promise<string> {
  return database.transaction(async (transaction) => {
    const { rowCount } = await transaction
      .insert(feedbackMessages)
      .values({ ...feedback, idempotencyKey })
      .onConflictDoNothing();
    const [message] = await transaction
      .select()
      .from(feedbackMessages)
      .where(eq(feedbackMessages.idempotencyKey, idempotencyKey));
    if (!isDeepStrictEqual(message, { ...message, ...feedback })) {
      throw new ConflictError('Idempotency-Key was already used for a different message.');
    }

    if (rowCount === 1) await enqueueRelay(transaction, message.id);
    return message.id;
  });
}

/** Returns one page of the messages, newest first. */
export async function listFeedback(
  executor: QueryExecutor,
  { limit, offset }: { limit: number; offset: number },
): Promise<FeedbackPage> {
  const messages = await executor
    .select()
    .from(feedbackMessages)
    .orderBy(desc(feedbackMessages.createdAt), feedbackMessages.id)
    .limit(limit)
    .offset(offset);
  return { messages, totalCount: await executor.$count(feedbackMessages) };
}

/** Relays the message again at once, whatever its delivery state. */
export function resendFeedback(database: Database, messageId: string): Promise<void> {
  return database.transaction(async (transaction) => {
    const { rowCount } = await transaction
      .update(feedbackMessages)
      .set({ deliveryState: 'queued' })
      .where(eq(feedbackMessages.id, messageId));
    if (rowCount === 0) throw new NotFoundError(`No message has the id "${messageId}".`);

    await enqueueRelay(transaction, messageId);
  });
}
