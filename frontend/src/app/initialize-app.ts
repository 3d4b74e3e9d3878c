import { Jersey25_400Regular } from '@expo-google-fonts/jersey-25/400Regular';
import { SpaceGrotesk_400Regular } from '@expo-google-fonts/space-grotesk/400Regular';
import { SpaceGrotesk_500Medium } from '@expo-google-fonts/space-grotesk/500Medium';
import { SpaceGrotesk_700Bold } from '@expo-google-fonts/space-grotesk/700Bold';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { loadAsync as loadFontsAsync } from 'expo-font';
import i18next from 'i18next';
import type { Adapters } from '@/adapters';
import { FONTS } from '@/constants/theme';
import { loadFavourites } from '@/features/favourites';
import { loadFeedbackMessages } from '@/features/feedback';
import { refreshLocationAccess } from '@/features/location';
import { loadSettings, resolveLanguage, useSettings } from '@/features/settings';
import { loadSyncedData } from '@/features/sync';
import { migrateDatabase } from '@/services/database/migrations';
import { useDeviceState } from '@/services/device-state';

export const FONT_SOURCES = {
  ...MaterialCommunityIcons.font,
  [FONTS.display]: Jersey25_400Regular,
  [FONTS.regular]: SpaceGrotesk_400Regular,
  [FONTS.medium]: SpaceGrotesk_500Medium,
  [FONTS.bold]: SpaceGrotesk_700Bold,
};

async function loadPreferences({ keyValueStore, system }: Adapters): Promise<void> {
  await loadSettings(keyValueStore);
  await i18next.changeLanguage(
    resolveLanguage(useSettings.getState().language, system.getLanguageCodes()),
  );
}

async function loadDeviceState({ clock, location, network }: Adapters): Promise<void> {
  const [networkState] = await Promise.all([network.getState(), refreshLocationAccess(location)]);
  useDeviceState.setState({ ...networkState, minuteTimeMs: clock.getTimeMs() });
}

async function loadDatabase(adapters: Adapters): Promise<void> {
  await migrateDatabase(adapters.sqlite);
  await loadSyncedData(adapters);
  await loadFavourites(adapters.sqlite);
  await loadFeedbackMessages(adapters.sqlite);
}

/** Fills the stores from the phone. It awaits no network request. */
export async function initializeApp(createAdapters: () => Promise<Adapters>): Promise<Adapters> {
  const [adapters] = await Promise.all([createAdapters(), loadFontsAsync(FONT_SOURCES)]);
  await Promise.all([loadPreferences(adapters), loadDeviceState(adapters), loadDatabase(adapters)]);
  return adapters;
}
