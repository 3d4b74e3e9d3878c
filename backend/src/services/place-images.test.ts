import { beforeEach, expect, it } from 'vitest';
import { buildPng } from '../../test/photo-builder';
import { setUpDatabase } from '../../test/scoped-fixtures';
import { storePlaces } from '../../test/store-places';
import type { Database } from '../core/database';
import { ConflictError, NotFoundError } from '../core/errors';
import { getCurrentRevision } from './content-transaction';
import {
  addPlaceImage,
  listPlaceImages,
  removePlaceImage,
  reorderPlaceImages,
  updatePlaceImage,
  type PlaceImageRecord,
} from './place-images';
import { loadPlaceRecords } from './place-records';
import { getStoredFile } from './stored-files';

const PLACE_ID = 'place-1';

let database: Database;
let first: PlaceImageRecord;
let second: PlaceImageRecord;

async function addImage(color: string, placeId = PLACE_ID) {
  const content = await buildPng(color);
  return addPlaceImage(database, placeId, { content, fileName: 'photo.png', credit: 'Ada' });
}

/** Saves a form that was opened on the first image before any edit. */
function editFirstImage(changes) {
  const baseFields = { caption: first.caption, credit: first.credit };
  return updatePlaceImage(database, first.id, {
    fields: { ...baseFields, ...changes },
    baseFields,
  });
}

beforeEach(async () => {
  ({ database } = await setUpDatabase());
  await storePlaces(database, { id: PLACE_ID }, { id: 'place-2' });
  first = await addImage('red');
  second = await addImage('blue');
});

it('lists images in the order of their addition', async () => {
  expect(await listPlaceImages(database, PLACE_ID)).toEqual([first, second]);
});

it('does not add the same file twice', async () => {
  await addImage('red');

  expect(await listPlaceImages(database, PLACE_ID)).toEqual([first, second]);
});

it('rejects an image for an unknown place', async () => {
  await expect(addImage('red', 'unknown')).rejects.toThrow(NotFoundError);
});

it('updates the caption and keeps the credit', async () => {
  await editFirstImage({ caption: 'The tower' });

  expect(await listPlaceImages(database, PLACE_ID)).toEqual([
    { ...first, caption: 'The tower' },
    second,
  ]);
});

it("keeps someone else's newer credit when it saves a caption", async () => {
  await editFirstImage({ credit: 'Grace' });

  expect(await editFirstImage({ caption: 'The tower' })).toMatchObject({ credit: 'Grace' });
});

it("refuses a caption over someone else's newer one", async () => {
  await editFirstImage({ caption: 'The tower' });

  await expect(editFirstImage({ caption: 'The gate' })).rejects.toThrow(ConflictError);
});

it('reorders the images', async () => {
  await reorderPlaceImages(database, PLACE_ID, [second.id, first.id]);

  expect(await listPlaceImages(database, PLACE_ID)).toMatchObject([
    { id: second.id },
    { id: first.id },
  ]);
});

it('rejects an order that omits an image', async () => {
  await expect(reorderPlaceImages(database, PLACE_ID, [second.id])).rejects.toThrow(ConflictError);
});

it('deletes the files of a removed image', async () => {
  await removePlaceImage(database, first.id);

  await expect(getStoredFile(database, first.fileName)).rejects.toThrow(NotFoundError);
});

it('keeps a file that another place still shows', async () => {
  await addImage('red', 'place-2');

  await removePlaceImage(database, first.id);

  expect(await getStoredFile(database, first.fileName)).toMatchObject({
    contentType: 'image/jpeg',
  });
});

it.each([
  ['an addition', () => addImage('green')],
  ['an update', () => editFirstImage({ credit: null })],
  ['a reordering', () => reorderPlaceImages(database, PLACE_ID, [second.id, first.id])],
  ['a removal', () => removePlaceImage(database, first.id)],
])('puts the place into the next delta after %s', async (_, changeImages) => {
  const { version } = await getCurrentRevision(database);

  await changeImages();

  expect(await loadPlaceRecords(database, [PLACE_ID])).toMatchObject([
    { contentVersion: version + 1 },
  ]);
});
