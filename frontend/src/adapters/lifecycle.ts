import type { Unsubscribe } from './subscription';

export interface LifecycleAdapter {
  watchForeground: (onChange: (isForeground: boolean) => void) => Unsubscribe;
}
