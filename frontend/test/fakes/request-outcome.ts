import { AxiosError, HttpStatusCode, type AxiosResponse } from 'axios';
import type { NetworkAdapter } from '@/adapters/network';

export type RequestOutcome = 'success' | 'timeout' | 'serverError';

/** Rejects as axios does when `network` is offline or `outcome` is a failure. */
export async function simulateRequest(network: NetworkAdapter, outcome: RequestOutcome) {
  const { isOnline } = await network.getState();
  if (!isOnline) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
  if (outcome === 'timeout') throw new AxiosError('timeout exceeded', AxiosError.ECONNABORTED);
  if (outcome === 'serverError') {
    const response = { status: HttpStatusCode.InternalServerError } as AxiosResponse;
    const message = `Request failed with status code ${response.status}`;
    throw new AxiosError(message, AxiosError.ERR_BAD_RESPONSE, undefined, undefined, response);
  }
}
