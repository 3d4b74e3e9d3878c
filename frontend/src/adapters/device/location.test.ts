import { openSettings, sendIntent } from 'expo-linking';
import * as Location from 'expo-location';
import { Platform } from 'react-native';
import type { LocationAccuracy } from '../location';
import { deviceLocation } from './location';

jest.mock('expo-linking');
jest.mock('expo-location');

async function startWatching(accuracy: LocationAccuracy = 'high') {
  const remove = jest.fn();
  const onFix = jest.fn();
  const onError = jest.fn();
  jest.mocked(Location.watchPositionAsync).mockResolvedValue({ remove });
  const unsubscribe = await deviceLocation.watchPosition(accuracy, onFix, onError);
  const [options, emitLocation, emitError] = jest.mocked(Location.watchPositionAsync).mock.calls[0];
  return { options, emitLocation, emitError, onFix, onError, unsubscribe, remove };
}

function buildPermissionResponse(status: string) {
  return { status } as Location.LocationPermissionResponse;
}

describe('deviceLocation', () => {
  it('reads the foreground permission', async () => {
    jest
      .mocked(Location.getForegroundPermissionsAsync)
      .mockResolvedValue(buildPermissionResponse('denied'));

    expect(await deviceLocation.getPermission()).toBe('denied');
  });

  it('returns the result of the permission dialog', async () => {
    jest
      .mocked(Location.requestForegroundPermissionsAsync)
      .mockResolvedValue(buildPermissionResponse('granted'));

    expect(await deviceLocation.requestPermission()).toBe('granted');
  });

  it('reports that location services are off', async () => {
    jest.mocked(Location.hasServicesEnabledAsync).mockResolvedValue(false);

    expect(await deviceLocation.hasServicesEnabled()).toBe(false);
  });

  it("opens the location settings on Android and the app's settings on iOS", async () => {
    await deviceLocation.openServicesSettings();

    expect(Platform.OS === 'android' ? sendIntent : openSettings).toHaveBeenCalledTimes(1);
  });

  it.each([
    ['balanced', Location.Accuracy.Balanced],
    ['high', Location.Accuracy.High],
  ] as const)('requests %s accuracy with no minimum distance', async (accuracy, expected) => {
    const { options } = await startWatching(accuracy);

    expect(options).toMatchObject({ accuracy: expected, distanceInterval: 0 });
  });

  it("suppresses Android's settings dialog", async () => {
    const { options } = await startWatching();

    expect(options.mayShowUserSettingsDialog).toBe(false);
  });

  it('converts a location to a fix', async () => {
    const { emitLocation, onFix } = await startWatching();
    const coords = { latitude: 49.41, longitude: 8.71, accuracy: 12 };

    emitLocation({ coords, timestamp: 1000 } as Location.LocationObject);

    expect(onFix).toHaveBeenCalledWith({ lat: 49.41, lon: 8.71, accuracyM: 12, timestampMs: 1000 });
  });

  it('reports an error of the position stream', async () => {
    const { emitError, onError } = await startWatching();

    emitError?.('Location services are disabled');

    expect(onError).toHaveBeenCalledTimes(1);
  });

  it('removes the native subscription on unsubscribe', async () => {
    const { unsubscribe, remove } = await startWatching();

    unsubscribe();

    expect(remove).toHaveBeenCalledTimes(1);
  });
});
