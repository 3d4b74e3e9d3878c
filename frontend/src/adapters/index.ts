import type { BackendApis } from '@/services/backend-apis';
import type { BackgroundTaskAdapter } from './background-task';
import type { CameraAdapter } from './camera';
import type { ClockAdapter } from './clock';
import type { CryptoAdapter } from './crypto';
import type { FileStore } from './file-store';
import type { KeyValueStore } from './key-value-store';
import type { LifecycleAdapter } from './lifecycle';
import type { LocationAdapter } from './location';
import type { MapComponent } from './map';
import type { NetworkAdapter } from './network';
import type { SensorsAdapter } from './sensors';
import type { SqlConnection } from './sqlite';
import type { SystemAdapter } from './system';

/** Everything outside the JavaScript runtime that the app uses. The entry file supplies it. */
export interface Adapters extends BackendApis {
  backgroundTask: BackgroundTaskAdapter;
  camera: CameraAdapter;
  clock: ClockAdapter;
  crypto: CryptoAdapter;
  files: FileStore;
  /** Null in a build without a Maps key. */
  GoogleMap: MapComponent | null;
  keyValueStore: KeyValueStore;
  lifecycle: LifecycleAdapter;
  location: LocationAdapter;
  network: NetworkAdapter;
  sensors: SensorsAdapter;
  sqlite: SqlConnection;
  system: SystemAdapter;
}
