import type { DownloadOptions } from '@/adapters/file-store';
import type { SqlConnection } from '@/adapters/sqlite';
import { IMAGE_DIRECTORY, useContent, useImageCache, type ImageFile } from '@/features/content';
import { runStatement, selectRows } from '@/services/database/transaction';
import type { DownloadJob, SyncAdapters } from '../../types';
import { assertFreeSpace, downloadFile, pruneDirectory } from './file-operations';
import { selectImageFiles } from './image-selection';

export async function loadImageCache(sqlite: SqlConnection): Promise<void> {
  const [{ pathsJson, byteSize }] = await selectRows<{ pathsJson: string; byteSize: number }>(
    sqlite,
    'SELECT json_group_array(local_path) AS pathsJson, total(byte_size) AS byteSize FROM cached_images',
  );
  useImageCache.setState({ localPaths: new Set(JSON.parse(pathsJson) as string[]), byteSize });
}

/** Deletes the rows of missing files. A restored phone backup has the rows, but not the files. */
export async function retainImageRecords(
  sqlite: SqlConnection,
  existingPaths: string[],
): Promise<void> {
  await runStatement(
    sqlite,
    'DELETE FROM cached_images WHERE local_path NOT IN (SELECT value FROM json_each(?))',
    [JSON.stringify(existingPaths)],
  );
  await loadImageCache(sqlite);
}

async function cacheImage(
  { files, sqlite }: SyncAdapters,
  file: ImageFile,
  options: DownloadOptions,
): Promise<void> {
  await assertFreeSpace(files, file.byteSize);
  await downloadFile(files, file, file.localPath, options);
  await runStatement(sqlite, 'INSERT INTO cached_images (local_path, byte_size) VALUES (?, ?)', [
    file.localPath,
    file.byteSize,
  ]);
  // The set is mutated because a copy per file takes quadratic time. Selectors only call `has`.
  useImageCache.setState(({ localPaths, byteSize }) => ({
    localPaths: localPaths.add(file.localPath),
    byteSize: byteSize + file.byteSize,
  }));
}

/** Reads SQLite, because a background launch does not fill the favourites store. */
async function selectFavouriteIds(sqlite: SqlConnection): Promise<Set<string>> {
  const rows = await selectRows<{ id: string }>(sqlite, 'SELECT place_id AS id FROM favourites');
  return new Set(rows.map((row) => row.id));
}

/** Deletes the images that no longer belong in the cache, and returns a job for each missing one. */
export async function prepareImageJobs(adapters: SyncAdapters): Promise<DownloadJob[]> {
  const { files, sqlite } = adapters;
  const favouriteIds = await selectFavouriteIds(sqlite);
  const selectedFiles = selectImageFiles(useContent.getState().places, favouriteIds);
  const selectedPaths = new Set(selectedFiles.map((file) => file.localPath));
  await retainImageRecords(sqlite, await pruneDirectory(files, IMAGE_DIRECTORY, selectedPaths));

  const { localPaths } = useImageCache.getState();
  return selectedFiles
    .filter((file) => !localPaths.has(file.localPath))
    .map((file) => ({
      byteSize: file.byteSize,
      run: (options) => cacheImage(adapters, file, options),
    }));
}
