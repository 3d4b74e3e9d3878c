import type { LocationAdapter } from '@/adapters/location';
import { getSimulatedTimeMs, useSimulator, watchSimulator } from '../simulator/store';
import { createPreviewPermission } from './permission';
import { previewSystem } from './system';

const FIX_INTERVALS_MS = { balanced: 5000, high: 1000 };
const ACCURACIES_M = { precise: 5, approximate: 150 };

export const previewLocation: LocationAdapter = {
  ...createPreviewPermission('location'),
  hasServicesEnabled: () => Promise.resolve(useSimulator.getState().hasLocationServices),
  openServicesSettings: previewSystem.openSettings,
  watchPosition(accuracy, onFix) {
    const emitFix = (): void => {
      const { position, fixQuality } = useSimulator.getState();
      if (fixQuality === 'none') return;
      onFix({
        ...position,
        accuracyM: ACCURACIES_M[fixQuality],
        timestampMs: getSimulatedTimeMs(),
      });
    };
    emitFix();
    const timer = setInterval(emitFix, FIX_INTERVALS_MS[accuracy]);
    const unsubscribe = watchSimulator(['position', 'fixQuality'], emitFix);
    return Promise.resolve(() => {
      clearInterval(timer);
      unsubscribe();
    });
  },
};
