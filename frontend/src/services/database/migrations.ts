import type { SqlConnection } from '@/adapters/sqlite';
import { CREATE_TABLES } from './schema/001-create-tables';
import { applyPragmas, runTransaction } from './transaction';

/** Append only: the migration at index N takes a database from `user_version` N to N + 1. */
const MIGRATIONS = [CREATE_TABLES];

const PRAGMAS = `
  PRAGMA busy_timeout = 5000;
  PRAGMA journal_mode = WAL;
  PRAGMA foreign_keys = ON;`;

export async function migrateDatabase(sqlite: SqlConnection): Promise<void> {
  await applyPragmas(sqlite, PRAGMAS);
  await runTransaction(sqlite, async () => {
    const [{ user_version: storedVersion }] = await sqlite.getAllAsync<{ user_version: number }>(
      'PRAGMA user_version',
      [],
    );
    if (storedVersion >= MIGRATIONS.length) return;

    for (const migration of MIGRATIONS.slice(storedVersion)) await sqlite.execAsync(migration);
    await sqlite.execAsync(`PRAGMA user_version = ${MIGRATIONS.length}`);
  });
}
