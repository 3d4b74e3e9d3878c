import type { InboxMessage, ResultPage } from '@lookabout/domain';
import { eq, isNotNull } from 'drizzle-orm';
import type { Database } from '../core/database';
import { locatePage } from '../core/paging';
import { feedbackMessages } from '../models/feedback-message';
import { listFeedback, type FeedbackMessage } from './feedback-messages';

const PAGE_SIZE = 20;

function toInboxMessage(message: FeedbackMessage): InboxMessage {
  const { id, topic, body, replyEmail, deliveryState, lastError } = message;
  const createdAt = message.createdAt.toISOString();
  return { id, topic, body, replyEmail, deliveryState, lastError, createdAt };
}

export async function getInboxPage(
  database: Database,
  requestedPage: number,
): Promise<ResultPage<InboxMessage>> {
  const totalCount = await database.$count(feedbackMessages);
  const { offset, ...page } = locatePage(requestedPage, PAGE_SIZE, totalCount);
  const { messages } = await listFeedback(database, { limit: PAGE_SIZE, offset });
  return { ...page, items: messages.map(toInboxMessage) };
}

/** Counts the messages whose last delivery attempt failed. */
export async function countUndeliveredMessages(database: Database): Promise<number> {
  return await database.$count(feedbackMessages, isNotNull(feedbackMessages.lastError));
}

/** A message that is still queued is then not mailed. */
export async function deleteFeedback(database: Database, messageId: string): Promise<void> {
  await database.delete(feedbackMessages).where(eq(feedbackMessages.id, messageId));
}
