import { buildNearbyPlace, buildOpeningHours } from '@lookabout/domain/test';
import { screen } from '@testing-library/react-native';
import { flushPendingWork, renderApp } from './render-app';

export const MUSEUM = buildNearbyPlace('Town Museum', { distanceM: 450 });
const CAFE = buildNearbyPlace('Corner Café', { categoryId: 'cafe', bearingDeg: 180 });
export const DISTANT_PHARMACY = buildNearbyPlace('Hill Pharmacy', {
  categoryId: 'pharmacy',
  distanceM: 3000,
});

export function renderMap(options = {}, places = [MUSEUM, CAFE, DISTANT_PHARMACY]) {
  const openingHours = places.map(({ id }) => buildOpeningHours({ placeId: id }));
  return renderApp({ content: { places, openingHours }, ...options });
}

export function buildCafeRow(spacingM: number) {
  return [0, 1, 2, 3].map((index) =>
    buildNearbyPlace(`Café ${index}`, { categoryId: 'cafe', distanceM: index * spacingM }),
  );
}

/** Covers the search's debounce, the camera's animation and its report. */
export async function waitForCamera() {
  for (let step = 0; step < 4; step++) await flushPendingWork();
}

export function queryButton(name: string | RegExp) {
  return screen.queryByRole('button', { name });
}

export function queryCard() {
  return screen.queryByHintText('Opens the details');
}
