import { offsetCoordinate } from '@lookabout/domain';
import { buildNearbyPlace, buildOpeningHours, TOWN_CENTER } from '@lookabout/domain/test';
import { fireEvent, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { flushPendingWork, openTab, renderApp } from '../../../test/render-app';
import { enterText, pressControl } from '../../../test/screen-actions';

const MUSEUM = buildNearbyPlace('Town Museum', { distanceM: 450 });
const CAFE = buildNearbyPlace('Corner Café', { categoryId: 'cafe', bearingDeg: 180 });
const DISTANT_PHARMACY = buildNearbyPlace('Hill Pharmacy', {
  categoryId: 'pharmacy',
  distanceM: 3000,
});
const FAR_POSITION = offsetCoordinate(TOWN_CENTER, 0, 80_000);
const SEARCH_LABEL = 'Search Testford';

function renderMap(options = {}, places = [MUSEUM, CAFE, DISTANT_PHARMACY]) {
  const openingHours = places.map(({ id }) => buildOpeningHours({ placeId: id }));
  return renderApp({ content: { places, openingHours }, ...options });
}

function buildCafeRow(spacingM: number) {
  return [0, 1, 2, 3].map((index) =>
    buildNearbyPlace(`Café ${index}`, { categoryId: 'cafe', distanceM: index * spacingM }),
  );
}

/** Covers the search's debounce, the camera's animation and its report. */
async function waitForCamera() {
  for (let step = 0; step < 4; step++) await flushPendingWork();
}

function queryButton(name: string | RegExp) {
  return screen.queryByRole('button', { name });
}

function queryCard() {
  return screen.queryByHintText('Opens the details');
}

describe('card', () => {
  it('shows name, category, distance and open state of a pressed pin', async () => {
    await renderMap();

    await pressControl('Town Museum');

    expect(queryCard()).toHaveTextContent(/Town MuseumMuseum · 450 mOpenuntil 18:00/);
  });

  it('opens with a haptic', async () => {
    const app = await renderMap();

    await pressControl('Town Museum');

    expect(app.system.playHaptic).toHaveBeenCalledTimes(1);
  });

  it('opens Place detail', async () => {
    await renderMap();
    await pressControl('Town Museum');

    fireEvent.press(queryCard()!);

    expect(await screen.findByText('Report wrong information')).toBeVisible();
  });

  it('starts directions', async () => {
    await renderMap();
    await pressControl('Town Museum');

    await pressControl('Directions');

    expect(await screen.findByTestId('route-line')).toBeVisible();
  });

  it('saves a favourite', async () => {
    await renderMap();
    await pressControl('Town Museum');

    await pressControl('Add to favourites');
    await openTab('Favourites');

    expect(screen.getByText('Town Museum')).toBeVisible();
  });

  it('closes on a press on the base map', async () => {
    await renderMap();
    await pressControl('Town Museum');

    fireEvent.press(screen.getByTestId('base-map'));

    expect(queryCard()).toBeNull();
  });

  it('closes on the back button', async () => {
    const app = await renderMap();
    await pressControl('Town Museum');

    await app.system.pressBackButton();

    expect(queryCard()).toBeNull();
  });

  it('closes when a sync removes its place', async () => {
    const app = await renderMap();
    await pressControl('Town Museum');
    app.contentApi.deletePlace(MUSEUM.id);

    await openTab('More');
    await pressControl('Sync now');
    await openTab('Map');

    expect(queryCard()).toBeNull();
  });
});

describe('clusters', () => {
  it('splits a pressed cluster', async () => {
    await renderMap({}, buildCafeRow(25));

    await pressControl('Group of 4 places');
    await waitForCamera();

    expect(screen.getAllByRole('button', { name: /^Café/ })).toHaveLength(2);
  });

  it('offers a list of the places at one coordinate', async () => {
    await renderMap({}, buildCafeRow(0));

    await pressControl('Group of 4 places');
    await pressControl(/Café 2/);

    expect(queryCard()).toHaveTextContent(/Café 2/);
  });

  it('shows the selected place in place of its cluster', async () => {
    await renderMap({}, buildCafeRow(0));

    await pressControl('Group of 4 places');
    await pressControl(/Café 2/);

    expect(queryButton('Café 2 and 3 more places')).toBeVisible();
  });

  it('keeps the pin of a prominent sight', async () => {
    await renderMap({}, [...buildCafeRow(10), buildNearbyPlace('Town Museum', { distanceM: 40 })]);

    await pressControl('Town Museum and 4 more places');

    expect(queryCard()).toHaveTextContent(/Town Museum/);
  });
});

describe('search', () => {
  async function submitQuery(query: string) {
    await enterText(SEARCH_LABEL, query);
    fireEvent(screen.getByLabelText(SEARCH_LABEL), 'submitEditing');
    await flushPendingWork();
  }

  it('hides the pins that do not match', async () => {
    await renderMap();

    await enterText(SEARCH_LABEL, 'cafe');

    expect(queryButton('Town Museum')).toBeNull();
  });

  it('brings a match into view', async () => {
    await renderMap();

    await enterText(SEARCH_LABEL, 'pharmacy');
    await waitForCamera();

    expect(screen.getByLabelText('Hill Pharmacy')).toBeVisible();
  });

  it('opens the card of a picked match', async () => {
    await renderMap();
    await enterText(SEARCH_LABEL, 'cafe');

    fireEvent.press(screen.getByText('Corner Café'));

    expect(queryCard()).toHaveTextContent(/Corner Café/);
  });

  it('opens the card of the only match on submit', async () => {
    await renderMap();

    await submitQuery('cafe');

    expect(queryCard()).toHaveTextContent(/Corner Café/);
  });

  it('lists more than three matches behind "Show all"', async () => {
    await renderMap({}, buildCafeRow(100));
    await enterText(SEARCH_LABEL, 'cafe');

    await pressControl('Show all 4');

    expect(screen.getByText('Café 3')).toBeVisible();
  });

  it('reduces several matches to their count on submit', async () => {
    await renderMap({}, buildCafeRow(100));

    await submitQuery('cafe');

    expect(screen.getByText('4 places')).toBeVisible();
  });

  it('offers a close spelling when no place matches', async () => {
    await renderMap();
    await enterText(SEARCH_LABEL, 'musem');

    await pressControl('Museum');

    expect(screen.getByLabelText('Town Museum')).toBeVisible();
  });
});

describe('filter', () => {
  it('hides the pins of other categories', async () => {
    await renderMap();

    await pressControl('Food and drink', 'checkbox');

    expect(queryButton('Town Museum')).toBeNull();
  });

  it('moves to the nearest matches when none is in view', async () => {
    await renderMap();

    await pressControl('Facilities', 'checkbox');
    await waitForCamera();

    expect(queryButton('Hill Pharmacy')).toBeVisible();
  });
});

describe('location', () => {
  it("shows the user's dot", async () => {
    await renderMap();

    expect(screen.getByLabelText('Your position')).toBeVisible();
  });

  it.each([
    [{ locationPermission: 'undetermined' }, /^Use your location/],
    [{ locationPermission: 'denied' }, /^Turn on location/],
    [{ hasLocationServices: false }, /^Turn on location/],
    [{ position: null }, /^Finding your position/],
  ])('shows a banner and no dot with %j', async (options, expectedText) => {
    await renderMap(options);

    expect(screen.getByText(expectedText)).toBeVisible();
    expect(screen.queryByLabelText('Your position')).toBeNull();
  });

  it('labels an inaccurate position', async () => {
    await renderMap({ position: { ...TOWN_CENTER, accuracyM: 150 } });

    expect(screen.getByText('position approximate')).toBeVisible();
  });

  it('asks for the permission on the locate button', async () => {
    await renderMap({ locationPermission: 'undetermined' });

    await pressControl('Show my position');

    expect(await screen.findByLabelText('Your position')).toBeVisible();
  });

  it('moves to the first fix', async () => {
    const app = await renderMap({ position: null });

    await app.location.setPosition(DISTANT_PHARMACY);
    await waitForCamera();

    expect(queryButton('Hill Pharmacy')).toBeVisible();
  });

  it('does not follow later fixes', async () => {
    const app = await renderMap();

    await app.location.setPosition(DISTANT_PHARMACY);
    await waitForCamera();

    expect(queryButton('Hill Pharmacy')).toBeNull();
  });

  it('moves to the user on the locate button', async () => {
    const app = await renderMap();
    await app.location.setPosition(DISTANT_PHARMACY);

    await pressControl('Show my position');
    await waitForCamera();

    expect(queryButton('Hill Pharmacy')).toBeVisible();
  });

  it('opens on the town for a user far from it', async () => {
    await renderMap({ position: FAR_POSITION });

    await waitForCamera();

    expect(queryButton('Town Museum')).toBeVisible();
  });

  it('tells a user far from town why the locate button shows the town', async () => {
    await renderMap({ position: FAR_POSITION });

    await pressControl('Show my position');

    expect(screen.getByText('You are 80.0 km away, so the map shows the town.')).toBeVisible();
  });
});

describe('navigation', () => {
  it('selects and centres the place of "Show on the map", even if the filter hides it', async () => {
    await renderMap({ placeId: DISTANT_PHARMACY.id, settings: { activeCategoryIds: ['food'] } });

    await pressControl('Show on the map');
    await waitForCamera();

    expect(queryCard()).toHaveTextContent(/Hill Pharmacy/);
    expect(screen.getByLabelText('Hill Pharmacy')).toBeVisible();
  });

  it('does not reopen a closed card on a return to the tab', async () => {
    await renderMap({ placeId: MUSEUM.id });
    await pressControl('Show on the map');
    await pressControl('Close card');

    await openTab('List');
    await openTab('Map');

    expect(queryCard()).toBeNull();
  });

  it('shows the same place a second time', async () => {
    await renderMap({ placeId: MUSEUM.id });
    await pressControl('Show on the map');
    await pressControl('Close card');

    await openTab('List');
    await pressControl(/Town Museum/);
    await pressControl('Show on the map');

    expect(queryCard()).toHaveTextContent(/Town Museum/);
  });

  it('leads from a long press to Look around', async () => {
    await renderMap();
    fireGestureHandler(getByGestureTestId('map-long-press'));
    await flushPendingWork();

    await pressControl('Look around from here');

    expect(screen.getByRole('heading', { name: /Look around/ })).toBeVisible();
  });
});

it('shows the "Offline" pill without a connection', async () => {
  const app = await renderMap();

  await app.network.setConnection('offline');

  expect(screen.getByText('Offline')).toBeVisible();
});
