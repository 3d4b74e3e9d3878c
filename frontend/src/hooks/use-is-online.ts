import { useDeviceState } from '@/services/device-state';

export function useIsOnline(): boolean {
  return useDeviceState((state) => state.isOnline);
}
