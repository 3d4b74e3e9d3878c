import { create } from 'zustand';
import type { NetworkState } from '@/adapters/network';

interface DeviceState extends NetworkState {
  isForeground: boolean;
  /** Updated at the start of each minute, and on return to the foreground. */
  minuteTimeMs: number;
}

export const useDeviceState = create<DeviceState>()(() => ({
  isOnline: true,
  isMetered: false,
  isInternetReachable: null,
  isForeground: true,
  minuteTimeMs: 0,
}));
