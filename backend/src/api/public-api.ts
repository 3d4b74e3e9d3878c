import cors from '@fastify/cors';
import type { Router } from './router';
import { contentRouter } from './routers/content';
import { feedbackRouter } from './routers/feedback';
import { filesRouter } from './routers/files';
import { healthRouter } from './routers/health';
import { routeRouter } from './routers/route';
import { tilesRouter } from './routers/tiles';

const PREFLIGHT_MAX_AGE_SECONDS = 86_400;

/** The endpoints that any origin may call, without credentials. */
export const publicApi: Router = async (app, context) => {
  await app.register(cors, {
    exposedHeaders: ['ETag', 'Retry-After', 'X-Uncompressed-Length'],
    maxAge: PREFLIGHT_MAX_AGE_SECONDS,
  });
  app.addHook('onRequest', (_request, reply, done) => {
    reply.header('Cross-Origin-Resource-Policy', 'cross-origin');
    done();
  });

  app.get('/openapi.json', { schema: { hide: true } }, () => app.swagger());
  await app.register(contentRouter, context);
  await app.register(feedbackRouter, context);
  await app.register(filesRouter, context);
  await app.register(healthRouter, context);
  await app.register(routeRouter, context);
  await app.register(tilesRouter, context);
};
