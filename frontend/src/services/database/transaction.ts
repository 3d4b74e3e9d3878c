import pLimit from 'p-limit';
import type { SqlConnection, SqlValue } from '@/adapters/sqlite';

const runExclusively = pLimit(1);

/**
 * Runs `work` as one transaction, after all earlier ones. All SQL uses this queue: on the app's
 * single connection, a statement outside it would join whichever transaction is open.
 */
export function runTransaction<Result>(
  sqlite: SqlConnection,
  work: () => Promise<Result>,
): Promise<Result> {
  return runExclusively(async () => {
    await sqlite.execAsync('BEGIN');
    try {
      const result = await work();
      await sqlite.execAsync('COMMIT');
      return result;
    } catch (error) {
      // After a full disk SQLite has already rolled back, and the second error would hide the first.
      await sqlite.execAsync('ROLLBACK').catch(() => undefined);
      throw error;
    }
  });
}

export function selectRows<Row>(
  sqlite: SqlConnection,
  query: string,
  parameters: SqlValue[] = [],
): Promise<Row[]> {
  return runExclusively(() => sqlite.getAllAsync<Row>(query, parameters));
}

export async function runStatement(
  sqlite: SqlConnection,
  statement: string,
  parameters: SqlValue[] = [],
): Promise<void> {
  await runExclusively(() => sqlite.runAsync(statement, parameters));
}

/** Runs `pragmas` between transactions, because SQLite ignores or rejects some inside one. */
export function applyPragmas(sqlite: SqlConnection, pragmas: string): Promise<void> {
  return runExclusively(() => sqlite.execAsync(pragmas));
}
