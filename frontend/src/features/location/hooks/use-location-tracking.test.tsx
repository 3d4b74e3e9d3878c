import { offsetCoordinate } from '@lookabout/domain';
import { buildNearbyPlace, TOWN_CENTER } from '@lookabout/domain/test';
import { screen } from '@testing-library/react-native';
import { renderApp } from '../../../../test/render-app';
import { pressControl } from '../../../../test/screen-actions';

const POLL_DURATION_MS = 5000;

function renderList(options = {}) {
  return renderApp({
    content: { places: [buildNearbyPlace('Old Mill', { distanceM: 450 })] },
    tab: 'List',
    ...options,
  });
}

it('explains the permission, then asks for it', async () => {
  await renderList({ locationPermission: 'undetermined' });
  expect(screen.getByText(/Use your location to see/)).toBeVisible();

  await pressControl('Turn on');

  expect(await screen.findByText('450 m')).toBeVisible();
});

it('says that it waits for the first fix', async () => {
  await renderList({ position: null });

  expect(screen.getByText('Finding your position…')).toBeVisible();
});

it('notices a permission granted in Settings', async () => {
  const app = await renderList({ locationPermission: 'denied' });
  await app.lifecycle.setForeground(false);

  app.location.setPermission('granted');
  await app.lifecycle.setForeground(true);

  expect(await screen.findByText('450 m')).toBeVisible();
});

it('hides distances when location services are turned off', async () => {
  const app = await renderList();

  app.location.setServicesEnabled(false);
  await app.advanceTime(POLL_DURATION_MS);

  expect(screen.queryByText('450 m')).toBeNull();
});

it('leads to the location switch while services are off', async () => {
  const app = await renderList({ hasLocationServices: false });

  await pressControl('Settings');

  expect(app.location.openServicesSettings).toHaveBeenCalled();
});

it('subscribes again after an error', async () => {
  const app = await renderList();
  const watchPosition = jest.spyOn(app.location, 'watchPosition');

  await app.location.emitError();
  await app.advanceTime(POLL_DURATION_MS);

  expect(watchPosition).toHaveBeenCalledTimes(1);
});

it.each([
  [2, '450 m'],
  [4, '460 m'],
])(
  'after a displacement of %d m away from a place 454 m away shows "%s"',
  async (distanceM, expectedText) => {
    const place = buildNearbyPlace('Old Mill', { distanceM: 454, bearingDeg: 0 });
    const app = await renderList({ content: { places: [place] } });

    await app.location.setPosition(offsetCoordinate(TOWN_CENTER, 180, distanceM));

    expect(screen.getByText(expectedText)).toBeVisible();
  },
);

it('unsubscribes in the background', async () => {
  const app = await renderList();

  await app.lifecycle.setForeground(false);

  expect(app.location.getSubscriptionCount()).toBe(0);
});

it.each([
  [100, 0],
  [101, 1],
])(
  'at an accuracy of %d m shows %d "position approximate" labels',
  async (accuracyM, expectedCount) => {
    await renderList({ position: { ...TOWN_CENTER, accuracyM } });

    expect(screen.queryAllByText('position approximate')).toHaveLength(expectedCount);
  },
);

it.each([
  [119, 0],
  [121, 1],
])(
  '%d s after the last fix shows %d "position approximate" labels',
  async (ageS, expectedCount) => {
    const app = await renderList();

    await app.advanceTime(ageS * 1000);

    expect(screen.queryAllByText('position approximate')).toHaveLength(expectedCount);
  },
);
