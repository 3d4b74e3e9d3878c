import { buildMarker } from '../../../../test/overlay-builders';
import { listRadarDots } from './radar-dots';

it.each([
  [{ bearingDeg: 0, distanceM: 1000 }, 0, -1],
  [{ bearingDeg: 90, distanceM: 250 }, 0.5, 0],
])('plots %j at (%d, %d)', (offset, x, y) => {
  expect(listRadarDots([buildMarker('place', offset)], 1000)).toMatchObject([
    { x: expect.closeTo(x), y: expect.closeTo(y) },
  ]);
});

it('draws one dot for places that are close together', () => {
  const markers = [buildMarker('near', { distanceM: 900 }), buildMarker('far', { distanceM: 910 })];

  expect(listRadarDots(markers, 1000)).toMatchObject([{ placeId: 'near' }]);
});
