import { createHash } from 'node:crypto';
import { gunzipSync } from 'node:zlib';
import { contentFeedSchema } from '@lookabout/domain';
import { buildOpeningHours, buildPlace, buildSpecialHours } from '@lookabout/domain/test';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { setUpApp } from '../../../test/scoped-fixtures';
import { storeImage, storeTown } from '../../../test/store-content';
import { storePlaces } from '../../../test/store-places';
import type { Database } from '../../core/database';
import { writeContent } from '../../services/content-transaction';
import { replaceArchives } from '../../services/package-archives';
import type { App } from '../router';

let app: App;
let database: Database;

beforeEach(async () => {
  ({ app, database } = await setUpApp());
});

async function getFeed(query = 'since=0') {
  const response = await app.inject(`/content?${query}`);
  return contentFeedSchema.parse(response.json());
}

describe('a full snapshot', () => {
  it('is empty at version 0 for a new database', async () => {
    expect(await getFeed()).toEqual({
      contentVersion: 0,
      revisionId: null,
      isFullSnapshot: true,
      town: null,
      categories: [],
      places: [],
      openingHours: [],
      specialHours: [],
      images: [],
      offlinePackage: null,
    });
  });

  it('publishes a place without its internal fields', async () => {
    await storePlaces(database, { osmId: 'node/1', editedFields: ['name'] });

    const response = await app.inject('/content');

    expect(response.json().places).toEqual([buildPlace({ updatedAt: expect.any(String) })]);
  });

  it('lists weekly and special hours', async () => {
    const schedule = { openingHours: [buildOpeningHours()], specialHours: [buildSpecialHours()] };
    await storePlaces(database, schedule);

    expect(await getFeed()).toMatchObject(schedule);
  });

  it('omits deleted places', async () => {
    await storePlaces(database, { deleted: true });

    expect((await getFeed()).places).toEqual([]);
  });

  it('lists image ids in gallery order', async () => {
    await storePlaces(database, {});
    await storeImage(database, { id: 'a', sortOrder: 1 });
    await storeImage(database, { id: 'b', sortOrder: 0 });

    expect((await getFeed()).places[0].imageIds).toEqual(['b', 'a']);
  });

  it('gives each image absolute URLs and byte sizes', async () => {
    await storePlaces(database, {});
    const image = await storeImage(database);

    expect((await getFeed()).images[0]).toMatchObject({
      url: `http://guide.example/files/${image.fileName}`,
      byteSize: 'photo image-1'.length,
      thumbnailUrl: `http://guide.example/files/${image.thumbnailFileName}`,
      thumbnailByteSize: 'thumbnail image-1'.length,
    });
  });

  it('describes the archives of the offline package', async () => {
    const content = Buffer.from('graph');
    const sha256 = createHash('sha256').update(content).digest('hex');
    await writeContent(database, (change) =>
      replaceArchives(change, 'graph', [{ theme: null, content }]),
    );

    expect((await getFeed()).offlinePackage?.archives).toEqual([
      {
        kind: 'graph',
        theme: null,
        url: `http://guide.example/files/${sha256}.zip`,
        byteSize: 5,
        sha256,
      },
    ]);
  });

  it('links only the legal pages that have a text', async () => {
    await storeTown(database, { privacyPolicy: 'We store no positions.' });

    expect((await getFeed()).town).toMatchObject({
      privacyPolicyUrl: 'http://guide.example/privacy',
      legalNoticeUrl: null,
    });
  });
});

describe('a delta', () => {
  it('holds only the places changed after the given revision', async () => {
    await storePlaces(database, { id: 'unchanged' }, { id: 'renamed' });
    const { revisionId } = await getFeed();
    await storePlaces(database, { id: 'renamed', name: 'City Museum' });

    expect(await getFeed(`since=1&revisionId=${revisionId}`)).toMatchObject({
      contentVersion: 2,
      isFullSnapshot: false,
      places: [{ id: 'renamed', name: 'City Museum' }],
    });
  });

  it('holds all categories and no place when nothing changed', async () => {
    await storePlaces(database, {});
    const { categories } = await getFeed();

    expect(await getFeed('since=1')).toMatchObject({ categories, places: [] });
  });

  it('holds the unchanged hours of a place that got an image', async () => {
    await storePlaces(database, { openingHours: [buildOpeningHours()] });
    await storeImage(database);

    expect((await getFeed('since=1')).openingHours).toEqual([buildOpeningHours()]);
  });

  it('holds a deleted place as a tombstone without content', async () => {
    const place = { phone: '+49 30 23125000', openingHours: [buildOpeningHours()] };
    await storePlaces(database, place);
    await storeImage(database);
    await storePlaces(database, { ...place, deleted: true });

    expect(await getFeed('since=2')).toMatchObject({
      places: [{ id: 'place-1', deleted: true, name: '', phone: null, lat: 0, imageIds: [] }],
      openingHours: [],
      images: [],
    });
  });
});

describe('an unknown revision', () => {
  it.each([
    ['a version ahead of the server', 'since=2'],
    ['a version beyond 32 bits', 'since=9999999999'],
    ['a version with another revisionId', 'since=1&revisionId=other'],
  ])('answers %s with a full snapshot that includes tombstones', async (_case, query) => {
    await storePlaces(database, {}, { deleted: true });

    expect(await getFeed(query)).toMatchObject({
      isFullSnapshot: true,
      places: [{ deleted: false }, { deleted: true }],
    });
  });
});

describe('the response', () => {
  it('states the decoded length of its gzip body', async () => {
    await storePlaces(database, { name: 'Brückentor' });

    const response = await app.inject({
      url: '/content',
      headers: { 'Accept-Encoding': 'br, gzip' },
    });

    expect(Number(response.headers['x-uncompressed-length'])).toBe(
      gunzipSync(response.rawPayload).length,
    );
  });

  it('is not compressed for a client that refuses gzip', async () => {
    const response = await app.inject({
      url: '/content',
      headers: { 'Accept-Encoding': 'gzip;q=0' },
    });

    expect(response.json().contentVersion).toBe(0);
  });

  it.each(['gzip', 'identity'])(
    'is 304 for the current ETag with encoding %s',
    async (encoding) => {
      const { etag } = (await app.inject('/content')).headers;

      const response = await app.inject({
        url: '/content',
        headers: { 'If-None-Match': etag, 'Accept-Encoding': encoding },
      });

      expect(response).toMatchObject({ statusCode: 304, body: '' });
    },
  );

  it('is 200 for the ETag of an earlier version', async () => {
    const { etag } = (await app.inject('/content')).headers;
    await storePlaces(database, {});

    const response = await app.inject({ url: '/content', headers: { 'If-None-Match': etag } });

    expect(response.statusCode).toBe(200);
  });

  it('is built once for concurrent requests', async () => {
    const transaction = vi.spyOn(database, 'transaction');

    await Promise.all([getFeed(), getFeed(), getFeed()]);

    expect(transaction).toHaveBeenCalledOnce();
  });

  it.each(['-1', '1.5', 'abc', '', '1e3', '1&since=2', '9'.repeat(30)])(
    'is 400 for since=%s',
    async (since) => {
      const response = await app.inject(`/content?since=${since}`);

      expect(response.json()).toMatchObject({ error: 'Bad Request', field: 'since' });
    },
  );
});
