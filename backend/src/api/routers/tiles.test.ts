import { beforeEach, expect, it } from 'vitest';
import { setUpApp } from '../../../test/scoped-fixtures';
import { buildTile } from '../../../test/tile-helpers';
import { writeContent } from '../../services/content-transaction';
import { getTileUrlTemplates, storeBaseMap } from '../../services/tile-storage';

let app, database, urlTemplate;

function storeTile(content) {
  const tiles = [buildTile({ zoom: 12, x: 1, y: 2, png: Buffer.from(content) })];
  return writeContent(database, (change) => storeBaseMap(change, { tiles }));
}

function requestTile(address) {
  return app.inject(urlTemplate.replace('{z}/{x}/{y}', address));
}

beforeEach(async () => {
  ({ app, database } = await setUpApp({ rateLimitPerMinute: 1 }));
  await storeTile('first');
  urlTemplate = (await getTileUrlTemplates(database)).light;
});

it('serves a tile as immutable', async () => {
  expect(await requestTile('12/1/2')).toMatchObject({
    body: 'first',
    headers: { 'content-type': 'image/png', 'cache-control': expect.stringContaining('immutable') },
  });
});

it('does not count tiles against the rate limit', async () => {
  await requestTile('12/1/2');

  expect((await requestTile('12/1/2')).statusCode).toBe(200);
});

it('answers 404 for a tile outside the map', async () => {
  expect((await requestTile('12/2/1')).statusCode).toBe(404);
});

it('does not serve a new tile at the URL of a replaced one', async () => {
  await storeTile('second');

  expect((await requestTile('12/1/2')).statusCode).toBe(404);
});

it.each(['18/1/2', '12/one/2', '12/1/99999999999'])('answers 400 for %s', async (address) => {
  expect((await requestTile(address)).statusCode).toBe(400);
});
