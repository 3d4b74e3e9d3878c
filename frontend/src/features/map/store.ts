import { create } from 'zustand';
import { useDeviceState } from '@/services/device-state';

/** Not persisted: nothing tells the app whether Google's SDK still has its data from an earlier run. */
export const useGoogleMapState = create<{ hasLoadedOnline: boolean; hasTimedOut: boolean }>()(
  () => ({ hasLoadedOnline: false, hasTimedOut: false }),
);

/** Sets `hasTimedOut` until the connection changes, after which Google's map may load. */
export function recordGoogleMapTimeout(): void {
  useGoogleMapState.setState({ hasTimedOut: true });
  const unsubscribe = useDeviceState.subscribe((state, previousState) => {
    const hasConnectionChanged =
      state.isOnline !== previousState.isOnline ||
      state.isMetered !== previousState.isMetered ||
      (state.isInternetReachable === true && previousState.isInternetReachable === false);
    if (!hasConnectionChanged) return;
    unsubscribe();
    useGoogleMapState.setState({ hasTimedOut: false });
  });
}
