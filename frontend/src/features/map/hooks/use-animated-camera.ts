import { useCallback, useEffect, useRef } from 'react';
import {
  Easing,
  useAnimatedReaction,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { MapProps } from '@/adapters/map';
import { MOTION_DURATION_MS } from '@/constants/theme';
import { projectCamera, unprojectCamera } from '../services/mercator-camera';
import type { MercatorCamera } from '../types';

/** Each report renders the tiles and markers of the new viewport. */
const REPORT_INTERVAL_MS = 150;
const EASING = Easing.out(Easing.cubic);

export function animateCamera(
  camera: SharedValue<MercatorCamera>,
  target: MercatorCamera,
  durationMs: number,
): void {
  'worklet';
  camera.set(withTiming(target, { duration: durationMs, easing: EASING }));
}

/** The fallback map's camera. It changes on the UI thread, and React learns of it at intervals. */
export function useAnimatedCamera({
  camera,
  targetCamera,
  onCameraChange,
}: MapProps): SharedValue<MercatorCamera> {
  const animatedCamera = useSharedValue(projectCamera(camera));
  const reportTimer = useRef<ReturnType<typeof setTimeout>>(undefined);

  useEffect(() => {
    if (targetCamera)
      animateCamera(animatedCamera, projectCamera(targetCamera), MOTION_DURATION_MS);
  }, [animatedCamera, targetCamera]);

  const scheduleReport = useCallback(() => {
    reportTimer.current ??= setTimeout(() => {
      reportTimer.current = undefined;
      onCameraChange(unprojectCamera(animatedCamera.get()));
    }, REPORT_INTERVAL_MS);
  }, [animatedCamera, onCameraChange]);

  useAnimatedReaction(
    () => animatedCamera.get(),
    ({ x, y, zoom }, previous) => {
      if (x !== previous?.x || y !== previous.y || zoom !== previous.zoom) {
        scheduleOnRN(scheduleReport);
      }
    },
  );

  return animatedCamera;
}
