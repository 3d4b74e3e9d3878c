import { useFeedbackQueue } from '@/features/feedback';
import { useLocationTracking } from '@/features/location';
import { useSettingsEffects } from '@/features/settings';
import { useAutomaticSync } from '@/features/sync';
import { useDeviceStateUpdates } from '@/hooks/use-device-state-updates';

/** Runs the app-wide subscriptions in a leaf, so that their state changes render no screen. */
export function AppEffects(): null {
  useDeviceStateUpdates();
  useSettingsEffects();
  useLocationTracking();
  useAutomaticSync();
  useFeedbackQueue();
  return null;
}
