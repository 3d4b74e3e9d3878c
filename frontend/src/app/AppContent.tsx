import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useState, type ReactElement } from 'react';
import type { Adapters } from '@/adapters';
import { ConfirmationHost } from '@/components/ConfirmationHost';
import { ToastHost } from '@/components/ToastHost';
import { AdaptersContext } from '@/contexts/adapters-context';
import { CatalogProvider } from '@/features/places';
import { AppEffects } from './AppEffects';
import { initializeApp } from './initialize-app';
import { RootNavigator } from './RootNavigator';

/** Renders nothing, behind the splash screen, until the stored state is loaded. */
export function AppContent({
  createAdapters,
}: {
  createAdapters: () => Promise<Adapters>;
}): ReactElement | null {
  const [adapters, setAdapters] = useState<Adapters | null>(null);
  const [startupError, setStartupError] = useState<Error | null>(null);

  useEffect(() => {
    initializeApp(createAdapters).then(setAdapters, (cause: unknown) =>
      setStartupError(new Error('initializeApp failed.', { cause })),
    );
  }, [createAdapters]);

  useEffect(() => {
    // The cleanup covers `startupError`, for which the error boundary unmounts this component.
    if (adapters) hideSplashScreen();
    return hideSplashScreen;
  }, [adapters]);

  if (startupError) throw startupError;
  if (!adapters) return null;
  return (
    <AdaptersContext value={adapters}>
      <CatalogProvider>
        <AppEffects />
        <RootNavigator />
        <ToastHost />
        <ConfirmationHost />
      </CatalogProvider>
    </AdaptersContext>
  );
}
