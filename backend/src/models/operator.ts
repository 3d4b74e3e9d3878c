import { integer, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';

export const operators = pgTable('operators', {
  id: uuid().primaryKey().defaultRandom(),
  /** In lower case. */
  email: text().notNull().unique(),
  /** Argon2id, in PHC string format. */
  passwordHash: text().notNull(),
});

export const operatorSessions = pgTable('operator_sessions', {
  /** SHA-256 of the cookie's value, so that a database dump grants no session. */
  tokenHash: text().primaryKey(),
  operatorId: uuid()
    .notNull()
    .references(() => operators.id, { onDelete: 'cascade' }),
  csrfToken: text().notNull(),
  expiresAt: timestamp({ withTimezone: true }).notNull(),
});

/** Counts the failed password checks of one client address or one e-mail address. */
export const passwordAttempts = pgTable('password_attempts', {
  keyHash: text().primaryKey(),
  attemptCount: integer().notNull(),
  expiresAt: timestamp({ withTimezone: true }).notNull(),
});
