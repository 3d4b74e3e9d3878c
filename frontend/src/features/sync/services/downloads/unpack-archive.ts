import { GRAPH_ENTRY_NAME, type PackageArchive } from '@lookabout/domain';
import JSZip, { type JSZipObject } from 'jszip';
import type { DownloadOptions } from '@/adapters/file-store';
import { TransferError } from '@/services/transfer-error';
import { PACKAGE_DIRECTORY } from '../../constants';
import type { SyncAdapters } from '../../types';
import { downloadFile, processInTimeSlices } from './file-operations';

const TILE_ENTRY_PATTERN = /^\d+\/\d+\/\d+\.png$/;

/** Entries of any other name are skipped, so none can be written outside the part's directory. */
function isKnownEntry(entryPath: string): boolean {
  return entryPath === GRAPH_ENTRY_NAME || TILE_ENTRY_PATTERN.test(entryPath);
}

async function fetchVerifiedBytes(
  { crypto, files }: SyncAdapters,
  archive: PackageArchive,
  options: DownloadOptions,
): Promise<Uint8Array> {
  const archivePath = `${PACKAGE_DIRECTORY}/${archive.sha256}.zip`;
  await downloadFile(files, archive, archivePath, options);
  const bytes = await files.readBytes(archivePath);
  await files.deletePath(archivePath);

  const sha256 = await crypto.computeSha256(bytes);
  if (sha256 === archive.sha256) return bytes;
  throw new TransferError(
    'invalidResponse',
    `Expected SHA-256 ${archive.sha256} from ${archive.url}, received ${sha256}.`,
  );
}

async function readEntries(bytes: Uint8Array, url: string): Promise<JSZipObject[]> {
  try {
    return (await JSZip.loadAsync(bytes)).filter(isKnownEntry);
  } catch (cause) {
    throw new TransferError('invalidResponse', `${url} is not a ZIP archive.`, { cause });
  }
}

/** Downloads `archive` and writes its entries to `directoryPath`. Returns the entries' paths. */
export async function unpackArchive(
  adapters: SyncAdapters,
  archive: PackageArchive,
  directoryPath: string,
  options: DownloadOptions,
): Promise<string[]> {
  const bytes = await fetchVerifiedBytes(adapters, archive, options);
  const entries = await readEntries(bytes, archive.url);
  await processInTimeSlices(entries, async (entry) =>
    adapters.files.writeBytes(`${directoryPath}/${entry.name}`, await entry.async('uint8array')),
  );
  return entries.map((entry) => entry.name);
}
