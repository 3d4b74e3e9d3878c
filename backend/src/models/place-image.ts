import { index, integer, pgTable, text } from 'drizzle-orm/pg-core';
import { places } from './place';
import { storedFiles } from './stored-file';

export const placeImages = pgTable(
  'place_images',
  {
    id: text().primaryKey(),
    placeId: text()
      .notNull()
      .references(() => places.id),
    sortOrder: integer().notNull(),
    fileName: text()
      .notNull()
      .references(() => storedFiles.name),
    thumbnailFileName: text()
      .notNull()
      .references(() => storedFiles.name),
    width: integer().notNull(),
    height: integer().notNull(),
    caption: text(),
    credit: text(),
  },
  (table) => [index().on(table.placeId)],
);
