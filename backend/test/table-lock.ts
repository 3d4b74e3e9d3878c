import type { Database } from '../src/core/database';
import { waitUntil } from './wait-until';

/** Blocks every query of `tableName` until `release`, which pauses a request at a known point. */
export async function lockTable(database: Database, tableName: string) {
  const client = await database.$client.connect();
  await client.query(`begin; lock table ${tableName}`);

  const waitForBlockedQuery = () =>
    waitUntil(async () => {
      const { rowCount } = await client.query(
        'select from pg_locks where not granted and pg_backend_pid() = any(pg_blocking_pids(pid))',
      );
      return rowCount;
    });
  const release = async () => {
    await client.query('commit');
    client.release();
  };
  return { waitForBlockedQuery, release };
}
