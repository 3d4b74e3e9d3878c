import type { BrowserContextOptions, Page } from 'playwright-core';
import { afterAll, describe, expect, inject, it, onTestFinished } from 'vitest';
import { findSeriousViolations } from '../../browser/accessibility';
import { launchChromium } from '../../browser/chromium';
import { VIEWPORTS } from '../../browser/phone';

const { apiUrl } = inject('previewUrls');
const browser = await launchChromium();
afterAll(() => browser.close());

const { features } = await (await fetch(`${apiUrl}/places.geojson`)).json();

function findPlacePath(name: string) {
  return `/places/${features.find(({ properties }) => properties.name.includes(name)).id}`;
}

const CASTLE_PATH = findPlacePath('Withenford Castle');

async function openPage(path: string, options: BrowserContextOptions = {}) {
  const page = await browser.newPage({ baseURL: apiUrl, locale: 'en-GB', ...options });
  onTestFinished(() => page.close());
  await page.goto(path);
  return page;
}

function getPageWidth(page: Page) {
  return page.evaluate(() => document.documentElement.scrollWidth);
}

describe.each([
  ['the town page', '/'],
  ['the shopping guide', '/shopping'],
  ['a search without a match', '/?q=musem'],
  ['a place with photos', CASTLE_PATH],
  ['a place with a long name and no photo', findPlacePath('Worshipful Company')],
  ['the privacy policy', '/privacy'],
  ['the page of an unknown path', '/unknown'],
])('%s', (_name, path) => {
  it('has no serious axe violation', async () => {
    const page = await openPage(path);

    expect(await findSeriousViolations(page)).toEqual([]);
  });

  it('fits a small phone in German', async () => {
    const page = await openPage(path, { viewport: VIEWPORTS.small, locale: 'de-DE' });

    expect(await getPageWidth(page)).toBe(VIEWPORTS.small.width);
  });
});

it('has no serious axe violation in the dark theme', async () => {
  const page = await openPage(CASTLE_PATH, { colorScheme: 'dark' });

  expect(await findSeriousViolations(page)).toEqual([]);
});

it('loads the fonts, photos and map of a place from its own origin', async () => {
  const page = await openPage(CASTLE_PATH);
  await page.getByRole('link', { name: 'Larger map' }).scrollIntoViewIfNeeded();
  await page.waitForLoadState('networkidle');

  const responses = await Promise.all((await page.requests()).map((request) => request.response()));
  const sources = responses.map((response) => {
    const { origin, pathname } = new URL(response!.url());
    return `${response!.status()} ${origin}/${pathname.split('/')[1]}`;
  });

  const expectedDirectories = ['places', 'assets', 'files', 'tiles'];
  expect(new Set(sources)).toEqual(
    new Set(expectedDirectories.map((name) => `200 ${apiUrl}/${name}`)),
  );
});

describe('without JavaScript', () => {
  it('leads from a search to the hours of a place', async () => {
    const page = await openPage('/', { javaScriptEnabled: false });

    await page.getByRole('searchbox').fill('lloyd');
    await page.getByRole('button', { name: 'Search' }).click();
    await page.getByRole('link', { name: 'Lloyd & Rao Pharmacy' }).click();

    expect(await page.getByRole('row').first().innerText()).toContain('today');
  });

  it('slides to the photo of a thumbnail', async () => {
    const page = await openPage(CASTLE_PATH, { javaScriptEnabled: false });
    const photos = page.getByRole('figure');
    const visibleBox = await photos.first().boundingBox();

    await page.getByRole('link', { name: 'Photo 3 of 4' }).click();

    await expect
      .poll(async () => (await photos.nth(2).boundingBox())?.x)
      .toBeCloseTo(visibleBox!.x, -1);
  });

  it('credits a photo', async () => {
    const page = await openPage(CASTLE_PATH, { javaScriptEnabled: false });

    expect(await page.getByRole('figure').first().innerText()).toContain('Withenford Town Council');
  });
});
