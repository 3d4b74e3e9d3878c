import { gunzipSync } from 'node:zlib';
import { importOsmExtract } from '@lookabout/backend/src/services/osm-import';
import { createTestApp } from '@lookabout/backend/test/test-app';
import { contentFeedSchema, type ContentFeed } from '@lookabout/domain';
import { beforeAll, describe, expect, it } from 'vitest';
import { getSampleDataPath, HAS_SAMPLE_DATA, HEIDELBERG_CENTRE_BOUNDS } from '../../sample-data';

const IMPORT_OPTIONS = {
  filePath: getSampleDataPath('towns/heidelberg.osm.pbf'),
  name: 'Heidelberg',
  timeZone: 'Europe/Berlin',
  countryCode: 'DE',
  region: 'BW',
  bounds: HEIDELBERG_CENTRE_BOUNDS,
  skipTiles: true,
};

describe.skipIf(!HAS_SAMPLE_DATA)('the feed of Heidelberg centre', () => {
  let gzipBody: Buffer;
  let feed: ContentFeed;

  beforeAll(async () => {
    const { app, database, close } = await createTestApp();
    await importOsmExtract(database, IMPORT_OPTIONS, () => undefined);
    gzipBody = (await app.inject({ url: '/content', headers: { 'Accept-Encoding': 'gzip' } }))
      .rawPayload;
    feed = JSON.parse(gunzipSync(gzipBody).toString());
    return close;
  });

  it('matches the schema with which the app validates it', () => {
    expect(contentFeedSchema.safeParse(feed).error).toBeUndefined();
  });

  it('takes at most 150 gzipped bytes a place', () => {
    expect(gzipBody.length / feed.places.length).toBeLessThanOrEqual(150);
  });
});
