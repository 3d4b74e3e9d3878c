import { registerRootComponent } from 'expo';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { createDeviceAdapters } from '@/adapters/device';
import { App } from '@/app/App';

registerRootComponent(() => (
  <SafeAreaProvider>
    <App createAdapters={createDeviceAdapters} />
  </SafeAreaProvider>
));
