import { parse } from 'node:path';
import type { OfflinePackage, PlaceImage } from '@lookabout/domain';
import { eq } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { isAnyOf } from '../core/bulk-queries';
import type { QueryExecutor } from '../core/database';
import { packageArchives } from '../models/package-archive';
import { placeImages } from '../models/place-image';
import { storedFiles } from '../models/stored-file';
import { getFilePath } from './stored-files';

const thumbnailFiles = alias(storedFiles, 'thumbnail_files');

/** Returns the images of `placeIds`, each place's in gallery order. */
export async function loadFeedImages(
  executor: QueryExecutor,
  placeIds: string[],
  publicBaseUrl: string,
): Promise<PlaceImage[]> {
  const rows = await executor
    .select({
      image: placeImages,
      byteSize: storedFiles.byteSize,
      thumbnailByteSize: thumbnailFiles.byteSize,
    })
    .from(placeImages)
    .innerJoin(storedFiles, eq(storedFiles.name, placeImages.fileName))
    .innerJoin(thumbnailFiles, eq(thumbnailFiles.name, placeImages.thumbnailFileName))
    .where(isAnyOf(placeImages.placeId, placeIds))
    .orderBy(placeImages.placeId, placeImages.sortOrder, placeImages.id);

  return rows.map(({ image, byteSize, thumbnailByteSize }) => ({
    id: image.id,
    placeId: image.placeId,
    url: publicBaseUrl + getFilePath(image.fileName),
    byteSize,
    width: image.width,
    height: image.height,
    thumbnailUrl: publicBaseUrl + getFilePath(image.thumbnailFileName),
    thumbnailByteSize,
    caption: image.caption,
    credit: image.credit,
  }));
}

export async function loadOfflinePackage(
  executor: QueryExecutor,
  publicBaseUrl: string,
): Promise<OfflinePackage | null> {
  const rows = await executor
    .select({ archive: packageArchives, byteSize: storedFiles.byteSize })
    .from(packageArchives)
    .innerJoin(storedFiles, eq(storedFiles.name, packageArchives.fileName))
    .orderBy(packageArchives.kind, packageArchives.sortOrder);
  if (rows.length === 0) return null;

  return {
    archives: rows.map(({ archive, byteSize }) => ({
      kind: archive.kind,
      theme: archive.theme,
      url: publicBaseUrl + getFilePath(archive.fileName),
      byteSize,
      sha256: parse(archive.fileName).name,
    })),
  };
}
