import type { FeedbackTopic } from '@lookabout/domain';
import { index, integer, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';

export const feedbackMessages = pgTable(
  'feedback_messages',
  {
    id: uuid().primaryKey().defaultRandom(),
    idempotencyKey: text().notNull().unique(),
    topic: text().$type<FeedbackTopic>().notNull(),
    body: text().notNull(),
    replyEmail: text(),
    createdAt: timestamp({ withTimezone: true }).notNull().defaultNow(),
    /** A message stays `queued` while its relay job has attempts left. */
    deliveryState: text({ enum: ['queued', 'sent', 'failed'] })
      .notNull()
      .default('queued'),
    attemptCount: integer().notNull().default(0),
    /** Why the last attempt failed; null once the message is sent. */
    lastError: text(),
    sentAt: timestamp({ withTimezone: true }),
  },
  (table) => [index().on(table.createdAt)],
);
