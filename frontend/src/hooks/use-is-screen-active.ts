import { useIsFocused } from '@react-navigation/native';
import { useDeviceState } from '@/services/device-state';

/** Whether the user can see the calling screen: it has focus and the app is in the foreground. */
export function useIsScreenActive(): boolean {
  const isFocused = useIsFocused();
  const isForeground = useDeviceState((state) => state.isForeground);
  return isFocused && isForeground;
}
