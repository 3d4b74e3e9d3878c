import type { PackageArchive, ThemeName } from '@lookabout/domain';
import type { Adapters } from '@/adapters';
import type { DownloadOptions } from '@/adapters/file-store';
import type { ContentRevision } from '@/services/content.api';
import type { TransferFailure } from '@/services/transfer-error';

export type SyncAdapters = Pick<
  Adapters,
  'clock' | 'contentApi' | 'crypto' | 'files' | 'network' | 'sqlite'
>;

export interface SyncState extends ContentRevision {
  /** ISO time of the last success. */
  lastSyncAt: string | null;
  /** A stored "syncing" without an active sync means that the app was ended during one. */
  status: 'idle' | 'syncing' | 'failed';
  lastError: TransferFailure | null;
}

/** The offline package has one part per theme's tiles, and one for the walking graph. */
export type PartName = ThemeName | 'graph';

export interface PackagePart {
  name: PartName;
  archives: PackageArchive[];
  /** Derived from the hashes of `archives`, so each version of a part has its own directory. */
  directoryPath: string;
}

export interface InstalledPart extends Pick<PackagePart, 'name' | 'directoryPath'> {
  byteSize: number;
}

export interface DownloadJob {
  /** Bytes that `run` transfers over the network. */
  byteSize: number;
  run: (options: DownloadOptions) => Promise<void>;
}

export type DownloadStatus =
  | { phase: 'checking' | 'complete' | 'cleared' | 'waitingForConnection' }
  | { phase: 'waitingForWifi'; byteSize: number }
  | { phase: 'downloading'; percent: number }
  | { phase: 'failed'; reason: TransferFailure };
