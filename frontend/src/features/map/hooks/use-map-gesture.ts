import { unprojectPoint, type Bounds } from '@lookabout/domain';
import { useMemo } from 'react';
import { Gesture, type ComposedGesture, type TapGesture } from 'react-native-gesture-handler';
import { cancelAnimation, useReducedMotion, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { MapProps } from '@/adapters/map';
import { MOTION_DURATION_MS } from '@/constants/theme';
import { applyScreenOffset, type ScreenOffset } from '@/services/map-projection';
import { panCamera, scaleCamera } from '../services/mercator-camera';
import { projectBounds } from '../services/viewport';
import type { MercatorCamera } from '../types';
import { animateCamera } from './use-animated-camera';

const MOMENTUM_DURATION_MS = 700;
/** A cubic ease-out starts at 3 times its mean speed, so this continues the finger's velocity. */
const MOMENTUM_TRAVEL_S = MOMENTUM_DURATION_MS / 1000 / 3;
const TAP_SCALE = 2;
const MAX_TAP_DISTANCE = 24;

/** Pan with momentum, pinch, double tap, two-finger tap and long press, all on the UI thread. */
export function useMapGesture(
  camera: SharedValue<MercatorCamera>,
  panBounds: Bounds,
  { size, maxZoom, onUserGesture, onLongPress }: MapProps,
): ComposedGesture {
  const isMotionReduced = useReducedMotion();

  return useMemo(() => {
    const panLimits = projectBounds(panBounds);
    const getCenterOffset = (x: number, y: number): ScreenOffset => {
      'worklet';
      return { x: x - size.width / 2, y: y - size.height / 2 };
    };
    const reportLongPress = (pressCamera: MercatorCamera, offset: ScreenOffset): void =>
      onLongPress?.(applyScreenOffset(unprojectPoint(pressCamera), offset, pressCamera.zoom));

    const pan = Gesture.Pan()
      .withTestId('map-pan')
      .averageTouches(true)
      .onBegin(() => cancelAnimation(camera))
      .onStart(() => scheduleOnRN(onUserGesture))
      .onChange(({ changeX, changeY }) => {
        camera.set(panCamera(camera.get(), { x: changeX, y: changeY }, panLimits));
      })
      .onEnd(({ velocityX, velocityY }) => {
        if (isMotionReduced) return;
        const offset = { x: velocityX * MOMENTUM_TRAVEL_S, y: velocityY * MOMENTUM_TRAVEL_S };
        animateCamera(camera, panCamera(camera.get(), offset, panLimits), MOMENTUM_DURATION_MS);
      });

    const pinch = Gesture.Pinch()
      .withTestId('map-pinch')
      .onStart(() => scheduleOnRN(onUserGesture))
      .onChange(({ scaleChange, focalX, focalY }) => {
        const offset = getCenterOffset(focalX, focalY);
        camera.set(scaleCamera(camera.get(), scaleChange, offset, maxZoom));
      });

    const createZoomTap = (scale: number): TapGesture =>
      Gesture.Tap().onStart(({ x, y }) => {
        scheduleOnRN(onUserGesture);
        const target = scaleCamera(camera.get(), scale, getCenterOffset(x, y), maxZoom);
        animateCamera(camera, target, MOTION_DURATION_MS);
      });
    const doubleTap = createZoomTap(TAP_SCALE)
      .withTestId('map-double-tap')
      .numberOfTaps(2)
      .maxDistance(MAX_TAP_DISTANCE);
    const twoFingerTap = createZoomTap(1 / TAP_SCALE)
      .withTestId('map-two-finger-tap')
      .minPointers(2);

    const longPress = Gesture.LongPress()
      .withTestId('map-long-press')
      .onStart(({ x, y }) => scheduleOnRN(reportLongPress, camera.get(), getCenterOffset(x, y)));

    return Gesture.Race(Gesture.Simultaneous(pan, pinch), doubleTap, twoFingerTap, longPress);
  }, [camera, panBounds, size, maxZoom, isMotionReduced, onUserGesture, onLongPress]);
}
