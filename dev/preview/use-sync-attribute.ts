import { useEffect } from 'react';
import { useDownloads, useSync } from '@/features/sync/store';

/** Sets the body's `data-sync-ended` attribute, for which browser tests and screenshots wait. */
export function useSyncAttribute(): void {
  const isSyncing = useSync(({ activeSync }) => activeSync !== null);
  const isDownloading = useDownloads(
    ({ status, activeRun }) => status.phase === 'checking' || activeRun !== null,
  );
  useEffect(() => {
    document.body.dataset.syncEnded = String(!isSyncing && !isDownloading);
  }, [isSyncing, isDownloading]);
}
