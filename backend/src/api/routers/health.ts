import { z } from 'zod';
import { errorResponseSchema } from '../../schemas/error-response';
import { getCurrentRevision } from '../../services/content-transaction';
import type { Router } from '../router';

const schema = {
  summary: 'Check that the server and its database answer',
  response: { 204: z.undefined().describe('Healthy'), default: errorResponseSchema },
};

export const healthRouter: Router = (app, { database }) => {
  app.get('/health', { schema, config: { rateLimit: false } }, async (_request, reply) => {
    await getCurrentRevision(database);
    return reply.code(204).header('Cache-Control', 'no-store').send(undefined);
  });
};
