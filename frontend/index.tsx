import { registerRootComponent } from 'expo';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import type { Adapters } from '@/adapters';
import { createDeviceAdapters } from '@/adapters/device';
import { defineSyncTask } from '@/adapters/device/background-task';
import { App } from '@/app/App';
import { runBackgroundTask } from '@/app/run-background-task';

let sharedAdapters: Promise<Adapters> | undefined;

/** The app and the background task can run in one process, and must share its database connection. */
function getSharedAdapters(): Promise<Adapters> {
  sharedAdapters ??= createDeviceAdapters().catch((error: unknown) => {
    sharedAdapters = undefined;
    throw error;
  });
  return sharedAdapters;
}

defineSyncTask(async () => runBackgroundTask(await getSharedAdapters()));

registerRootComponent(() => (
  <SafeAreaProvider>
    <App createAdapters={getSharedAdapters} />
  </SafeAreaProvider>
));
