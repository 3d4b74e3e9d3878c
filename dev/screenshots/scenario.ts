import type { TabParams } from '@/constants/navigation';
import type { Phone, PhoneOptions } from '../browser/phone';

/** One screen in one state. Each file in scenarios/ exports a list of them as `scenarios`. */
export interface Scenario extends Omit<PhoneOptions, 'theme' | 'language'> {
  name: string;
  /** Replaces `phone.launchApp()`, for a deep link or a state before the end of the first sync. */
  launchApp?: (phone: Phone) => Promise<unknown>;
  tab?: keyof TabParams;
  /** Runs in each language, so it finds the app's texts through `phone.t`. */
  prepareScreen?: (phone: Phone) => Promise<unknown>;
}
