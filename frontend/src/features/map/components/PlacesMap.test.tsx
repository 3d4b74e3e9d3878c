import { offsetCoordinate } from '@lookabout/domain';
import { buildNearbyPlace, TOWN_CENTER } from '@lookabout/domain/test';
import { fireEvent, screen } from '@testing-library/react-native';
import {
  buildCafeRow,
  DISTANT_PHARMACY,
  queryButton,
  queryCard,
  renderMap,
  waitForCamera,
} from '../../../../test/render-map';
import { pressControl } from '../../../../test/screen-actions';

const FAR_POSITION = offsetCoordinate(TOWN_CENTER, 0, 80_000);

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

  it.each([
    [1, 'Café 0 and 1 more place'],
    [2, 'Café 1'],
  ])('after press %d on the pin of two neighbours, shows "%s"', async (pressCount, name) => {
    await renderMap({}, buildCafeRow(20).slice(0, 2));

    for (let press = 0; press < pressCount; press++) await pressControl('Café 0 and 1 more place');
    await waitForCamera();

    expect(queryButton(name)).toBeVisible();
  });

  it("opens a card on a press on its pin's caption", async () => {
    await renderMap();

    fireEvent.press(screen.getByText('Town Museum', { includeHiddenElements: true }));

    expect(queryCard()).toHaveTextContent(/Town Museum/);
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
