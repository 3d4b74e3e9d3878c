import type { Place } from '@lookabout/domain';
import { buildNearbyPlace, TOWN_CENTER } from '@lookabout/domain/test';
import { toCatalogPlace } from '../../../../test/overlay-builders';
import { layOutMarkers } from './layout-markers';

const ROW_LIMITS = { rowCount: 2, labelSpacingDeg: 30 };

function listRows(places: Place[]) {
  const markers = layOutMarkers(places.map(toCatalogPlace), TOWN_CENTER, 1000, ROW_LIMITS);
  return markers.map(({ place, row }) => `${place.id}: ${row}`);
}

it('omits places beyond the radius', () => {
  const places = [
    buildNearbyPlace('inside', { distanceM: 999 }),
    buildNearbyPlace('outside', { distanceM: 1001 }),
  ];

  expect(listRows(places)).toEqual(['inside: 0']);
});

it('stacks places of one bearing nearest first, until the rows are full', () => {
  const places = [300, 100, 200].map((distanceM) =>
    buildNearbyPlace(`${distanceM} m`, { distanceM }),
  );

  expect(listRows(places)).toEqual(['100 m: 0', '200 m: 1', '300 m: null']);
});

it('shares a row between places that are further apart than the label spacing', () => {
  const places = [
    buildNearbyPlace('near'),
    buildNearbyPlace('far', { distanceM: 200, bearingDeg: 32 }),
  ];

  expect(listRows(places)).toEqual(['near: 0', 'far: 0']);
});

it('keeps the label spacing across north', () => {
  const places = [
    buildNearbyPlace('near', { bearingDeg: 355 }),
    buildNearbyPlace('far', { distanceM: 200, bearingDeg: 5 }),
  ];

  expect(listRows(places)).toEqual(['near: 0', 'far: 1']);
});

it('labels a place at the origin', () => {
  expect(listRows([buildNearbyPlace('origin', { distanceM: 0 })])).toEqual(['origin: 0']);
});
