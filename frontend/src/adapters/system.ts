import type { Unsubscribe } from './subscription';

export interface SystemAdapter {
  /** Rejects when no installed app handles `url`. */
  openUrl: (url: string) => Promise<void>;
  openSettings: () => Promise<void>;
  shareText: (text: string) => Promise<void>;
  copyText: (text: string) => Promise<void>;
  playHaptic: () => void;
  setKeepAwake: (isEnabled: boolean) => void;
  /** Reports the current state, then each change. */
  watchScreenReader: (onChange: (isEnabled: boolean) => void) => Unsubscribe;
  /** Replaces the action of Android's back button until the caller unsubscribes. */
  interceptBackButton: (onPress: () => void) => Unsubscribe;
  /** ISO 639 codes, the most preferred first. */
  getLanguageCodes: () => string[];
}
