import { buildNearbyPlace, buildOpeningHours, buildPlace } from '@lookabout/domain/test';
import { screen } from '@testing-library/react-native';
import { renderApp } from '../../../test/render-app';
import { enterText, getTexts, pressControl } from '../../../test/screen-actions';

const SEVEN_MUSEUMS = [1, 2, 3, 4, 5, 6, 7].map((number) => buildNearbyPlace(`#${number}`));
const MIXED_PLACES = [
  buildNearbyPlace('#museum', { categoryId: 'museum' }),
  buildNearbyPlace('#pharmacy', { categoryId: 'pharmacy', isBusiness: true }),
  buildNearbyPlace('#toilets', { categoryId: 'toilets' }),
];

function renderList(content, options = {}) {
  return renderApp({ content, tab: 'List', ...options });
}

function getListedNames() {
  return getTexts(/^#/).sort();
}

describe('sections', () => {
  it('shows five rows of a longer section', async () => {
    await renderList({ places: SEVEN_MUSEUMS });

    expect(getListedNames()).toHaveLength(5);
  });

  it('shows every row after "Show all"', async () => {
    await renderList({ places: SEVEN_MUSEUMS });

    await pressControl('Show all 7');

    expect(getListedNames()).toHaveLength(7);
  });

  it('names an unnamed place after its category, in the language of the app', async () => {
    await renderList(
      { places: [buildPlace({ name: '', categoryId: 'toilets' })] },
      { settings: { language: 'de' } },
    );

    expect(screen.getByRole('button', { name: /Toiletten/ })).toHaveTextContent(/Toiletten0 m/);
  });
});

describe('filter', () => {
  it('includes the sub-categories of a selected category', async () => {
    await renderList({ places: MIXED_PLACES });

    await pressControl('Facilities', 'checkbox');

    expect(getListedNames()).toEqual(['#pharmacy', '#toilets']);
  });

  it('reaches a sub-category in two taps', async () => {
    await renderList({ places: MIXED_PLACES });

    await pressControl('Facilities', 'checkbox');
    await pressControl('Toilets', 'checkbox');

    expect(getListedNames()).toEqual(['#toilets']);
  });

  it('keeps the category filter across a launch', async () => {
    const app = await renderList({ places: MIXED_PLACES });
    await pressControl('Sights', 'checkbox');

    await app.relaunchApp({ tab: 'List' });

    expect(getListedNames()).toEqual(['#museum']);
  });

  it('ignores a stored category that no longer exists', async () => {
    await renderList({ places: MIXED_PLACES }, { settings: { activeCategoryIds: ['deleted'] } });

    expect(getListedNames()).toHaveLength(3);
  });

  it('lists open places under "Open now" and counts those with unknown hours', async () => {
    const openingHours = [
      buildOpeningHours({ placeId: '#museum', weekday: 1 }),
      buildOpeningHours({ placeId: '#pharmacy', weekday: 2 }),
    ];
    await renderList({ places: MIXED_PLACES, openingHours });

    await pressControl('Open now', 'checkbox');

    expect(getListedNames()).toEqual(['#museum']);
    expect(screen.getByText('1 place with unknown hours is hidden')).toBeVisible();
  });
});

describe('no match', () => {
  it('searches a suggested spelling', async () => {
    await renderList({ places: [buildPlace({ name: 'Town Museum' })] });
    await enterText('Search Testford', 'musem');
    expect(screen.getByText('No places match')).toBeVisible();

    await pressControl('Museum');

    expect(screen.getByText('Town Museum')).toBeVisible();
  });

  it('clears the query and the filter', async () => {
    await renderList({ places: MIXED_PLACES }, { settings: { activeCategoryIds: ['sights'] } });
    await enterText('Search Testford', 'toilets');

    await pressControl('Clear filters');

    expect(getListedNames()).toHaveLength(3);
  });
});

describe('open-now badge', () => {
  const openingHours = [buildOpeningHours({ weekday: 1 }), buildOpeningHours({ weekday: 2 })];

  it.each([
    ['2027-01-11T12:00+01:00', /Openuntil 18:00/],
    ['2027-01-11T17:00+01:00', /Closes soon18:00/],
    ['2027-01-11T12:00-05:00', /Closedopens Tue 09:00/],
  ])('at %s shows %s in the time zone of the town', async (time, expectedText) => {
    await renderList({ openingHours }, { time });

    expect(screen.getByRole('button', { name: /Town Museum/ })).toHaveTextContent(expectedText);
  });

  it('changes with the minute', async () => {
    const app = await renderList({ openingHours }, { time: '2027-01-11T08:59:30+01:00' });

    await app.advanceTime(30_000);

    expect(screen.getByText('Open')).toBeVisible();
  });

  it('says "Hours unknown" without hours', async () => {
    await renderList({ openingHours: [] });

    expect(screen.getByText('Hours unknown')).toBeVisible();
  });
});

describe('shopping guide', () => {
  const places = [
    ...MIXED_PLACES,
    buildNearbyPlace('#books', { categoryId: 'books', isBusiness: true }),
  ];

  it('lists all businesses, whatever the filter of the tabs', async () => {
    await renderList({ places }, { settings: { activeCategoryIds: ['sights'] } });

    await pressControl('Shopping guide');

    expect(getListedNames()).toEqual(['#books', '#pharmacy']);
  });

  it('filters by sub-category', async () => {
    await renderList({ places });
    await pressControl('Shopping guide');

    await pressControl('Books', 'checkbox');

    expect(getListedNames()).toEqual(['#books']);
  });
});
