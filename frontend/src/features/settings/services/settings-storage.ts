import type { KeyValueStore } from '@/adapters/key-value-store';
import type { Unsubscribe } from '@/adapters/subscription';
import { logError, logRejection } from '@/services/logger';
import { settingsSchema, updateSettings, useSettings } from '../store';

export const SETTINGS_KEY = 'settings';

/** Unreadable settings leave the defaults in place. */
export async function loadSettings(keyValueStore: KeyValueStore): Promise<void> {
  try {
    const json = await keyValueStore.getItem(SETTINGS_KEY);
    updateSettings(settingsSchema.parse(JSON.parse(json ?? '{}')));
  } catch (error) {
    logError('loadSettings', error);
  }
}

export function saveSettingsOnChange(keyValueStore: KeyValueStore): Unsubscribe {
  return useSettings.subscribe((settings) =>
    logRejection('saveSettings', keyValueStore.setItem(SETTINGS_KEY, JSON.stringify(settings))),
  );
}
