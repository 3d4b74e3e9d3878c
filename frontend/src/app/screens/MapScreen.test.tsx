import { fireEvent, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { flushPendingWork, openTab } from '../../../test/render-app';
import {
  buildCafeRow,
  DISTANT_PHARMACY,
  MUSEUM,
  queryButton,
  queryCard,
  renderMap,
  waitForCamera,
} from '../../../test/render-map';
import { enterText, pressControl } from '../../../test/screen-actions';

const SEARCH_LABEL = 'Search Testford';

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

  it('keeps its content while it closes', async () => {
    await renderMap();
    await pressControl('Town Museum');

    fireEvent.press(screen.getByTestId('base-map'));

    expect(screen.getByText('Directions', { includeHiddenElements: true })).toBeOnTheScreen();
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
