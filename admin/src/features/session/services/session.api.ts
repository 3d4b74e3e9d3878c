import type { Credentials, OperatorAccount, PasswordChange } from '@lookabout/domain';
import { HttpStatusCode } from 'axios';
import { apiClient, fetchJson, hasStatus } from '@/services/api-client';

/** Returns null without a session. */
export async function fetchAccount(): Promise<OperatorAccount | null> {
  try {
    return await fetchJson('/session');
  } catch (error) {
    if (hasStatus(error, HttpStatusCode.Unauthorized)) return null;
    throw error;
  }
}

export async function signIn(credentials: Credentials): Promise<OperatorAccount> {
  return (await apiClient.post<OperatorAccount>('/session', credentials)).data;
}

export async function signOut(): Promise<void> {
  await apiClient.delete('/session');
}

export async function changePassword(change: PasswordChange): Promise<void> {
  await apiClient.put('/password', change);
}
