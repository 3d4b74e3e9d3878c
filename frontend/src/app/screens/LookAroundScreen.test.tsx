import { buildNearbyPlace, buildPlace } from '@lookabout/domain/test';
import { fireEvent, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { useSettings } from '@/features/settings';
import { flushPendingWork, renderApp } from '../../../test/render-app';
import { pressControl } from '../../../test/screen-actions';

const PLACES = [
  buildPlace({ id: 'origin', name: 'Town Museum' }),
  buildNearbyPlace('Old Mill', { distanceM: 300, bearingDeg: 90 }),
  buildNearbyPlace('The Kettle', { categoryId: 'cafe', distanceM: 50, bearingDeg: 135 }),
];

async function openLookAround() {
  const app = await renderApp({
    content: { places: PLACES },
    locationPermission: 'denied',
    placeId: 'origin',
  });
  await pressControl('Look around from here');
  return app;
}

function listMarkerDescriptions() {
  return screen
    .getAllByRole('button', { name: /metres/ })
    .map((marker) => marker.props.accessibilityLabel);
}

it('faces the nearest sight, measured from the place and without location', async () => {
  await openLookAround();

  expect(listMarkerDescriptions()).toEqual(['Old Mill, 300 metres']);
});

it('turns right when the picture is dragged to the left', async () => {
  await openLookAround();

  fireGestureHandler(getByGestureTestId('look-around-drag'), [
    { translationX: 0 },
    { translationX: -100 },
    { translationX: -300, velocityX: 0 },
  ]);
  await flushPendingWork();

  expect(listMarkerDescriptions()).toEqual(['The Kettle, 50 metres']);
});

it('turns with a button', async () => {
  await openLookAround();

  await pressControl('Turn right');

  expect(listMarkerDescriptions()).toEqual(['The Kettle, 50 metres']);
});

it('has no marker for the place at its origin', async () => {
  await openLookAround();

  await pressControl('Turn left');
  await pressControl('Turn left');

  expect(screen.queryByRole('button', { name: /Town Museum/ })).toBeNull();
});

it('filters by category', async () => {
  await openLookAround();

  await pressControl('Food and drink', 'checkbox');

  expect(screen.queryByRole('button', { name: /Old Mill/ })).toBeNull();
});

it("leaves the tabs' filter and radius unchanged", async () => {
  await openLookAround();

  fireEvent(screen.getByLabelText('Radius'), 'valueChange', 200);
  await pressControl('Food and drink', 'checkbox');

  expect(screen.getByText('Within 200 m')).toBeVisible();
  expect(useSettings.getState()).toMatchObject({ radiusM: 1000, activeCategoryIds: [] });
});

it('uses neither the camera nor the sensors', async () => {
  const app = await openLookAround();

  expect(app.camera.isRunning()).toBe(false);
  expect(app.sensors.getSubscriptionCount()).toBe(0);
});
