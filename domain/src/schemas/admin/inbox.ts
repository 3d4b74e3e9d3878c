import type { Feedback, FeedbackTopic } from '../feedback';

/** As the operator reads them, in the inbox and in mail subjects. */
export const FEEDBACK_TOPIC_LABELS: Record<FeedbackTopic, string> = {
  question: 'Question',
  suggestion: 'Suggestion',
  technical: 'Technical note',
};

export interface InboxMessage extends Feedback {
  id: string;
  createdAt: string;
  deliveryState: 'queued' | 'sent' | 'failed';
  /** Why the last attempt failed; also set while a queued message is retried. */
  lastError: string | null;
}
