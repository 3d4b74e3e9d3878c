import { MINUTE_MS } from '@lookabout/domain';
import { SYNC_INTERVAL_MINUTES } from '../../constants';
import type { SyncState } from '../../types';

const SYNC_INTERVAL_MS = SYNC_INTERVAL_MINUTES * MINUTE_MS;

export function isSyncDue(
  { status, lastSyncAt }: Pick<SyncState, 'status' | 'lastSyncAt'>,
  timeMs: number,
): boolean {
  if (status !== 'idle' || lastSyncAt === null) return true;
  const elapsedMs = timeMs - Date.parse(lastSyncAt);
  const wasClockSetBack = elapsedMs < 0;
  return wasClockSetBack || elapsedMs >= SYNC_INTERVAL_MS;
}
