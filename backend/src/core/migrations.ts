import { fileURLToPath } from 'node:url';
import { sql } from 'drizzle-orm';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { runMigrations } from 'graphile-worker';
import type { Database } from './database';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));

/** Migrates the tables and the job queue's schema. Concurrent callers run one after another. */
export function migrateDatabase(database: Database): Promise<void> {
  return database.transaction(async (lockTransaction) => {
    await lockTransaction.execute(sql`select pg_advisory_xact_lock(hashtext('migrations'))`);
    await migrate(database, { migrationsFolder: MIGRATIONS_DIRECTORY });
    await runMigrations({ pgPool: database.$client });
  });
}
