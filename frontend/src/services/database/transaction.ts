import pLimit from 'p-limit';
import type { SqlConnection } from '@/adapters/sqlite';

const runExclusively = pLimit(1);

/**
 * Runs `work` as one transaction, after all earlier ones. Reads use it too: on the app's single
 * connection, a statement outside this queue would join whichever transaction is open.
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
