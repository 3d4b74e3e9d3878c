import type { Feedback } from '@lookabout/domain';
import type { AxiosInstance } from 'axios';
import { z } from 'zod';

/** Checked because a captive portal also answers with a success status. */
const receiptSchema = z.object({ id: z.string() });

export interface FeedbackApi {
  /** The backend stores one message per `messageId`, however often it is sent. */
  sendFeedback: (messageId: string, feedback: Feedback) => Promise<void>;
}

export function createFeedbackApi(client: AxiosInstance): FeedbackApi {
  return {
    async sendFeedback(messageId, feedback) {
      const response = await client.post('/feedback', feedback, {
        headers: { 'Idempotency-Key': messageId },
      });
      receiptSchema.parse(response.data);
    },
  };
}
