import { feedbackSchema } from '@lookabout/domain';
import { z } from 'zod';
import { errorResponseSchema } from '../../schemas/error-response';
import { submitFeedback } from '../../services/feedback-messages';
import type { Router } from '../router';

/** Fits the longest valid message with every character escaped as a surrogate pair. */
const MAX_BODY_BYTE_SIZE = 32_768;
const MAX_IDEMPOTENCY_KEY_LENGTH = 200;
/** Per client address, which all guests of a hotel share. */
const RATE_LIMIT = { max: 120, timeWindow: '1 hour' };

const schema = {
  summary: 'Send a message to the operator',
  headers: z.looseObject({
    'idempotency-key': z
      .string()
      .min(1)
      .max(MAX_IDEMPOTENCY_KEY_LENGTH)
      .optional()
      .describe('Unique id of the message; a retry with the same key sends no second mail'),
  }),
  body: feedbackSchema,
  response: {
    202: z.object({ id: z.uuid() }).describe('The message is stored and will be mailed'),
    default: errorResponseSchema,
  },
};

export const feedbackRouter: Router = (app, { database }) => {
  app.post(
    '/feedback',
    { schema, bodyLimit: MAX_BODY_BYTE_SIZE, config: { rateLimit: RATE_LIMIT } },
    async ({ body, headers }, reply) => {
      const id = await submitFeedback(database, body, headers['idempotency-key']);
      return reply.code(202).send({ id });
    },
  );
};
