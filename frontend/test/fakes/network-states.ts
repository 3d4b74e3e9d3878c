import type { NetworkState } from '@/adapters/network';

export type Connection = 'wifi' | 'mobile' | 'offline';

export const NETWORK_STATES: Record<Connection, NetworkState> = {
  wifi: { isOnline: true, isMetered: false, isInternetReachable: true },
  mobile: { isOnline: true, isMetered: true, isInternetReachable: true },
  offline: { isOnline: false, isMetered: false, isInternetReachable: false },
};
