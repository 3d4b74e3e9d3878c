import { z } from 'zod';
import { relayFeedback } from '../services/feedback-relay';
import type { JobHandler } from './job-handler';

const payloadSchema = z.object({ messageId: z.uuid() });

export const relayFeedbackJob: JobHandler = (context, job) =>
  relayFeedback(context, {
    messageId: payloadSchema.parse(job.payload).messageId,
    isLastAttempt: job.attempts >= job.max_attempts,
  });
