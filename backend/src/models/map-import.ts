import type { Bounds, MapImportStatus } from '@lookabout/domain';
import { jsonb, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';
import { bytea } from './stored-file';

/** The latest extract that was uploaded in the console. Any server instance may import it. */
export const mapImports = pgTable('map_imports', {
  id: uuid().primaryKey().defaultRandom(),
  fileName: text().notNull(),
  /** Null once the import has ended. */
  content: bytea(),
  bounds: jsonb().$type<Bounds>(),
  status: jsonb().$type<MapImportStatus>().notNull(),
  /** Also the heartbeat of a running import. */
  updatedAt: timestamp({ withTimezone: true }).notNull().defaultNow(),
});
