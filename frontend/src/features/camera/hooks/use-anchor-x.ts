import { computeAngleDifference } from '@lookabout/domain';
import { useEffect, useRef } from 'react';
import {
  useDerivedValue,
  useSharedValue,
  withTiming,
  type DerivedValue,
} from 'react-native-reanimated';
import { MOTION_DURATION_MS } from '@/constants/theme';
import { projectBearing, type OverlayMetrics } from '../services/overlay-geometry';
import type { SharedPose } from '../types';

/** The x of `bearingDeg`. It follows the heading at once, and eases to the bearing of a new fix. */
export function useAnchorX(
  bearingDeg: number,
  pose: SharedPose,
  metrics: OverlayMetrics,
): DerivedValue<number> {
  const easedBearingDeg = useSharedValue(bearingDeg);
  // Not normalized, so that the animation crosses north by the short way.
  const targetDegRef = useRef(bearingDeg);

  useEffect(() => {
    targetDegRef.current += computeAngleDifference(targetDegRef.current, bearingDeg);
    easedBearingDeg.set(withTiming(targetDegRef.current, { duration: MOTION_DURATION_MS }));
  }, [bearingDeg, easedBearingDeg]);

  return useDerivedValue(() =>
    projectBearing(easedBearingDeg.get(), pose.get()?.headingDeg ?? 0, metrics),
  );
}
