import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import type { NetworkAdapter, NetworkState } from '../network';

function toNetworkState(state: NetInfoState): NetworkState {
  return {
    isOnline: state.isConnected !== false,
    isMetered: state.details?.isConnectionExpensive ?? false,
    isInternetReachable: state.isInternetReachable,
  };
}

export function createDeviceNetwork(apiUrl: string): NetworkAdapter {
  // On iOS NetInfo otherwise polls a Google URL. `configure` drops existing listeners, so it comes first.
  NetInfo.configure({ reachabilityUrl: `${apiUrl}/health` });
  return {
    getState: async () => toNetworkState(await NetInfo.fetch()),
    watchState: (onChange) => NetInfo.addEventListener((state) => onChange(toNetworkState(state))),
  };
}
