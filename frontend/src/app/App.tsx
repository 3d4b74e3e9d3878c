import { preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import type { Adapters } from '@/adapters';
import { ErrorBoundary } from '@/components/ErrorBoundary';
import { ThemeContext } from '@/contexts/theme-context';
import { useSelectedTheme } from '@/features/settings';
import { initializeI18n } from '@/services/i18n';
import { logRejection } from '@/services/logger';
import { AppContent } from './AppContent';

logRejection('preventAutoHideAsync', preventAutoHideAsync());
initializeI18n();

/** The entry file supplies the adapters, and the safe-area context around this component. */
export function App({ createAdapters }: { createAdapters: () => Promise<Adapters> }): ReactElement {
  const theme = useSelectedTheme();
  return (
    <GestureHandlerRootView>
      <ThemeContext value={theme}>
        <StatusBar style={theme.name === 'dark' ? 'light' : 'dark'} />
        <ErrorBoundary>
          <AppContent createAdapters={createAdapters} />
        </ErrorBoundary>
      </ThemeContext>
    </GestureHandlerRootView>
  );
}
