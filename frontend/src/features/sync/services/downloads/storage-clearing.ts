import type { SqlConnection } from '@/adapters/sqlite';
import { runStatement, selectRows } from '@/services/database/transaction';

/** While this flag is set, no downloaded file is kept and none is downloaded. */
export function setStorageCleared(sqlite: SqlConnection, isCleared: boolean): Promise<void> {
  return runStatement(sqlite, 'UPDATE sync_state SET is_storage_cleared = ?', [Number(isCleared)]);
}

export async function isStorageCleared(sqlite: SqlConnection): Promise<boolean> {
  const rows = await selectRows(sqlite, 'SELECT 1 FROM sync_state WHERE is_storage_cleared');
  return rows.length > 0;
}
