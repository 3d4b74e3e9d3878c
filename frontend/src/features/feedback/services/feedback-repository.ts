import type { Feedback } from '@lookabout/domain';
import type { Adapters } from '@/adapters';
import type { SqlConnection, SqlValue } from '@/adapters/sqlite';
import { runStatement, selectRows } from '@/services/database/transaction';
import { useFeedbackStore, type FeedbackMessage } from '../store';

export async function loadFeedbackMessages(sqlite: SqlConnection): Promise<void> {
  const messages = await selectRows<FeedbackMessage>(
    sqlite,
    `SELECT id, topic, body, reply_email AS replyEmail, state, attempt_count AS attemptCount,
              created_at AS createdAt
       FROM feedback_messages ORDER BY rowid DESC`,
  );
  useFeedbackStore.setState({ messages });
}

async function writeMessage(
  sqlite: SqlConnection,
  statement: string,
  parameters: SqlValue[],
): Promise<void> {
  await runStatement(sqlite, statement, parameters);
  await loadFeedbackMessages(sqlite);
}

export function queueMessage(
  { clock, crypto, sqlite }: Pick<Adapters, 'clock' | 'crypto' | 'sqlite'>,
  { topic, body, replyEmail }: Feedback,
): Promise<void> {
  return writeMessage(
    sqlite,
    `INSERT INTO feedback_messages (id, topic, body, reply_email, state, attempt_count, created_at)
     VALUES (?, ?, ?, ?, 'queued', 0, ?)`,
    [crypto.createUuid(), topic, body, replyEmail, new Date(clock.getTimeMs()).toISOString()],
  );
}

export function requeueMessage(sqlite: SqlConnection, messageId: string): Promise<void> {
  return writeMessage(
    sqlite,
    "UPDATE feedback_messages SET state = 'queued', attempt_count = 0 WHERE id = ?",
    [messageId],
  );
}

export function markMessageSent(sqlite: SqlConnection, messageId: string): Promise<void> {
  return writeMessage(sqlite, "UPDATE feedback_messages SET state = 'sent' WHERE id = ?", [
    messageId,
  ]);
}

/** Sets the state to "failed" once `maxAttemptCount` attempts have failed. */
export function recordFailedAttempt(
  sqlite: SqlConnection,
  messageId: string,
  maxAttemptCount: number,
): Promise<void> {
  return writeMessage(
    sqlite,
    `UPDATE feedback_messages
     SET attempt_count = attempt_count + 1, state = iif(attempt_count + 1 >= ?, 'failed', 'queued')
     WHERE id = ? AND state = 'queued'`,
    [maxAttemptCount, messageId],
  );
}
