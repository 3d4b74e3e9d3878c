import type { ContentFeed } from '@lookabout/domain';
import type { SqlConnection } from '@/adapters/sqlite';
import { loadContent, useContent } from '@/features/content';
import { loadFavourites } from '@/features/favourites';
import { logError } from '@/services/logger';
import { TransferError } from '@/services/transfer-error';
import { useSync } from '../../store';
import type { SyncAdapters } from '../../types';
import { stopDownloads } from '../downloads/download-runner';
import { getFailureReason } from '../failure-reason';
import { storeFeed } from './store-feed';
import { loadSyncState, saveSyncStatus } from './sync-state';

export async function loadStoredContent(sqlite: SqlConnection): Promise<void> {
  await loadContent(sqlite);
  if (useContent.getState().places.length > 0) useSync.setState({ hasContent: true });
}

async function fetchFeed({ contentApi, network }: SyncAdapters): Promise<ContentFeed> {
  const { isOnline } = await network.getState();
  if (!isOnline) throw new TransferError('offline', 'The phone has no connection.');

  const { contentVersion, revisionId } = useSync.getState();
  return contentApi.fetchContent({ contentVersion, revisionId }, (fraction) =>
    useSync.setState({ progressPercent: Math.floor(fraction * 100) }),
  );
}

async function applyFeed({ clock, sqlite }: SyncAdapters, feed: ContentFeed): Promise<void> {
  const isNewRevision = feed.revisionId !== useSync.getState().revisionId;
  const isNewBaseUrl = feed.town?.webGuideUrl !== useContent.getState().town?.webGuideUrl;
  await storeFeed(sqlite, feed, clock.getTimeMs());
  if (isNewRevision || isNewBaseUrl) {
    await loadStoredContent(sqlite);
    await loadFavourites(sqlite);
    // An active run was planned from the previous content.
    stopDownloads();
  } else {
    // The town's UTC offsets change with the date, without a new revision.
    useContent.setState({ town: feed.town });
  }
  await loadSyncState(sqlite);
}

async function runSync(adapters: SyncAdapters): Promise<void> {
  const { sqlite } = adapters;
  try {
    await saveSyncStatus(sqlite, { status: 'syncing', lastError: null });
    await applyFeed(adapters, await fetchFeed(adapters));
  } catch (error) {
    await saveSyncStatus(sqlite, { status: 'failed', lastError: getFailureReason(error) }).catch(
      (saveError: unknown) => logError('saveSyncStatus', saveError),
    );
  }
}

/** Joins the active sync, or starts one. It never rejects: the outcome is in `useSync`. */
export function syncContent(adapters: SyncAdapters): Promise<void> {
  const { activeSync } = useSync.getState();
  if (activeSync) return activeSync;

  const newSync = runSync(adapters).finally(() => useSync.setState({ activeSync: null }));
  useSync.setState({ activeSync: newSync, progressPercent: 0 });
  return newSync;
}
