import { OFFLINE_DIRECTORY } from '@/features/content';
import { useDownloads, useSync } from '../store';
import type { SyncAdapters } from '../types';
import { startDownloads, stopDownloads } from './downloads/download-runner';
import { loadImageCache } from './downloads/image-cache';
import { loadInstalledParts } from './downloads/package-records';
import { setStorageCleared } from './downloads/storage-clearing';
import { loadStoredContent, syncContent } from './feed/sync-content';
import { isSyncDue } from './feed/sync-schedule';
import { loadSyncState } from './feed/sync-state';

/** Fills the stores from a migrated database. */
export async function loadSyncedData({ sqlite }: SyncAdapters): Promise<void> {
  await Promise.all([
    loadSyncState(sqlite),
    loadStoredContent(sqlite),
    loadImageCache(sqlite),
    loadInstalledParts(sqlite),
  ]);
  useSync.setState({ isLoaded: true });
}

/** Syncs if a sync is due, then downloads the missing files. It never rejects. */
export async function runAutomaticSync(adapters: SyncAdapters): Promise<void> {
  // A request from before a reconnect may still fail, and must not absorb this trigger.
  await useSync.getState().activeSync;
  const state = useSync.getState();
  if (!state.hasContent || isSyncDue(state, adapters.clock.getTimeMs()))
    await syncContent(adapters);
  await startDownloads(adapters);
}

/** Works with or without a running app. Resolves to whether the content is up to date. */
export async function runBackgroundSync(adapters: SyncAdapters): Promise<boolean> {
  if (!useSync.getState().isLoaded) await loadSyncedData(adapters);
  await runAutomaticSync(adapters);
  return useSync.getState().status !== 'failed';
}

/** Resolves when the content sync ends. The files follow. */
export async function runManualSync(adapters: SyncAdapters): Promise<void> {
  await Promise.all([setStorageCleared(adapters.sqlite, false), syncContent(adapters)]);
  void startDownloads(adapters);
}

export function allowMeteredDownloads(adapters: SyncAdapters): Promise<void> {
  useDownloads.setState({ isMeteredAllowed: true });
  return startDownloads(adapters);
}

export async function clearStorage(adapters: SyncAdapters): Promise<void> {
  // The files go first, because SQLite cannot store the flag on a full disk. The run that follows
  // deletes their rows, and whatever an active run wrote meanwhile.
  await adapters.files.deletePath(OFFLINE_DIRECTORY);
  await setStorageCleared(adapters.sqlite, true);
  stopDownloads();
  await startDownloads(adapters);
}
