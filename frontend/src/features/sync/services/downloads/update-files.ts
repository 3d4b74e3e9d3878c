import type { NetworkState } from '@/adapters/network';
import { OFFLINE_DIRECTORY } from '@/features/content';
import { MAX_METERED_BYTE_COUNT } from '../../constants';
import { useDownloads } from '../../store';
import type { DownloadJob, DownloadStatus, SyncAdapters } from '../../types';
import { sumByteSizes } from '../byte-size';
import { runDownloadStages } from './download-queue';
import { prepareImageJobs, retainImageRecords } from './image-cache';
import { preparePackageJobs } from './offline-package';
import { retainPackageRecords } from './package-records';
import { isStorageCleared } from './storage-clearing';

interface DownloadPlan {
  graphJobs: DownloadJob[];
  /** The active theme's tiles, the images, and the other theme's tiles. */
  mediaStages: DownloadJob[][];
}

async function deleteAllFiles({ files, sqlite }: SyncAdapters): Promise<void> {
  await files.deletePath(OFFLINE_DIRECTORY);
  await retainImageRecords(sqlite, []);
  await retainPackageRecords(sqlite, []);
}

async function prepareDownloads(adapters: SyncAdapters): Promise<DownloadPlan> {
  const { activeThemeName } = useDownloads.getState();
  const packageJobs = await preparePackageJobs(adapters);
  const tileJobs = packageJobs.filter((job) => job.partName !== 'graph');
  return {
    graphJobs: packageJobs.filter((job) => job.partName === 'graph'),
    mediaStages: [
      tileJobs.filter((job) => job.partName === activeThemeName),
      await prepareImageJobs(adapters),
      tileJobs.filter((job) => job.partName !== activeThemeName),
    ],
  };
}

async function downloadMissingFiles(
  adapters: SyncAdapters,
  { isOnline, isMetered }: NetworkState,
  signal: AbortSignal,
): Promise<DownloadStatus> {
  const { graphJobs, mediaStages } = await prepareDownloads(adapters);
  const mediaJobs = mediaStages.flat();
  if (graphJobs.length + mediaJobs.length === 0) return { phase: 'complete' };
  if (!isOnline) return { phase: 'waitingForConnection' };

  const mediaByteSize = sumByteSizes(mediaJobs);
  const isMediaDeferred =
    isMetered &&
    mediaByteSize > MAX_METERED_BYTE_COUNT &&
    !useDownloads.getState().isMeteredAllowed;
  const stages = isMediaDeferred ? [graphJobs] : [graphJobs, ...mediaStages];
  const reason = await runDownloadStages(stages, {
    signal,
    onProgress: (percent) => useDownloads.setState({ status: { phase: 'downloading', percent } }),
  });
  if (isMediaDeferred) return { phase: 'waitingForWifi', byteSize: mediaByteSize };
  return reason ? { phase: 'failed', reason } : { phase: 'complete' };
}

/** Makes the files on the phone match the stored content. Ignore the result if `signal` aborted. */
export async function updateFiles(
  adapters: SyncAdapters,
  connection: NetworkState,
  signal: AbortSignal,
): Promise<DownloadStatus> {
  if (!(await isStorageCleared(adapters.sqlite)))
    return downloadMissingFiles(adapters, connection, signal);
  await deleteAllFiles(adapters);
  return { phase: 'cleared' };
}
