import type { PackageArchive, ThemeName } from '@lookabout/domain';
import JSZip from 'jszip';
import { useContent } from '@/features/content';
import { loadSyncedData } from '@/features/sync';
import { startDownloads } from '@/features/sync/services/downloads/download-runner';
import { syncContent } from '@/features/sync/services/feed/sync-content';
import { migrateDatabase } from '@/services/database/migrations';
import { createFakeAdapters, type FakeAdapterOptions, type FakeAdapters } from './fakes/adapters';
import { resetStores } from './store-registry';

export const HOUR_MS = 3_600_000;

/** Empties the stores and fills them from storage, as a launch does, but renders nothing. */
export async function reloadStores(adapters: FakeAdapters) {
  resetStores();
  await migrateDatabase(adapters.sqlite);
  await loadSyncedData(adapters);
}

/** A launched phone that has not synced yet. */
export async function createLoadedAdapters(options?: FakeAdapterOptions) {
  const adapters = createFakeAdapters(options);
  await reloadStores(adapters);
  return adapters;
}

export function getPlaceIds() {
  return useContent
    .getState()
    .places.map((place) => place.id)
    .sort();
}

/** Serves `bytes` as a tile archive of `theme`, or as the graph archive if `theme` is null. */
export async function serveArchive(
  { crypto, files }: FakeAdapters,
  theme: ThemeName | null,
  bytes: Uint8Array,
): Promise<PackageArchive> {
  const sha256 = await crypto.computeSha256(new Uint8Array(bytes));
  const url = `https://guide.example/files/${sha256}.zip`;
  files.setResponse(url, bytes);
  return { kind: theme ? 'tiles' : 'graph', theme, url, byteSize: bytes.length, sha256 };
}

/** Serves a ZIP archive with one entry, whose text is "{theme} {entryPath}". */
export async function buildArchive(
  adapters: FakeAdapters,
  theme: ThemeName | null,
  entryPath: string,
) {
  const zip = new JSZip().file(entryPath, `${theme} ${entryPath}`);
  return serveArchive(adapters, theme, await zip.generateAsync({ type: 'uint8array' }));
}

export function publishArchives({ contentApi }: FakeAdapters, archives: PackageArchive[]) {
  contentApi.publishChanges({ offlinePackage: { archives } });
}

export async function syncArchives(adapters: FakeAdapters, archives: PackageArchive[]) {
  publishArchives(adapters, archives);
  await syncContent(adapters);
  await startDownloads(adapters);
}
