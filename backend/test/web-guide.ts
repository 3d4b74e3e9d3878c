import { load } from 'cheerio';
import type { App } from '../src/api/router';
import type { PlaceRecord } from '../src/services/place-records';
import { setUpApp } from './scoped-fixtures';
import { storeTown } from './store-content';
import { storePlaces } from './store-places';

/** Requests `url` as a browser does, and parses the HTML. */
export async function fetchPage(app: App, url: string, headers: Record<string, string> = {}) {
  const response = await app.inject({ url, headers: { Accept: 'text/html', ...headers } });
  const $ = load(response.body);
  const getTexts = (selector: string) =>
    $(selector)
      .toArray()
      .map((element) => $(element).text().trim());
  return {
    statusCode: response.statusCode,
    headers: response.headers,
    heading: $('h1').text(),
    text: $('main').text(),
    placeNames: getTexts('li h3'),
    getTexts,
    getAttribute: (selector: string, name: string) => $(selector).attr(name),
    getLinkUrl: (text: string) =>
      $('a')
        .filter((_, link) => $(link).text() === text)
        .attr('href'),
    getStructuredData: () => JSON.parse($('script[type="application/ld+json"]').text()),
  };
}

/** An app for one test, with the town Testford and one place per argument. */
export async function setUpGuide(...places: Partial<PlaceRecord>[]) {
  const { app, database } = await setUpApp();
  await storeTown(database);
  await storePlaces(database, ...places);
  const getPage = (url: string, headers?: Record<string, string>) => fetchPage(app, url, headers);
  return { app, database, getPage };
}
