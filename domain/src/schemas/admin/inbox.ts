import type { Feedback } from '../feedback';

export interface InboxMessage extends Feedback {
  id: string;
  createdAt: string;
  deliveryState: 'queued' | 'sent' | 'failed';
  /** Why the last attempt failed; also set while a queued message is retried. */
  lastError: string | null;
}
