import { isDeepStrictEqual } from 'node:util';
import type { PackageArchive, ThemeName } from '@lookabout/domain';
import { eq } from 'drizzle-orm';
import type { QueryExecutor } from '../core/database';
import { packageArchives } from '../models/package-archive';
import type { ContentChange } from './content-transaction';
import { deleteUnreferencedFiles, storeFile } from './stored-files';

type ArchiveRow = typeof packageArchives.$inferSelect;

export interface ArchiveContent {
  theme: ThemeName | null;
  content: Buffer;
}

export function listArchives(
  executor: QueryExecutor,
  kind: PackageArchive['kind'],
): Promise<ArchiveRow[]> {
  return executor
    .select()
    .from(packageArchives)
    .where(eq(packageArchives.kind, kind))
    .orderBy(packageArchives.sortOrder);
}

/** Replaces the offline package's archives of `kind`. Returns false when they are unchanged. */
export async function replaceArchives(
  change: ContentChange,
  kind: PackageArchive['kind'],
  archives: ArchiveContent[],
): Promise<boolean> {
  const { transaction, raiseVersion } = change;
  const rows: ArchiveRow[] = [];
  for (const [sortOrder, { theme, content }] of archives.entries()) {
    rows.push({ kind, sortOrder, theme, fileName: await storeFile(change, content, 'zip') });
  }
  if (isDeepStrictEqual(rows, await listArchives(transaction, kind))) return false;

  raiseVersion();
  await transaction.delete(packageArchives).where(eq(packageArchives.kind, kind));
  if (rows.length > 0) await transaction.insert(packageArchives).values(rows);
  await deleteUnreferencedFiles(change);
  return true;
}
