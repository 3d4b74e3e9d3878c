import {
  Accelerometer,
  DeviceMotion,
  Magnetometer,
  MagnetometerUncalibrated,
  type DeviceMotionMeasurement,
} from 'expo-sensors';
import { Platform } from 'react-native';
import { logRejection } from '@/services/logger';
import type { OrientationSample, SensorsAdapter, Vector3 } from '../sensors';
import type { Unsubscribe } from '../subscription';

/** Just under one frame at 60 Hz: Android emits on the first frame after the interval has passed. */
const SAMPLE_INTERVAL_MS = 15;

type SampleListener = (sample: OrientationSample) => void;

function watchRotation(onSample: SampleListener): Unsubscribe {
  const platform = Platform.OS === 'ios' ? 'ios' : 'android';
  DeviceMotion.setUpdateInterval(SAMPLE_INTERVAL_MS);
  const subscription = DeviceMotion.addListener(
    ({ rotation }: Partial<DeviceMotionMeasurement>) => {
      // Android's first events can lack `rotation`.
      if (rotation) onSample({ kind: 'rotation', rotation, platform });
    },
  );
  return () => subscription.remove();
}

function watchVectors(onSample: SampleListener): Unsubscribe {
  let magneticField: Vector3 | undefined;
  Magnetometer.setUpdateInterval(SAMPLE_INTERVAL_MS);
  Accelerometer.setUpdateInterval(SAMPLE_INTERVAL_MS);
  const subscriptions = [
    Magnetometer.addListener((measurement) => {
      magneticField = measurement;
    }),
    Accelerometer.addListener((acceleration) => {
      if (magneticField) onSample({ kind: 'vectors', acceleration, magneticField });
    }),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

/** Returns the best orientation source of this phone, or null if it has none. */
async function findSource(): Promise<SensorsAdapter['watchOrientation'] | null> {
  // On iOS, `Magnetometer.isAvailableAsync` tests for device motion and not for a compass.
  const compass = Platform.OS === 'ios' ? MagnetometerUncalibrated : Magnetometer;
  if (!(await compass.isAvailableAsync())) return null;
  if (await DeviceMotion.isAvailableAsync()) return watchRotation;
  // On Android, `DeviceMotion` requires a gyroscope.
  if (Platform.OS === 'android' && (await Accelerometer.isAvailableAsync())) return watchVectors;
  return null;
}

export const deviceSensors: SensorsAdapter = {
  isAvailable: async () => (await findSource()) !== null,
  watchOrientation(onSample) {
    let isCancelled = false;
    let unsubscribe: Unsubscribe | undefined;
    logRejection(
      'sensors.watchOrientation',
      findSource().then((watchSource) => {
        if (!isCancelled) unsubscribe = watchSource?.(onSample);
      }),
    );
    return () => {
      isCancelled = true;
      unsubscribe?.();
    };
  },
};
