import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Dimensions } from 'react-native';
import { useActiveRoute } from '@/features/directions/store';
import { syncContent } from '@/features/sync/services/feed/sync-content';
import { CASTLE, openDirections } from '../../../test/open-directions';
import { flushPendingWork } from '../../../test/render-app';
import { buildRoute, parsePosition } from '../../../test/route-builders';
import { pressControl } from '../../../test/screen-actions';

describe('kinds of route', () => {
  it('server route: online, it follows the streets with turns and walking time', async () => {
    await openDirections();

    expect(screen.getByText('9 min · online route')).toBeOnTheScreen();
    expect(screen.getByText('In 400 m')).toBeOnTheScreen();
    expect(screen.getByText('Turn right into Castle Lane')).toBeOnTheScreen();
    expect(screen.getByRole('img', { name: 'Head north.' })).toBeOnTheScreen();
  });

  it('straight line: offline, it has a hint and offers "Follow streets"', async () => {
    await openDirections({ connection: 'offline', hasGraph: true });

    expect(screen.getByText('6 min · straight line')).toBeOnTheScreen();
    expect(screen.getByText('Straight line while offline')).toBeOnTheScreen();
    expect(screen.getByRole('switch', { name: 'Follow streets' })).not.toBeChecked();
  });

  it('phone route: offline, "Follow streets" routes on the downloaded graph', async () => {
    await openDirections({ connection: 'offline', hasGraph: true });

    await pressControl('Follow streets', 'switch');

    expect(screen.getByText('700 m')).toBeOnTheScreen();
    expect(screen.getByText('9 min · offline route')).toBeOnTheScreen();
  });
});

describe('"Follow streets"', () => {
  it('persists for the next trip', async () => {
    await openDirections({ connection: 'offline', hasGraph: true });
    await pressControl('Follow streets', 'switch');

    await pressControl('End directions');
    await pressControl('Directions');

    expect(screen.getByText(/offline route/)).toBeOnTheScreen();
  });

  it('returns to the straight line when it is turned off', async () => {
    await openDirections({
      connection: 'offline',
      hasGraph: true,
      settings: { isFollowingStreets: true },
    });

    await pressControl('Follow streets', 'switch');

    expect(screen.getByText('6 min · straight line')).toBeOnTheScreen();
  });

  it('is replaced by an explanation without the offline package', async () => {
    await openDirections({ connection: 'offline', settings: { isFollowingStreets: true } });

    expect(screen.queryByRole('switch')).toBeNull();
    expect(screen.getByText(/Once the offline map is downloaded/)).toBeOnTheScreen();
  });
});

describe('an unreliable connection', () => {
  it('shows "Finding the route…" until the timeout, then the straight line', async () => {
    await openDirections({ routeOutcome: 'timeout' });
    expect(screen.getByText('Finding the route…')).toBeOnTheScreen();
    expect(screen.queryByTestId('route-line')).toBeNull();

    await act(() => jest.advanceTimersByTimeAsync(4000));

    expect(screen.getByText('The route could not be loaded')).toBeOnTheScreen();
    expect(screen.getByTestId('route-line')).toBeOnTheScreen();
  });

  it('loads the route on Retry after a server error', async () => {
    const app = await openDirections({ routeOutcome: 'serverError' });
    app.routeApi.setOutcome('success');

    await pressControl('Retry');

    expect(screen.getByText(/online route/)).toBeOnTheScreen();
  });

  it('keeps the route when the connection drops', async () => {
    const app = await openDirections();

    await app.network.setConnection('offline');
    await app.emitFixes('0,100');

    expect(screen.getByText('600 m')).toBeOnTheScreen();
  });

  it('replaces the straight line when the connection returns', async () => {
    const app = await openDirections({ connection: 'offline' });

    await app.network.setConnection('mobile');

    expect(await screen.findByText(/online route/)).toBeOnTheScreen();
  });
});

describe('a refused route', () => {
  it.each([
    ['no_route', 'No walking route found'],
    ['outside_town', 'No routes outside the town'],
    ['no_step_free_route', 'No step-free route'],
  ] as const)('explains %s beside the straight line', async (reason, expectedTitle) => {
    await openDirections({ routeResult: { isFound: false, reason } });

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
    expect(screen.getByText('6 min · straight line')).toBeOnTheScreen();
  });
});

describe('"Step-free"', () => {
  it('requests a step-free route', async () => {
    const app = await openDirections();

    await pressControl('Step-free', 'checkbox');

    expect(app.routeApi.fetchRoute.mock.lastCall?.[0].isStepFree).toBe(true);
  });

  it('replaces a route with steps by the straight line when it is turned on offline', async () => {
    const app = await openDirections({ hasGraph: true });
    await app.network.setConnection('offline');

    await pressControl('Step-free', 'checkbox');

    expect(screen.getByText('6 min · straight line')).toBeOnTheScreen();
    expect(screen.getByRole('switch', { name: 'Follow streets' })).toBeOnTheScreen();
  });

  it('is turned off by "Allow steps"', async () => {
    await openDirections({
      settings: { isStepFree: true },
      routeResult: { isFound: false, reason: 'no_step_free_route' },
    });

    await pressControl('Allow steps');

    expect(screen.getByRole('checkbox', { name: 'Step-free' })).not.toBeChecked();
  });
});

describe('walking', () => {
  it('shows a new route after 3 fixes off the route', async () => {
    const app = await openDirections();
    app.routeApi.setResult({ isFound: true, route: buildRoute('60,0 300,0 300,400') });

    await app.emitFixes('40,0 50,0 60,0');

    expect(screen.getByText('640 m')).toBeOnTheScreen();
  });

  it('lists all turns on a press on the banner', async () => {
    await openDirections();

    await pressControl(/Turn right into Castle Lane/);

    expect(screen.getByText('Arrive at Old Castle')).toBeOnTheScreen();
  });

  it('announces a turn with its distance, and again on reaching it', async () => {
    const app = await openDirections();

    await app.emitFixes('0,100 0,200 0,300 0,392 0,396');

    expect(jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls.slice(-2)).toEqual([
      ['In 400 m: Turn right into Castle Lane'],
      ['Now: Turn right into Castle Lane'],
    ]);
  });

  it('uses high-accuracy location', async () => {
    const app = await openDirections();

    expect(app.location.getRequestedAccuracy()).toBe('high');
  });

  it('keeps the screen awake until the trip ends', async () => {
    const app = await openDirections();

    await pressControl('End directions');

    expect(app.system.setKeepAwake.mock.calls).toEqual([[true], [false]]);
  });

  it('publishes the route until the trip ends', async () => {
    await openDirections();
    expect(useActiveRoute.getState().routeLine?.at(-1)).toEqual({
      lat: CASTLE.lat,
      lon: CASTLE.lon,
    });

    await pressControl('End directions');

    expect(useActiveRoute.getState().routeLine).toBeNull();
  });
});

describe('arrival', () => {
  it('plays one haptic and is announced', async () => {
    const app = await openDirections();

    await app.emitFixes('290,400 295,400');

    expect(app.system.playHaptic).toHaveBeenCalledTimes(1);
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('You have arrived');
  });

  it('is not triggered by an approximate fix', async () => {
    const app = await openDirections();

    await app.location.setPosition({ ...parsePosition('295,400'), accuracyM: 150 });

    expect(screen.getByText('position approximate')).toBeOnTheScreen();
    expect(screen.queryByText('You have arrived')).toBeNull();
  });

  it('is reset for the next trip', async () => {
    const app = await openDirections();
    await app.emitFixes('290,400 0,0');

    await pressControl('About this place');
    await pressControl('Directions');

    expect(screen.getByText('700 m')).toBeOnTheScreen();
  });
});

describe('on a small screen', () => {
  const regularWindow = Dimensions.get('window');

  beforeAll(() => Dimensions.set({ window: { ...regularWindow, width: 320, height: 568 } }));
  afterAll(() => Dimensions.set({ window: regularWindow }));

  it("omits the place's name on the way", async () => {
    await openDirections();

    expect(screen.queryByText('Old Castle')).toBeNull();
  });

  it("shows the place's name on arrival", async () => {
    const app = await openDirections();

    await app.emitFixes('290,400');

    expect(screen.getByText('Old Castle')).toBeOnTheScreen();
  });
});

describe('without a position', () => {
  it('explains, asks for the permission and starts', async () => {
    await openDirections({ locationPermission: 'undetermined' });
    expect(screen.getByText('Where are you starting?')).toBeOnTheScreen();

    await pressControl('Turn on location');

    expect(await screen.findByText('700 m')).toBeOnTheScreen();
  });

  it("opens the app's settings if the permission is denied", async () => {
    const app = await openDirections({ locationPermission: 'denied' });
    expect(screen.getByText('No access to your location')).toBeOnTheScreen();

    await pressControl('Open Settings');

    expect(app.system.openSettings).toHaveBeenCalled();
  });

  it('opens the location settings if the services are off', async () => {
    const app = await openDirections({ hasLocationServices: false });
    expect(screen.getByText('Location is off')).toBeOnTheScreen();

    await pressControl('Open Settings');

    expect(app.location.openServicesSettings).toHaveBeenCalled();
  });

  it('waits for the first fix', async () => {
    const app = await openDirections({ position: null });
    expect(screen.getByText('Finding your position…')).toBeOnTheScreen();

    await app.emitFixes('0,0');

    expect(screen.getByText('700 m')).toBeOnTheScreen();
  });
});

describe('far from town', () => {
  it('shows the distance and requests no route', async () => {
    const app = await openDirections({ position: parsePosition('300,90400') });

    expect(screen.getByText('Too far to walk')).toBeOnTheScreen();
    expect(screen.getByText('90.0 km')).toBeOnTheScreen();
    expect(app.routeApi.fetchRoute).not.toHaveBeenCalled();
  });

  it('offers to look around from the place', async () => {
    await openDirections({ position: parsePosition('300,90400') });

    await pressControl('Look around from there');

    expect(screen.getByText('Drag to turn')).toBeOnTheScreen();
  });
});

describe('a sync during the trip', () => {
  it('ends the trip to a deleted place', async () => {
    const app = await openDirections({ content: { places: [CASTLE, { ...CASTLE, id: 'mill' }] } });
    app.contentApi.deletePlace(CASTLE.id);

    await act(async () => void syncContent(app));

    expect(await screen.findByText('This place is not in the guide any more')).toBeOnTheScreen();
    expect(screen.queryByTestId('route-line')).toBeNull();
  });

  it('plans anew for a place that has moved', async () => {
    const app = await openDirections();
    app.contentApi.publishChanges({ places: [{ ...CASTLE, ...parsePosition('300,450') }] });

    await act(async () => void syncContent(app));
    await flushPendingWork();

    expect(await screen.findByText('750 m')).toBeOnTheScreen();
  });
});
