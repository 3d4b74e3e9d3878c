import type { LifecycleAdapter } from '@/adapters/lifecycle';
import type { SimulatorState } from '../simulator/state';
import { watchSimulator } from '../simulator/store';

const BACKGROUND_DURATION_MS = 100;

/** A user changes these outside the app, which reads them again on its return to the foreground. */
const SYSTEM_SETTINGS: (keyof SimulatorState)[] = [
  'locationPermission',
  'cameraPermission',
  'hasLocationServices',
  'hasCompass',
  'hasCamera',
  'clockOffsetMs',
];

export const previewLifecycle: LifecycleAdapter = {
  watchForeground: (onChange) =>
    watchSimulator(SYSTEM_SETTINGS, () => {
      onChange(false);
      setTimeout(() => onChange(true), BACKGROUND_DURATION_MS);
    }),
};
