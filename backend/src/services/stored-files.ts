import { createHash } from 'node:crypto';
import { eq, notInArray } from 'drizzle-orm';
import { unionAll } from 'drizzle-orm/pg-core';
import type { QueryExecutor } from '../core/database';
import { NotFoundError } from '../core/errors';
import { packageArchives } from '../models/package-archive';
import { placeImages } from '../models/place-image';
import { storedFiles } from '../models/stored-file';
import type { ContentChange } from './content-transaction';

const CONTENT_TYPES = { jpg: 'image/jpeg', zip: 'application/zip' } as const;

export type StoredFile = typeof storedFiles.$inferSelect;

/** Stores `content` unless it is already stored, and returns its file name. */
export async function storeFile(
  { transaction }: ContentChange,
  content: Buffer,
  extension: keyof typeof CONTENT_TYPES,
): Promise<string> {
  const name = `${createHash('sha256').update(content).digest('hex')}.${extension}`;
  await transaction
    .insert(storedFiles)
    .values({ name, contentType: CONTENT_TYPES[extension], byteSize: content.length, content })
    .onConflictDoNothing();
  return name;
}

export async function getStoredFile(executor: QueryExecutor, name: string): Promise<StoredFile> {
  const file = (await executor.select().from(storedFiles).where(eq(storedFiles.name, name))).at(0);
  if (!file) throw new NotFoundError(`No file has the name "${name}".`);
  return file;
}

export async function deleteUnreferencedFiles({ transaction }: ContentChange): Promise<void> {
  const referencedNames = unionAll(
    transaction.select({ name: placeImages.fileName }).from(placeImages),
    transaction.select({ name: placeImages.thumbnailFileName }).from(placeImages),
    transaction.select({ name: packageArchives.fileName }).from(packageArchives),
  );
  await transaction.delete(storedFiles).where(notInArray(storedFiles.name, referencedNames));
}

export function getFilePath(name: string): string {
  return `/files/${name}`;
}
