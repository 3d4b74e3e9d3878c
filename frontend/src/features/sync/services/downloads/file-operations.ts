import type { DownloadOptions, FileStore, RemoteFile } from '@/adapters/file-store';
import { runWithStallTimeout } from '@/services/stall-timeout';
import { TransferError } from '@/services/transfer-error';
import { RESERVED_BYTE_COUNT } from '../../constants';

const TIME_SLICE_MS = 8;

/**
 * Runs `processItem` for each item in turn, and lets touches and frames through between time
 * slices. File calls block, and awaiting them yields only to microtasks.
 */
export async function processInTimeSlices<Item>(
  items: Item[],
  processItem: (item: Item) => Promise<void>,
): Promise<void> {
  let sliceStartMs = performance.now();
  for (const item of items) {
    await processItem(item);
    if (performance.now() - sliceStartMs < TIME_SLICE_MS) continue;
    await new Promise((resolve) => setTimeout(resolve, 0));
    sliceStartMs = performance.now();
  }
}

/** Deletes the children of `directoryPath` that are not in `keptPaths`. Returns the others' paths. */
export async function pruneDirectory(
  files: FileStore,
  directoryPath: string,
  keptPaths: Set<string>,
): Promise<string[]> {
  const paths = (await files.listNames(directoryPath)).map((name) => `${directoryPath}/${name}`);
  const orphanedPaths = paths.filter((path) => !keptPaths.has(path));
  await processInTimeSlices(orphanedPaths, files.deletePath);
  return paths.filter((path) => keptPaths.has(path));
}

export async function assertFreeSpace(files: FileStore, byteCount: number): Promise<void> {
  const freeByteCount = await files.getFreeByteCount();
  if (freeByteCount - byteCount >= RESERVED_BYTE_COUNT) return;
  throw new TransferError('storage', `Cannot store ${byteCount} bytes with ${freeByteCount} free.`);
}

/** Rejects with a `TransferError`. */
export function downloadFile(
  files: FileStore,
  source: RemoteFile,
  path: string,
  { signal, onProgress }: DownloadOptions,
): Promise<void> {
  return runWithStallTimeout(async (stallSignal, resetTimeout) => {
    try {
      await files.downloadFile(source, path, {
        signal: AbortSignal.any([signal, stallSignal]),
        onProgress(receivedByteCount) {
          resetTimeout();
          onProgress(receivedByteCount);
        },
      });
    } catch (cause) {
      throw new TransferError('unreachable', `Download of ${source.url} failed.`, { cause });
    }
  });
}
