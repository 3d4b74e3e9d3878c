import { drizzle, type NodePgDatabase, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import { Pool } from 'pg';
import { isDatabaseOutage } from './database-errors';

const CONNECTION_TIMEOUT_MS = 5000;
/** Exceeds the time for which the largest import holds the content lock. */
const QUERY_TIMEOUT_MS = 60_000;
const KEEP_ALIVE_DELAY_MS = 10_000;
const COLUMN_CASING = 'snake_case';

export type Database = NodePgDatabase & { $client: Pool };

/** The database or one of its transactions. */
export type QueryExecutor = PgDatabase<NodePgQueryResultHKT>;

function createPool(databaseUrl: string): Pool {
  const pool = new Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
  });
  // A broken connection fails its query and is replaced. An unhandled error event would end the process.
  const ignoreError = (): void => undefined;
  return pool.on('error', ignoreError).on('connect', (client) => client.on('error', ignoreError));
}

export function connectDatabase(databaseUrl: string): Database {
  const pool = createPool(databaseUrl);
  const database = drizzle({ client: pool, casing: COLUMN_CASING });

  // Drizzle does not release a connection whose BEGIN fails, so outages would exhaust the pool.
  database.transaction = async (run, options) => {
    const client = await pool.connect();
    try {
      const result = await drizzle({ client, casing: COLUMN_CASING }).transaction(run, options);
      client.release();
      return result;
    } catch (error) {
      // After a timeout the transaction is still open, so that connection is closed.
      client.release(isDatabaseOutage(error as Error));
      throw error;
    }
  };
  return database;
}
