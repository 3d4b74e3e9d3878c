import type { Unsubscribe } from './subscription';

export interface NetworkState {
  /** Whether the phone has a connection, regardless of the backend. */
  isOnline: boolean;
  isMetered: boolean;
  /** Null while unknown. Suitable only as a trigger for retries. */
  isInternetReachable: boolean | null;
}

export interface NetworkAdapter {
  getState: () => Promise<NetworkState>;
  watchState: (onChange: (state: NetworkState) => void) => Unsubscribe;
}
