import { z } from 'zod';
import { countCodePoints } from '../text/count-code-points';

export const FEEDBACK_TOPICS = ['question', 'suggestion', 'technical'] as const;
export type FeedbackTopic = (typeof FEEDBACK_TOPICS)[number];

export const MIN_FEEDBACK_LENGTH = 10;
export const MAX_FEEDBACK_LENGTH = 2000;
const MAX_EMAIL_LENGTH = 254;

/** Basic form only, in any script; excludes the characters that delimit addresses in a mail header. */
const EMAIL_PATTERN =
  /^[^\s\p{C}@<>(),;:"\\[\]]+@(?:[\p{L}\p{M}\p{N}-]+\.)+[\p{L}\p{M}\p{N}-]{2,}$/u;

export const emailAddressSchema = z
  .string()
  .trim()
  .max(MAX_EMAIL_LENGTH, { abort: true })
  .regex(EMAIL_PATTERN, 'Enter an e-mail address such as name@example.org');

export const feedbackSchema = z.object({
  topic: z.enum(FEEDBACK_TOPICS),
  body: z
    .string()
    .trim()
    .refine((body) => {
      const length = countCodePoints(body);
      return length >= MIN_FEEDBACK_LENGTH && length <= MAX_FEEDBACK_LENGTH;
    }, `Expected ${MIN_FEEDBACK_LENGTH} to ${MAX_FEEDBACK_LENGTH} characters`),
  replyEmail: emailAddressSchema.nullable().default(null),
});
export type Feedback = z.infer<typeof feedbackSchema>;
