import type { PackageArchive, ThemeName } from '@lookabout/domain';
import { integer, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { storedFiles } from './stored-file';

export const packageArchives = pgTable(
  'package_archives',
  {
    kind: text().$type<PackageArchive['kind']>().notNull(),
    sortOrder: integer().notNull(),
    theme: text().$type<ThemeName>(),
    fileName: text()
      .notNull()
      .references(() => storedFiles.name),
  },
  (table) => [primaryKey({ columns: [table.kind, table.sortOrder] })],
);
