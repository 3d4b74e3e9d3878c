import { integer, pgTable, timestamp, uuid } from 'drizzle-orm/pg-core';

/** One row per content version. `revisionId` tells equal versions of diverged databases apart. */
export const contentRevisions = pgTable('content_revisions', {
  version: integer().primaryKey(),
  revisionId: uuid().notNull().defaultRandom(),
  createdAt: timestamp({ withTimezone: true }).notNull().defaultNow(),
});
