import { load } from 'cheerio';
import { expect, it } from 'vitest';
import { setUpGuide } from '../../../test/web-guide';

async function listSitemapUrls(...places: Parameters<typeof setUpGuide>) {
  const { app } = await setUpGuide(...places);
  const { body } = await app.inject('/sitemap.xml');
  return load(body, { xml: true }).extract({ urls: ['urlset > url > loc'] }).urls;
}

it('lists the pages of the published content', async () => {
  expect(await listSitemapUrls({}, { categoryId: 'cafe', deleted: true })).toEqual([
    'http://guide.example/',
    'http://guide.example/shopping',
    'http://guide.example/?category=museum',
    'http://guide.example/places/place-1',
  ]);
});

it('encodes markup in the id of a place', async () => {
  const markup = '<script>alert(1)</script>';

  expect(await listSitemapUrls({ id: markup, name: markup })).toContain(
    'http://guide.example/places/%3Cscript%3Ealert(1)%3C%2Fscript%3E',
  );
});

it('is named in robots.txt', async () => {
  const { app } = await setUpGuide({});

  const { body } = await app.inject('/robots.txt');

  expect(body).toContain('Sitemap: http://guide.example/sitemap.xml');
});
