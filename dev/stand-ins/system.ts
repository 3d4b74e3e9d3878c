import { deviceSystem } from '@/adapters/device/system';
import type { SystemAdapter } from '@/adapters/system';
import { showToast, type Toast } from '@/services/toast';
import { useSimulator, watchSimulator } from '../simulator/store';

function describeSystemAction(description: string, action?: Toast['action']): Promise<void> {
  showToast({ message: `A phone would ${description}`, action });
  return Promise.resolve();
}

export const previewSystem: SystemAdapter = {
  ...deviceSystem,
  openUrl: (url) =>
    describeSystemAction(`open ${url}`, { label: 'Open', onPress: () => open(url) }),
  openSettings: () => describeSystemAction('open its settings. Use the simulator panel.'),
  shareText: (text) => describeSystemAction(`share: ${text}`),
  playHaptic: () => undefined,
  setKeepAwake: () => undefined,
  interceptBackButton(onPress) {
    const handleKey = ({ key }: KeyboardEvent): void => {
      if (key === 'Escape') onPress();
    };
    document.addEventListener('keydown', handleKey);
    return () => document.removeEventListener('keydown', handleKey);
  },
  watchScreenReader(onChange) {
    onChange(useSimulator.getState().hasScreenReader);
    return watchSimulator(['hasScreenReader'], ({ hasScreenReader }) => onChange(hasScreenReader));
  },
};
