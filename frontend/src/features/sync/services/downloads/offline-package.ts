import { groupBy, type PackageArchive } from '@lookabout/domain';
import type { DownloadOptions, FileStore } from '@/adapters/file-store';
import { PACKAGE_DIRECTORY } from '../../constants';
import { useDownloads } from '../../store';
import type { DownloadJob, PackagePart, PartName, SyncAdapters } from '../../types';
import { assertFreeSpace, processInTimeSlices, pruneDirectory } from './file-operations';
import {
  insertUnpackedArchive,
  markPartInstalled,
  retainPackageRecords,
  selectPublishedArchives,
  selectUnpackedArchives,
  type UnpackedArchive,
} from './package-records';
import { sumByteSizes } from '../byte-size';
import { unpackArchive } from './unpack-archive';

const DIRECTORY_HASH_LENGTH = 16;

interface MissingArchive extends PackageArchive {
  /** The same archive in the part's installed version, which makes a download unnecessary. */
  localCopy: UnpackedArchive | undefined;
}

async function listPublishedParts({ crypto, sqlite }: SyncAdapters): Promise<PackagePart[]> {
  const archivesByPartName = groupBy(
    await selectPublishedArchives(sqlite),
    (archive): PartName => archive.theme ?? 'graph',
  );
  return Promise.all(
    [...archivesByPartName].map(async ([name, archives]) => {
      const archiveHashes = archives.map((archive) => archive.sha256).join();
      const hash = await crypto.computeSha256(new TextEncoder().encode(archiveHashes));
      const directoryPath = `${PACKAGE_DIRECTORY}/${name}-${hash.slice(0, DIRECTORY_HASH_LENGTH)}`;
      return { name, archives, directoryPath };
    }),
  );
}

/** Keeps the published and the installed version of each published part, and deletes all else. */
async function prunePackage(
  { files, sqlite }: SyncAdapters,
  publishedParts: PackagePart[],
): Promise<void> {
  const installedParts = useDownloads
    .getState()
    .installedParts.filter(({ name }) => publishedParts.some((part) => part.name === name));
  const keptPaths = new Set(
    [...publishedParts, ...installedParts].map((part) => part.directoryPath),
  );
  await retainPackageRecords(sqlite, await pruneDirectory(files, PACKAGE_DIRECTORY, keptPaths));
}

function isPartInstalled({ directoryPath }: PackagePart): boolean {
  return useDownloads
    .getState()
    .installedParts.some((part) => part.directoryPath === directoryPath);
}

function listMissingArchives(
  part: PackagePart,
  unpackedArchives: UnpackedArchive[],
): MissingArchive[] {
  return part.archives.flatMap((archive) => {
    const copies = unpackedArchives.filter(({ sha256 }) => sha256 === archive.sha256);
    const isUnpacked = copies.some((copy) => copy.directoryPath === part.directoryPath);
    return isUnpacked ? [] : { ...archive, localCopy: copies.at(0) };
  });
}

async function copyEntries(
  files: FileStore,
  source: UnpackedArchive,
  directoryPath: string,
): Promise<string[]> {
  await processInTimeSlices(source.entryPaths, async (entryPath) => {
    const bytes = await files.readBytes(`${source.directoryPath}/${entryPath}`);
    await files.writeBytes(`${directoryPath}/${entryPath}`, bytes);
  });
  return source.entryPaths;
}

/** Records each archive as it completes, so that an interrupted installation resumes after it. */
async function installPart(
  adapters: SyncAdapters,
  part: PackagePart,
  missingArchives: MissingArchive[],
  { signal, onProgress }: DownloadOptions,
): Promise<void> {
  const { files, sqlite } = adapters;
  let completedByteCount = 0;
  const archiveOptions: DownloadOptions = {
    signal,
    onProgress: (receivedByteCount) => onProgress(completedByteCount + receivedByteCount),
  };
  for (const { localCopy, ...archive } of missingArchives) {
    await assertFreeSpace(files, archive.byteSize);
    const entryPaths = localCopy
      ? await copyEntries(files, localCopy, part.directoryPath)
      : await unpackArchive(adapters, archive, part.directoryPath, archiveOptions);
    await insertUnpackedArchive(sqlite, part, archive, entryPaths);
    if (!localCopy) completedByteCount += archive.byteSize;
  }
  await markPartInstalled(sqlite, part);
}

/** Deletes obsolete package files, and returns a job for each part that is missing or outdated. */
export async function preparePackageJobs(
  adapters: SyncAdapters,
): Promise<(DownloadJob & { partName: PartName })[]> {
  const publishedParts = await listPublishedParts(adapters);
  await prunePackage(adapters, publishedParts);
  const unpackedArchives = await selectUnpackedArchives(adapters.sqlite);

  return publishedParts
    .filter((part) => !isPartInstalled(part))
    .map((part) => {
      const missingArchives = listMissingArchives(part, unpackedArchives);
      return {
        partName: part.name,
        byteSize: sumByteSizes(missingArchives.filter((archive) => !archive.localCopy)),
        async run(options) {
          await installPart(adapters, part, missingArchives, options);
          await prunePackage(adapters, publishedParts);
        },
      };
    });
}
