import { describe, expect, it } from 'vitest';
import { setUpApp } from '../../../test/scoped-fixtures';
import { storeTown } from '../../../test/store-content';
import { storePlaces } from '../../../test/store-places';
import { fetchPage, setUpGuide } from '../../../test/web-guide';

it('shows an edit on the next request', async () => {
  const { database, getPage } = await setUpGuide({ name: 'Old name' });
  await getPage('/places/place-1');

  await storePlaces(database, { name: 'New name' });

  expect((await getPage('/places/place-1')).heading).toBe('New name');
});

it.each([
  ['/privacy', 'privacyPolicy'],
  ['/legal', 'legalNotice'],
])('publishes %s from %s', async (path, field) => {
  const { database, getPage } = await setUpGuide({});
  await storeTown(database, { [field]: 'First paragraph\n\nSecond paragraph' });

  expect((await getPage(path)).text).toContain('First paragraph\n\nSecond paragraph');
});

describe.each(['<script>alert(1)</script>', '"><!--<SCRIPT></title></ScRiPt ><img src=x>'])(
  'the text %s',
  (text) => {
    it.each(['/', '/shopping', '/places/place-1'])('stays text in the name on %s', async (path) => {
      const { getPage } = await setUpGuide({ name: text, isBusiness: true });

      const page = await getPage(path);

      expect(page.getTexts('h1, h3')).toContain(text);
      expect(page.getTexts('script:not([type]), img[src=x]')).toEqual([]);
    });

    it('stays text in the JSON-LD', async () => {
      const { getPage } = await setUpGuide({ name: text });

      expect((await getPage('/places/place-1')).getStructuredData().name).toBe(text);
    });

    it('stays text in the search field', async () => {
      const { getPage } = await setUpGuide({});

      const page = await getPage(`/?q=${encodeURIComponent(text)}`);

      expect(page.getAttribute('[type=search]', 'value')).toBe(text);
    });
  },
);

describe('Accept-Language', () => {
  it.each([
    ['de-CH', 'Toiletten'],
    ['es, fr;q=0.8, en;q=0.5', 'Toilettes'],
    ['ja', 'Toilets'],
  ])('"%s" titles an unnamed place "%s"', async (acceptLanguage, expectedTitle) => {
    const { getPage } = await setUpGuide({ name: '', categoryId: 'toilets' });

    const page = await getPage('/places/place-1', { 'Accept-Language': acceptLanguage });

    expect(page.heading).toBe(expectedTitle);
  });

  it('is declared to caches, also on a compressed page', async () => {
    const { app } = await setUpGuide({});

    const { headers } = await app.inject({ url: '/', headers: { 'Accept-Encoding': 'gzip' } });

    expect(headers.vary).toContain('Accept-Language');
  });
});

describe('a status page', () => {
  it.each([
    ['/places/unknown', 404],
    ['/?category=unknown', 404],
    ['/privacy', 404],
    ['/unknown/path', 404],
    ['/shopping?page=0', 400],
  ])('answers %s with %i', async (path, statusCode) => {
    const { getPage } = await setUpGuide({});

    expect(await getPage(path)).toMatchObject({ statusCode, heading: 'Page not found' });
  });

  it('answers 410 for a deleted place, without its name', async () => {
    const { getPage } = await setUpGuide({ name: 'Abbey', deleted: true });

    const page = await getPage('/places/place-1');

    expect(page.statusCode).toBe(410);
    expect(page.text).not.toContain('Abbey');
  });

  it('announces the guide before a town exists', async () => {
    const { app } = await setUpApp();

    expect((await fetchPage(app, '/')).heading).toBe('This guide is being prepared');
  });

  it('asks a rate-limited visitor to try again', async () => {
    const { app } = await setUpApp({ rateLimitPerMinute: 1 });
    await fetchPage(app, '/');

    const page = await fetchPage(app, '/');

    expect(page).toMatchObject({ statusCode: 429, text: expect.stringContaining('Try again') });
  });

  it('is not sent to an API client', async () => {
    const { app } = await setUpApp();

    expect((await app.inject('/unknown')).json()).toMatchObject({ error: 'Not Found' });
  });
});
