import AsyncStorage from '@react-native-async-storage/async-storage';
import { openDatabaseAsync } from 'expo-sqlite';
import { API_URL, HAS_MAPS_KEY } from '@/constants/config';
import { createApiClient } from '@/services/api-client';
import { createBackendApis } from '@/services/backend-apis';
import type { Adapters } from '..';
import { deviceBackgroundTask } from './background-task';
import { deviceCamera } from './camera';
import { deviceClock } from './clock';
import { deviceCrypto } from './crypto';
import { deviceFileStore } from './file-store';
import { GoogleMap } from './google-map';
import { deviceLifecycle } from './lifecycle';
import { deviceLocation } from './location';
import { createDeviceNetwork } from './network';
import { deviceSensors } from './sensors';
import { deviceSystem } from './system';

const DATABASE_NAME = 'lookabout.db';

export async function createDeviceAdapters(): Promise<Adapters> {
  return {
    ...createBackendApis(createApiClient(API_URL)),
    backgroundTask: deviceBackgroundTask,
    camera: deviceCamera,
    clock: deviceClock,
    crypto: deviceCrypto,
    files: deviceFileStore,
    GoogleMap: HAS_MAPS_KEY ? GoogleMap : null,
    keyValueStore: AsyncStorage,
    lifecycle: deviceLifecycle,
    location: deviceLocation,
    network: createDeviceNetwork(API_URL),
    sensors: deviceSensors,
    sqlite: await openDatabaseAsync(DATABASE_NAME),
    system: deviceSystem,
  };
}
