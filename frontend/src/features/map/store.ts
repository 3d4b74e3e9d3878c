import { create } from 'zustand';

/** Not persisted: nothing tells the app whether Google's SDK still has its data from an earlier run. */
export const useGoogleMapState = create<{ hasLoadedOnline: boolean; hasTimedOut: boolean }>()(
  () => ({ hasLoadedOnline: false, hasTimedOut: false }),
);
