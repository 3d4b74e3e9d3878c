import type { InboxMessage, ResultPage } from '@lookabout/domain';
import { apiClient, fetchJson } from '@/services/api-client';

export function fetchInboxPage(page: number): Promise<ResultPage<InboxMessage>> {
  return fetchJson('/feedback', { page });
}

export async function resendMessage(messageId: string): Promise<void> {
  await apiClient.post(`/feedback/${messageId}/resend`);
}

export async function deleteMessage(messageId: string): Promise<void> {
  await apiClient.delete(`/feedback/${messageId}`);
}
