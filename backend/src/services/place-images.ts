import { createHash } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import type { FormEdit, PhotoTexts } from '@lookabout/domain';
import { and, eq } from 'drizzle-orm';
import type { Database, QueryExecutor } from '../core/database';
import { ConflictError, NotFoundError } from '../core/errors';
import { places } from '../models/place';
import { placeImages } from '../models/place-image';
import { writeContent, type ContentChange } from './content-transaction';
import { applyFormEdit } from './form-edits';
import { processPhoto, type ProcessedPhoto } from './photo-processing';
import { markPlacesChanged } from './place-records';
import { deleteUnreferencedFiles, storeFile } from './stored-files';

const IMAGE_ID_LENGTH = 32;

export type PlaceImageRecord = typeof placeImages.$inferSelect;
/** An undefined field keeps its stored value. */
export type ImageTexts = Partial<Pick<PlaceImageRecord, 'caption' | 'credit'>>;

/** In gallery order. */
export function listPlaceImages(
  executor: QueryExecutor,
  placeId: string,
): Promise<PlaceImageRecord[]> {
  return executor
    .select()
    .from(placeImages)
    .where(eq(placeImages.placeId, placeId))
    .orderBy(placeImages.sortOrder);
}

async function getPlaceImage(executor: QueryExecutor, imageId: string): Promise<PlaceImageRecord> {
  const images = await executor.select().from(placeImages).where(eq(placeImages.id, imageId));
  if (images.length === 0) throw new NotFoundError(`No photo has the id "${imageId}".`);
  return images[0];
}

async function assertPlaceExists(executor: QueryExecutor, placeId: string): Promise<void> {
  const placeCount = await executor.$count(
    places,
    and(eq(places.id, placeId), eq(places.deleted, false)),
  );
  if (placeCount === 0) throw new NotFoundError(`No place has the id "${placeId}".`);
}

async function saveImageTexts(
  change: ContentChange,
  image: PlaceImageRecord,
  { caption = image.caption, credit = image.credit }: ImageTexts,
): Promise<PlaceImageRecord> {
  if (caption === image.caption && credit === image.credit) return image;

  await change.transaction
    .update(placeImages)
    .set({ caption, credit })
    .where(eq(placeImages.id, image.id));
  await markPlacesChanged(change, [image.placeId]);
  return { ...image, caption, credit };
}

/** Appends `photo` to the gallery of a place. If the gallery has that file, only `texts` are saved. */
export async function attachPhoto(
  change: ContentChange,
  placeId: string,
  photo: ProcessedPhoto,
  texts: ImageTexts,
): Promise<{ image: PlaceImageRecord; isNew: boolean }> {
  await assertPlaceExists(change.transaction, placeId);
  const id = createHash('sha256')
    .update(placeId)
    .update(photo.sourceHash)
    .digest('hex')
    .slice(0, IMAGE_ID_LENGTH);
  const images = await listPlaceImages(change.transaction, placeId);
  const storedImage = images.find((image) => image.id === id);
  if (storedImage) return { image: await saveImageTexts(change, storedImage, texts), isNew: false };

  const image = {
    id,
    placeId,
    sortOrder: (images.at(-1)?.sortOrder ?? -1) + 1,
    fileName: await storeFile(change, photo.display, 'jpg'),
    thumbnailFileName: await storeFile(change, photo.thumbnail, 'jpg'),
    width: photo.width,
    height: photo.height,
    caption: texts.caption ?? null,
    credit: texts.credit ?? null,
  };
  await change.transaction.insert(placeImages).values(image);
  await markPlacesChanged(change, [placeId]);
  return { image, isNew: true };
}

export async function addPlaceImage(
  database: Database,
  placeId: string,
  { content, fileName, ...texts }: { content: Buffer; fileName: string } & ImageTexts,
): Promise<PlaceImageRecord> {
  const photo = await processPhoto(content, fileName);
  const { image } = await writeContent(database, (change) =>
    attachPhoto(change, placeId, photo, texts),
  );
  return image;
}

export function updatePlaceImage(
  database: Database,
  imageId: string,
  edit: FormEdit<PhotoTexts>,
): Promise<PlaceImageRecord> {
  return writeContent(database, async (change) => {
    const image = await getPlaceImage(change.transaction, imageId);
    const storedTexts = { caption: image.caption, credit: image.credit };
    return saveImageTexts(change, image, applyFormEdit(storedTexts, edit));
  });
}

/** `imageIds` must list each image of the place once. */
export function reorderPlaceImages(
  database: Database,
  placeId: string,
  imageIds: string[],
): Promise<void> {
  return writeContent(database, async (change) => {
    await assertPlaceExists(change.transaction, placeId);
    const storedIds = (await listPlaceImages(change.transaction, placeId)).map(({ id }) => id);
    if (isDeepStrictEqual(imageIds, storedIds)) return;
    if (!isDeepStrictEqual(imageIds.toSorted(), storedIds.toSorted())) {
      throw new ConflictError('The photos of this place have changed. Reload it and try again.');
    }

    for (const [sortOrder, imageId] of imageIds.entries()) {
      await change.transaction
        .update(placeImages)
        .set({ sortOrder })
        .where(eq(placeImages.id, imageId));
    }
    await markPlacesChanged(change, [placeId]);
  });
}

export function removePlaceImage(database: Database, imageId: string): Promise<void> {
  return writeContent(database, async (change) => {
    const { placeId } = await getPlaceImage(change.transaction, imageId);
    await change.transaction.delete(placeImages).where(eq(placeImages.id, imageId));
    await deleteUnreferencedFiles(change);
    await markPlacesChanged(change, [placeId]);
  });
}
