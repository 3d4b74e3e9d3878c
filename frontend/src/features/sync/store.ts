import type { ThemeName } from '@lookabout/domain';
import { create } from 'zustand';
import type { DownloadStatus, InstalledPart, SyncState } from './types';

interface SyncStore extends SyncState {
  isLoaded: boolean;
  /** Stays true until the next launch, so a sync that removes every place closes no screen. */
  hasContent: boolean;
  databaseByteSize: number;
  activeSync: Promise<void> | null;
  progressPercent: number;
}

export const useSync = create<SyncStore>()(() => ({
  contentVersion: 0,
  revisionId: null,
  lastSyncAt: null,
  status: 'idle',
  lastError: null,
  isLoaded: false,
  hasContent: false,
  databaseByteSize: 0,
  activeSync: null,
  progressPercent: 0,
}));

interface DownloadStore {
  status: DownloadStatus;
  installedParts: InstalledPart[];
  /** Its tiles are downloaded first. */
  activeThemeName: ThemeName;
  /** Set by "Download now", until the pending files are complete. */
  isMeteredAllowed: boolean;
  activeRun: { controller: AbortController; completion: Promise<void> } | null;
}

export const useDownloads = create<DownloadStore>()(() => ({
  status: { phase: 'checking' },
  installedParts: [],
  activeThemeName: 'light',
  isMeteredAllowed: false,
  activeRun: null,
}));
