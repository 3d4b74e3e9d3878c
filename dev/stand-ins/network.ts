import { NETWORK_STATES } from '@lookabout/frontend/test/fakes/network-states';
import { AxiosError, type AxiosInstance } from 'axios';
import type { NetworkAdapter } from '@/adapters/network';
import { createApiClient } from '@/services/api-client';
import { API_URL_KEY } from '../simulator/state';
import { useSimulator, watchSimulator } from '../simulator/store';

export const previewNetwork: NetworkAdapter = {
  getState: () => Promise.resolve(NETWORK_STATES[useSimulator.getState().connection]),
  watchState: (onChange) =>
    watchSimulator(['connection'], ({ connection }) => onChange(NETWORK_STATES[connection])),
};

/** Returns `message`, a request or a response, unless the simulated phone is offline. */
function requireConnection<Message>(message: Message): Message {
  if (useSimulator.getState().connection === 'offline') {
    throw new AxiosError('The simulated connection is "offline".', AxiosError.ERR_NETWORK);
  }
  return message;
}

export function createPreviewApiClient(): AxiosInstance {
  const apiUrl = localStorage.getItem(API_URL_KEY) ?? String(process.env.EXPO_PUBLIC_API_URL);
  const client = createApiClient(apiUrl);
  client.interceptors.request.use(requireConnection);
  client.interceptors.response.use(requireConnection);
  return client;
}
