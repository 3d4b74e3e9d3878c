import i18next from 'i18next';
import { useEffect } from 'react';
import { useAdapters } from '@/contexts/adapters-context';
import { useDeviceState } from '@/services/device-state';
import { logRejection } from '@/services/logger';
import { resolveLanguage } from '../services/resolve-language';
import { saveSettingsOnChange } from '../services/settings-storage';
import { useSettings } from '../store';

/** Stores changed settings and applies the language. Mounted once. */
export function useSettingsEffects(): void {
  const { keyValueStore, system } = useAdapters();
  const languageSetting = useSettings((settings) => settings.language);
  const isForeground = useDeviceState((state) => state.isForeground);

  useEffect(() => saveSettingsOnChange(keyValueStore), [keyValueStore]);

  // Android keeps the app running while the user changes the system language.
  useEffect(() => {
    const language = resolveLanguage(languageSetting, system.getLanguageCodes());
    if (isForeground && language !== i18next.language)
      logRejection('changeLanguage', i18next.changeLanguage(language));
  }, [languageSetting, system, isForeground]);
}
