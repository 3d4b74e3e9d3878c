import { openSettings, sendIntent } from 'expo-linking';
import * as Location from 'expo-location';
import { Platform } from 'react-native';
import type { LocationAccuracy, LocationAdapter } from '../location';
import { createPermissionAdapter } from './permission';

// `distanceInterval: 0` keeps fixes coming while the user stands still. The defaults report only
// every 50 to 100 m, which would make a resting position stale and miss an arrival.
const WATCH_OPTIONS: Record<LocationAccuracy, Location.LocationOptions> = {
  balanced: { accuracy: Location.Accuracy.Balanced, distanceInterval: 0, timeInterval: 5000 },
  high: { accuracy: Location.Accuracy.High, distanceInterval: 0, timeInterval: 1000 },
};

export const deviceLocation: LocationAdapter = {
  ...createPermissionAdapter(
    Location.getForegroundPermissionsAsync,
    Location.requestForegroundPermissionsAsync,
  ),
  hasServicesEnabled: () => Location.hasServicesEnabledAsync(),
  openServicesSettings: () =>
    Platform.OS === 'android'
      ? sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
      : openSettings(),
  async watchPosition(accuracy, onFix, onError) {
    const subscription = await Location.watchPositionAsync(
      { ...WATCH_OPTIONS[accuracy], mayShowUserSettingsDialog: false },
      ({ coords, timestamp }) =>
        onFix({
          lat: coords.latitude,
          lon: coords.longitude,
          accuracyM: coords.accuracy,
          timestampMs: timestamp,
        }),
      onError,
    );
    return () => subscription.remove();
  },
};
