import { expect, it } from 'vitest';
import { storeImage } from '../../../test/store-content';
import { storePlaces } from '../../../test/store-places';
import { setUpGuide } from '../../../test/web-guide';

it('has a point with the URLs of the page and the photos', async () => {
  const { app, database } = await setUpGuide({ name: 'Abbey', lat: 49.4, lon: 8.7 });
  const { fileName } = await storeImage(database);

  const { features } = (await app.inject('/places.geojson')).json();

  expect(features).toMatchObject([
    {
      geometry: { type: 'Point', coordinates: [8.7, 49.4] },
      properties: {
        name: 'Abbey',
        page_url: 'http://guide.example/places/place-1',
        photos: [{ url: `http://guide.example/files/${fileName}` }],
      },
    },
  ]);
});

it('drops a place once it is deleted', async () => {
  const { app, database } = await setUpGuide({});
  await app.inject('/places.geojson');

  await storePlaces(database, { deleted: true });

  expect((await app.inject('/places.geojson')).json().features).toEqual([]);
});

it('is served as GeoJSON to any origin', async () => {
  const { app } = await setUpGuide({});

  expect((await app.inject('/places.geojson')).headers).toMatchObject({
    'content-type': expect.stringContaining('application/geo+json'),
    'access-control-allow-origin': '*',
  });
});
