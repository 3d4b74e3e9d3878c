import type { ContentFeed } from '@lookabout/domain';
import type { Adapters } from '@/adapters';
import type { NetworkAdapter } from '@/adapters/network';
import type { Settings } from '@/features/settings';
import { SETTINGS_KEY } from '@/features/settings/services/settings-storage';
import { TransferError } from '@/services/transfer-error';
import { createFakeCamera, type FakeCameraOptions } from './camera';
import { createFakeClock } from './clock';
import { createFakeContentApi } from './content-api';
import { nodeCrypto } from './crypto';
import { createFakeFeedbackApi } from './feedback-api';
import { createFakeFileStore } from './file-store';
import { createFakeKeyValueStore } from './key-value-store';
import { createFakeLifecycle } from './lifecycle';
import { createFakeLocation, type FakeLocationOptions } from './location';
import { createFakeNetwork } from './network';
import type { Connection } from './network-states';
import { createFakeRouteApi } from './route-api';
import { createFakeSensors, type FakeSensorsOptions } from './sensors';
import { createSqlite } from './sqlite';
import { createFakeSystem } from './system';

export interface FakeAdapterOptions
  extends FakeLocationOptions, FakeSensorsOptions, FakeCameraOptions {
  /** What the backend serves, as overrides of `buildContentFeed`. */
  content?: Partial<ContentFeed>;
  connection?: Connection;
  /** ISO 8601 with a UTC offset. */
  time?: string;
  settings?: Partial<Settings>;
  systemLanguageCodes?: string[];
  GoogleMap?: Adapters['GoogleMap'];
}

function rejectWhileOffline<Parameters extends unknown[], Result>(
  network: NetworkAdapter,
  transfer: (...parameters: Parameters) => Promise<Result>,
) {
  return async (...parameters: Parameters) => {
    const { isOnline } = await network.getState();
    if (!isOnline) throw new TransferError('unreachable', 'The fake connection is "offline".');
    return transfer(...parameters);
  };
}

/** A phone with empty storage. By default it is online, in the town's centre, and permits everything. */
export function createFakeAdapters(options: FakeAdapterOptions = {}) {
  const clock = createFakeClock(options.time);
  const network = createFakeNetwork(options.connection);
  const contentApi = createFakeContentApi(options.content);
  const files = createFakeFileStore();

  return {
    backgroundTask: { registerSyncTask: jest.fn(async () => {}) },
    camera: createFakeCamera(options),
    clock,
    contentApi: {
      ...contentApi,
      fetchContent: rejectWhileOffline(network, contentApi.fetchContent),
    },
    crypto: nodeCrypto,
    feedbackApi: createFakeFeedbackApi(network),
    files: { ...files, downloadFile: rejectWhileOffline(network, files.downloadFile) },
    GoogleMap: options.GoogleMap ?? null,
    keyValueStore: createFakeKeyValueStore(
      options.settings && { [SETTINGS_KEY]: JSON.stringify(options.settings) },
    ),
    lifecycle: createFakeLifecycle(),
    location: createFakeLocation(clock, options),
    network,
    routeApi: createFakeRouteApi(network),
    sensors: createFakeSensors(options),
    sqlite: createSqlite(),
    system: createFakeSystem(options.systemLanguageCodes),
  } satisfies Adapters;
}

export type FakeAdapters = ReturnType<typeof createFakeAdapters>;
