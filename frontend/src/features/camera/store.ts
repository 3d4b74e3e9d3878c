import { create } from 'zustand';

/** `isMounted` is false while the Camera tab shows its unsupported or permission state. */
export const useLiveOverlayStatus = create<{ isMounted: boolean }>()(() => ({ isMounted: false }));
