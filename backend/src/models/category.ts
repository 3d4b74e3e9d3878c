import { integer, pgTable, text, type AnyPgColumn } from 'drizzle-orm/pg-core';

export const categories = pgTable('categories', {
  id: text().primaryKey(),
  name: text().notNull(),
  icon: text().notNull(),
  parentId: text().references((): AnyPgColumn => categories.id),
  sortOrder: integer().notNull(),
});
