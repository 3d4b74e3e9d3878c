import AsyncStorage from '@react-native-async-storage/async-storage';
import { openDatabaseAsync } from 'expo-sqlite';
import type { Adapters } from '@/adapters';
import { deviceCrypto } from '@/adapters/device/crypto';
import { createBackendApis } from '@/services/backend-apis';
import { resetAppDataIfRequested } from '../simulator/app-data-reset';
import { getSimulatedTimeMs } from '../simulator/store';
import { CameraPreview } from './CameraPreview';
import { createPreviewFileStore } from './file-store';
import { previewLifecycle } from './lifecycle';
import { previewLocation } from './location';
import { createPreviewApiClient, previewNetwork } from './network';
import { createPreviewPermission } from './permission';
import { previewSensors } from './sensors';
import { previewSystem } from './system';

export async function createPreviewAdapters(): Promise<Adapters> {
  await resetAppDataIfRequested();
  return {
    ...createBackendApis(createPreviewApiClient()),
    backgroundTask: { registerSyncTask: () => Promise.resolve() },
    camera: { ...createPreviewPermission('camera'), Preview: CameraPreview },
    clock: { getTimeMs: getSimulatedTimeMs },
    crypto: deviceCrypto,
    files: await createPreviewFileStore(),
    GoogleMap: null,
    keyValueStore: AsyncStorage,
    lifecycle: previewLifecycle,
    location: previewLocation,
    network: previewNetwork,
    sensors: previewSensors,
    sqlite: await openDatabaseAsync('preview.db'),
    system: previewSystem,
  };
}
