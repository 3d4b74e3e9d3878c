import { AppState } from 'react-native';
import type { LifecycleAdapter } from '../lifecycle';

export const deviceLifecycle: LifecycleAdapter = {
  watchForeground(onChange) {
    // iOS reports "inactive" behind a permission dialog, while the app is still visible.
    const subscription = AppState.addEventListener('change', (state) =>
      onChange(state !== 'background'),
    );
    onChange(AppState.currentState !== 'background');
    return () => subscription.remove();
  },
};
