import { buildNearbyPlace } from '@lookabout/domain/test';
import { screen } from '@testing-library/react-native';
import { renderApp } from '../render-app';
import { pressControl } from '../screen-actions';

it('acceptance check 6: facing a place within 30° and 1 km, Camera shows its marker, which opens Place detail', async () => {
  const place = buildNearbyPlace('Old Mill', {
    distanceM: 900,
    bearingDeg: 115,
    description: 'Still grinds flour.',
  });
  await renderApp({ content: { places: [place] }, pose: { headingDeg: 90 }, tab: 'Camera' });
  expect(await screen.findByRole('button', { name: /Old Mill/ })).toBeVisible();

  await pressControl(/Old Mill/);

  expect(screen.getByText('Still grinds flour.')).toBeVisible();
});

it('acceptance check 7: without a compass, Camera says that it is unavailable and offers Map and List', async () => {
  await renderApp({ hasCompass: false, tab: 'Camera' });

  expect(screen.getByText('Camera view not available on this device')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Map' })).toBeVisible();
  expect(screen.getByRole('button', { name: 'List' })).toBeVisible();
});
