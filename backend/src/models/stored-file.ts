import { customType, integer, pgTable, text } from 'drizzle-orm/pg-core';

export const bytea = customType<{ data: Buffer }>({ dataType: () => 'bytea' });

/** Photos and package archives, addressed by content. */
export const storedFiles = pgTable('stored_files', {
  /** "{SHA-256 in hexadecimal}.{extension}" */
  name: text().primaryKey(),
  contentType: text().notNull(),
  byteSize: integer().notNull(),
  content: bytea().notNull(),
});
