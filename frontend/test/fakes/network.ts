import type { NetworkState } from '@/adapters/network';
import { createEmitter } from './emitter';
import { NETWORK_STATES, type Connection } from './network-states';

export function createFakeNetwork(connection: Connection = 'wifi') {
  const states = createEmitter<NetworkState>();
  return {
    getState: async () => NETWORK_STATES[connection],
    watchState: states.subscribe,
    setConnection(newConnection: Connection) {
      connection = newConnection;
      return states.emit(NETWORK_STATES[connection]);
    },
  };
}
