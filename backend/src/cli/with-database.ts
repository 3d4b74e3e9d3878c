import { parseDatabaseUrl } from '../core/config';
import { connectDatabase, type Database } from '../core/database';
import { migrateDatabase } from '../core/migrations';

/** Connects to `DATABASE_URL`, migrates it, calls `run` and disconnects. */
export async function withDatabase<Result>(
  run: (database: Database) => Result | Promise<Result>,
): Promise<Result> {
  const database = connectDatabase(parseDatabaseUrl(process.env));
  try {
    await migrateDatabase(database);
    return await run(database);
  } finally {
    await database.$client.end();
  }
}
