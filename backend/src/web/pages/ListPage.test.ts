import { buildSchedule } from '@lookabout/domain/test';
import { describe, expect, it, vi } from 'vitest';
import { setUpGuide } from '../../../test/web-guide';

const MONDAY_NOON = '2027-01-11T12:00+01:00';
vi.setSystemTime(MONDAY_NOON);

describe('search', () => {
  it('ignores case and accents', async () => {
    const { getPage } = await setUpGuide({ name: 'Brückentor' }, { name: 'Abbey' });

    expect((await getPage('/?q=BRUCKEN')).placeNames).toEqual(['Brückentor']);
  });

  it('lists a match in the name before a match in the address', async () => {
    const { getPage } = await setUpGuide({ name: 'Abbey', street: 'Mill Lane' }, { name: 'Mill' });

    expect((await getPage('/?q=mill')).placeNames).toEqual(['Mill', 'Abbey']);
  });

  it('offers a close spelling when nothing matches', async () => {
    const { getPage } = await setUpGuide({ name: 'Town Museum' });

    const page = await getPage('/?q=musem');

    expect(page.text).toContain('No places match');
    expect(page.getLinkUrl('Museum')).toBe('/?q=Museum');
  });

  it('is excluded from search engines', async () => {
    const { getPage } = await setUpGuide({ name: 'Abbey' });

    expect((await getPage('/?q=abbey')).getAttribute('[name=robots]', 'content')).toBe('noindex');
  });
});

describe('the category filter', () => {
  it('includes sub-categories', async () => {
    const { getPage } = await setUpGuide({ name: 'Beans', categoryId: 'cafe' }, { name: 'Abbey' });

    expect((await getPage('/?category=food')).placeNames).toEqual(['Beans']);
  });

  it('keeps the query and "Open now", and returns to the first page', async () => {
    const { getPage } = await setUpGuide({ categoryId: 'cafe' });

    const page = await getPage('/?q=town&category=food&open=now&page=2');

    expect(page.getLinkUrl('Café')).toBe('/?q=town&category=cafe&open=now');
  });
});

describe('"Open now"', () => {
  it('uses the time zone of the town', async () => {
    const { getPage } = await setUpGuide(
      { name: 'Mornings', ...buildSchedule({ closes: '12:00' }) },
      { name: 'Afternoons', ...buildSchedule({ placeId: 'place-2', opens: '12:00' }) },
    );

    expect((await getPage('/?open=now')).placeNames).toEqual(['Afternoons']);
  });

  it('counts the hidden places with unknown hours', async () => {
    const { getPage } = await setUpGuide({}, {});

    expect((await getPage('/?open=now')).text).toContain('2 places with unknown hours');
  });
});

describe('paging', () => {
  const PLACES = Array.from({ length: 25 }, (_, index) => ({ name: `Museum ${index + 101}` }));

  it('continues after 24 places', async () => {
    const { getPage } = await setUpGuide(...PLACES);
    const firstPage = await getPage('/?category=sights');

    const secondPage = await getPage(firstPage.getLinkUrl('Next')!);

    expect(secondPage.placeNames).toEqual(['Museum 125']);
  });

  it('shows the last page for a number beyond it', async () => {
    const { getPage } = await setUpGuide(...PLACES);

    expect((await getPage('/?category=sights&page=9')).text).toContain('Page 2 of 2');
  });
});

it('lists only businesses in the shopping guide', async () => {
  const { getPage } = await setUpGuide({ name: 'Beans', isBusiness: true }, { name: 'Abbey' });

  expect((await getPage('/shopping')).placeNames).toEqual(['Beans']);
});
