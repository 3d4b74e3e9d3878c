import { SETTINGS_KEY } from '@/features/settings/services/settings-storage';

const RESET_REQUEST_KEY = 'isResetRequested';

/** The running app locks its database file, so the data is deleted at the next start. */
export function requestAppDataReset(): void {
  localStorage.setItem(RESET_REQUEST_KEY, 'true');
  location.assign('/');
}

export async function resetAppDataIfRequested(): Promise<void> {
  if (localStorage.getItem(RESET_REQUEST_KEY) === null) return;

  const rootDirectory = await navigator.storage.getDirectory();
  for await (const name of rootDirectory.keys()) {
    await rootDirectory.removeEntry(name, { recursive: true });
  }
  for (const name of await caches.keys()) await caches.delete(name);
  localStorage.removeItem(SETTINGS_KEY);
  localStorage.removeItem(RESET_REQUEST_KEY);
}
