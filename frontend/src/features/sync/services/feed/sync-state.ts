import type { SqlConnection } from '@/adapters/sqlite';
import { runStatement, selectRows } from '@/services/database/transaction';
import { useSync } from '../../store';
import type { SyncState } from '../../types';

const SELECT_SYNC_STATE = `
  SELECT content_version AS contentVersion, revision_id AS revisionId, last_sync_at AS lastSyncAt,
    status, last_error AS lastError, page_count * page_size AS databaseByteSize
  FROM sync_state, pragma_page_count(), pragma_page_size()`;

export async function loadSyncState(sqlite: SqlConnection): Promise<void> {
  const [row] = await selectRows<SyncState & { databaseByteSize: number }>(
    sqlite,
    SELECT_SYNC_STATE,
  );
  useSync.setState(row);
}

/** Updates the store first, so that the status shows also when SQLite cannot write. */
export function saveSyncStatus(
  sqlite: SqlConnection,
  { status, lastError }: Pick<SyncState, 'status' | 'lastError'>,
): Promise<void> {
  useSync.setState({ status, lastError });
  return runStatement(sqlite, 'UPDATE sync_state SET status = ?, last_error = ?', [
    status,
    lastError,
  ]);
}
