import { useEffect } from 'react';
import { useAdapters } from '@/contexts/adapters-context';
import { useTheme } from '@/contexts/theme-context';
import { useDeviceState } from '@/services/device-state';
import { logRejection } from '@/services/logger';
import { SYNC_INTERVAL_MINUTES } from '../constants';
import { showRemovalNotices } from '../services/feed/removal-notices';
import { runAutomaticSync } from '../services/sync-actions';
import { useDownloads, useSync } from '../store';

/** Syncs at launch, on return to the foreground, on reconnect and in the background. Mounted once. */
export function useAutomaticSync(): void {
  const adapters = useAdapters();
  const activeThemeName = useTheme().name;
  const isForeground = useDeviceState((state) => state.isForeground);
  const isOnline = useDeviceState((state) => state.isOnline);
  const isMetered = useDeviceState((state) => state.isMetered);
  const isUnreachable = useDeviceState((state) => state.isInternetReachable === false);
  const revisionId = useSync((state) => state.revisionId);

  useEffect(() => {
    logRejection(
      'registerSyncTask',
      adapters.backgroundTask.registerSyncTask(SYNC_INTERVAL_MINUTES),
    );
  }, [adapters]);

  useEffect(() => useDownloads.setState({ activeThemeName }), [activeThemeName]);

  useEffect(() => {
    if (isForeground) void runAutomaticSync(adapters);
  }, [adapters, isForeground, isOnline, isMetered, isUnreachable]);

  useEffect(() => {
    logRejection('showRemovalNotices', showRemovalNotices(adapters.sqlite));
  }, [adapters, isForeground, revisionId]);
}
