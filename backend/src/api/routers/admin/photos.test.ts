import { beforeEach, expect, it } from 'vitest';
import { setUpConsoleApi, type ConsoleApi } from '../../../../test/console-client';
import { buildPng } from '../../../../test/photo-builder';
import { storeImage } from '../../../../test/store-content';
import { storePlaces } from '../../../../test/store-places';

let api: ConsoleApi;

beforeEach(async () => {
  api = await setUpConsoleApi();
  await storePlaces(api.database, {});
});

async function listPhotos() {
  return (await api.getJson('/places/place-1')).photos;
}

it('serves the thumbnail of an uploaded photo', async () => {
  await api.uploadFile('/places/place-1/photos?fileName=front.png', await buildPng());

  const [{ thumbnailUrl }] = await listPhotos();

  expect((await api.app.inject(thumbnailUrl)).headers['content-type']).toBe('image/jpeg');
});

it('refuses a file that is no photo by its name', async () => {
  const response = await api.uploadFile('/places/place-1/photos?fileName=menu.pdf', '%PDF');

  expect(response.json().message).toContain('"menu.pdf" is damaged or is not a photo');
});

it('saves a caption, and a blank credit as null', async () => {
  await storeImage(api.database);

  await api.sendRequest('PUT', '/photos/image-1', {
    fields: { caption: 'The hall', credit: ' ' },
    baseFields: {},
  });

  expect(await listPhotos()).toMatchObject([{ caption: 'The hall', credit: null }]);
});

it('reorders photos', async () => {
  await storeImage(api.database);
  await storeImage(api.database, { id: 'image-2', sortOrder: 1 });

  await api.sendRequest('PUT', '/places/place-1/photo-order', { photoIds: ['image-2', 'image-1'] });

  expect(await listPhotos()).toMatchObject([{ id: 'image-2' }, { id: 'image-1' }]);
});

it('deletes a photo', async () => {
  await storeImage(api.database);

  await api.sendRequest('DELETE', '/photos/image-1');

  expect(await listPhotos()).toEqual([]);
});
