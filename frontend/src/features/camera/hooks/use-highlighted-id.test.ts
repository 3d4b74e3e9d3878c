import { renderHook } from '@testing-library/react-native';
import { useSharedValue } from 'react-native-reanimated';
import { buildMarker, buildPose } from '../../../../test/overlay-builders';
import { useHighlightedId } from './use-highlighted-id';

const MARKERS = [buildMarker('left', { bearingDeg: 340 }), buildMarker('right', { bearingDeg: 5 })];

it.each([
  [345, 'left'],
  [358, 'right'],
  [10, 'right'],
])('at heading %d° highlights the %s marker', (headingDeg, expectedId) => {
  const { result } = renderHook(() =>
    useHighlightedId(MARKERS, useSharedValue(buildPose({ headingDeg }))),
  );

  expect(result.current.get()).toBe(expectedId);
});
