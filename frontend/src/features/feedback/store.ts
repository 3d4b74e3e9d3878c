import type { Feedback } from '@lookabout/domain';
import { create } from 'zustand';

export interface FeedbackMessage extends Feedback {
  id: string;
  state: 'queued' | 'sent' | 'failed';
  /** Failed attempts since the message was last queued. */
  attemptCount: number;
  createdAt: string;
}

/** Newest first. */
export const useFeedbackStore = create<{ messages: FeedbackMessage[] }>()(() => ({ messages: [] }));

export function useMessageCount(state: FeedbackMessage['state']): number {
  return useFeedbackStore(
    ({ messages }) => messages.filter((message) => message.state === state).length,
  );
}
