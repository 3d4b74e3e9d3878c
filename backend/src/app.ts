import compress from '@fastify/compress';
import etag from '@fastify/etag';
import helmet from '@fastify/helmet';
import rateLimit from '@fastify/rate-limit';
import swagger from '@fastify/swagger';
import { fastify, type FastifyBaseLogger } from 'fastify';
import {
  jsonSchemaTransform,
  serializerCompiler,
  validatorCompiler,
  type ZodTypeProvider,
} from 'fastify-type-provider-zod';
import packageJson from '../package.json';
import { handleError } from './api/error-handler';
import { publicApi } from './api/public-api';
import { rejectUnstorableText } from './api/reject-unstorable-text';
import type { App } from './api/router';
import { adminRouter } from './api/routers/admin';
import { getHelmetOptions } from './api/security-headers';
import type { AppContext } from './core/app-context';
import { NotFoundError } from './core/errors';
import { webRouter } from './web';

/** Long enough for the upload of an OpenStreetMap extract on a slow connection. */
const REQUEST_TIMEOUT_MS = 15 * 60_000;

interface AppOptions extends AppContext {
  logger?: FastifyBaseLogger;
}

/** The plugins load on the first `ready`, `listen` or `inject`. */
export function buildApp({ logger, ...context }: AppOptions): App {
  const { config } = context;
  const app = fastify({
    loggerInstance: logger,
    trustProxy: config.trustProxy,
    requestTimeout: REQUEST_TIMEOUT_MS,
    frameworkErrors: handleError,
  }).withTypeProvider<ZodTypeProvider>();

  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(handleError);
  app.setNotFoundHandler(() => {
    throw new NotFoundError('No endpoint has this method and path.');
  });
  app.addHook('preValidation', rejectUnstorableText);

  app.register(helmet, getHelmetOptions(config));
  app.register(etag, { weak: true });
  app.register(compress, { globalDecompression: false });
  app.register(rateLimit, { max: config.rateLimitPerMinute, timeWindow: '1 minute' });
  app.register(swagger, {
    openapi: { openapi: '3.1.0', info: { title: 'Lookabout API', version: packageJson.version } },
    transform: jsonSchemaTransform,
  });

  app.register(publicApi, context);
  app.register(adminRouter, context);
  app.register(webRouter, context);
  return app;
}
