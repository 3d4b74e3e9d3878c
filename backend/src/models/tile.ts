import type { ThemeName } from '@lookabout/domain';
import { integer, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { bytea } from './stored-file';

/** The current tiles of one theme. */
export const tileSets = pgTable('tile_sets', {
  /** Content hash of all tiles of the set. */
  hash: text().primaryKey(),
  theme: text().$type<ThemeName>().notNull().unique(),
});

/** Single tiles for browsers. Phones download the same tiles in package archives. */
export const tiles = pgTable(
  'tiles',
  {
    tileSetHash: text()
      .notNull()
      .references(() => tileSets.hash, { onDelete: 'cascade' }),
    zoom: integer().notNull(),
    x: integer().notNull(),
    y: integer().notNull(),
    png: bytea().notNull(),
  },
  (table) => [primaryKey({ columns: [table.tileSetHash, table.zoom, table.x, table.y] })],
);
