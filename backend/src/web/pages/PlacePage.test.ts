import { offsetCoordinate } from '@lookabout/domain';
import { buildSchedule, buildSpecialHours, TOWN_CENTER } from '@lookabout/domain/test';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { storeImage } from '../../../test/store-content';
import { setUpGuide } from '../../../test/web-guide';

const PLACE_PATH = '/places/place-1';
const MONDAY_NOON = '2027-01-11T12:00+01:00';

beforeEach(() => {
  vi.setSystemTime(MONDAY_NOON);
});

async function getPlacePage(...places: Parameters<typeof setUpGuide>) {
  return (await setUpGuide(...places)).getPage(PLACE_PATH);
}

describe('hours', () => {
  it.each([
    ['2027-01-11T13:00+01:00', 'Open until 18:00'],
    ['2027-01-11T17:30+01:00', 'Closes soon 18:00'],
    ['2027-01-11T18:00+01:00', 'Closed opens Tue 09:00'],
  ])('of cached content read at %s as "%s"', async (time, expectedText) => {
    const { getPage } = await setUpGuide(buildSchedule({ weekday: 1 }, { weekday: 2 }));
    await getPage(PLACE_PATH);

    vi.setSystemTime(time);

    expect((await getPage(PLACE_PATH)).text).toContain(expectedText);
  });

  it('start with today', async () => {
    const page = await getPlacePage(buildSchedule({ weekday: 1 }));

    expect(page.getTexts('tr').slice(0, 2)).toEqual([
      'Monday · today 09:00–18:00',
      'Tuesday Closed',
    ]);
  });

  it('include a coming exception', async () => {
    const holiday = { startDate: '2027-05-01', endDate: '2027-05-01', note: 'May Day' };

    const page = await getPlacePage({ specialHours: [buildSpecialHours(holiday)] });

    expect(page.getTexts('th, td')).toEqual(['1 May 2027 May Day', 'Closed']);
  });

  it('are shown as written when they are free text', async () => {
    expect((await getPlacePage({ hoursText: 'By appointment' })).text).toContain('By appointment');
  });
});

describe('links', () => {
  it('lead into the app', async () => {
    const page = await getPlacePage({});

    expect(page.getLinkUrl('Open in the app')).toBe('lookabout://places/place-1');
  });

  it.each([
    ['phone', '+49 6221 123', 'tel:+496221123'],
    ['email', 'info@museum.example', 'mailto:info@museum.example'],
    ['website', 'museum.example', 'https://museum.example'],
    ['website', 'javascript:alert(1)', undefined],
  ])('turn the %s "%s" into %s', async (field, text, expectedUrl) => {
    expect((await getPlacePage({ [field]: text })).getLinkUrl(text)).toBe(expectedUrl);
  });

  it('reach a place whose id has reserved characters', async () => {
    const { getPage } = await setUpGuide({ id: 'node/1?ü #', name: 'Abbey' });
    const placeUrl = (await getPage('/')).getLinkUrl('Abbey')!;

    expect((await getPage(placeUrl)).heading).toBe('Abbey');
  });
});

it('lists the named places nearby, nearest first', async () => {
  const page = await getPlacePage(
    {},
    { name: 'Abbey', ...offsetCoordinate(TOWN_CENTER, 0, 300) },
    { name: 'Tower', ...offsetCoordinate(TOWN_CENTER, 90, 100) },
    { name: 'Farm', ...offsetCoordinate(TOWN_CENTER, 0, 2000) },
    { name: '' },
  );

  expect(page.placeNames).toEqual(['Tower', 'Abbey']);
});

describe('metadata', () => {
  it('has the canonical URL', async () => {
    const page = await getPlacePage({});

    expect(page.getAttribute('[rel=canonical]', 'href')).toBe(`http://guide.example${PLACE_PATH}`);
  });

  it('has the absolute URL of the first photo', async () => {
    const { database, getPage } = await setUpGuide({});
    const { fileName } = await storeImage(database);

    const imageUrl = (await getPage(PLACE_PATH)).getAttribute('[property="og:image"]', 'content');

    expect(imageUrl).toBe(`http://guide.example/files/${fileName}`);
  });

  it.each([
    ['cafe', 'CafeOrCoffeeShop'],
    ['books', 'Store'],
    ['taxi', 'Place'],
  ])('gives the category %s the schema.org type %s', async (categoryId, expectedType) => {
    expect((await getPlacePage({ categoryId })).getStructuredData()['@type']).toBe(expectedType);
  });

  it.each(['24:00', '00:00'])('describes 00:00–%s as the whole day', async (closes) => {
    const page = await getPlacePage(buildSchedule({ weekday: 7, opens: '00:00', closes }));

    expect(page.getStructuredData().openingHoursSpecification).toMatchObject([
      { dayOfWeek: 'Sunday', opens: '00:00', closes: '23:59' },
    ]);
  });
});
