import { normalizeHeading } from '@lookabout/domain';
import { magvar } from 'magvar';
import { useEffect, useMemo } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { useAdapters } from '@/contexts/adapters-context';
import { useContent } from '@/features/content';
import { useIsScreenActive } from '@/hooks/use-is-screen-active';
import type { DeviceOrientation } from '../orientation';
import { createOrientationFilter } from '../services/orientation-filter';
import type { SharedPose, ViewPose } from '../types';

/** Below this pitch, the top edge is nearer to the horizontal than the camera's axis. */
const MAX_TOP_EDGE_PITCH_DEG = -45;

/** The declination at the town's centre, which holds for the whole town. */
function useDeclinationDeg(): number {
  const center = useContent((content) => content.town?.center);
  return useMemo(() => (center ? magvar(center.lat, center.lon) : 0), [center]);
}

/** Subscribes to the sensors while the calling screen is active. */
function useOrientationValue<Value>(
  selectValue: (orientation: DeviceOrientation, declinationDeg: number) => Value,
): SharedValue<Value | null> {
  const { sensors } = useAdapters();
  const isScreenActive = useIsScreenActive();
  const declinationDeg = useDeclinationDeg();
  const sharedValue = useSharedValue<Value | null>(null);

  useEffect(() => {
    if (!isScreenActive) return;
    const filterSample = createOrientationFilter();
    return sensors.watchOrientation((sample) => {
      const orientation = filterSample(sample);
      if (orientation) sharedValue.set(selectValue(orientation, declinationDeg));
    });
  }, [sensors, isScreenActive, declinationDeg, selectValue, sharedValue]);

  return sharedValue;
}

function selectViewPose(orientation: DeviceOrientation, declinationDeg: number): ViewPose {
  const { cameraHeadingDeg, pitchDeg, rollDeg } = orientation;
  return { headingDeg: normalizeHeading(cameraHeadingDeg + declinationDeg), pitchDeg, rollDeg };
}

function selectCompassHeading(orientation: DeviceOrientation, declinationDeg: number): number {
  const { cameraHeadingDeg, topEdgeHeadingDeg, pitchDeg } = orientation;
  const headingDeg = pitchDeg < MAX_TOP_EDGE_PITCH_DEG ? topEdgeHeadingDeg : cameraHeadingDeg;
  return normalizeHeading(headingDeg + declinationDeg);
}

/** The smoothed pose of the rear camera. */
export function useCameraPose(): SharedPose {
  return useOrientationValue(selectViewPose);
}

/**
 * The smoothed direction that the user faces, clockwise from true north: the top edge of a flat
 * phone, otherwise the camera's axis. Null until the first sample, and without a compass.
 */
export function useCompassHeading(): SharedValue<number | null> {
  return useOrientationValue(selectCompassHeading);
}
