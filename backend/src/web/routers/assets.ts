import { createRequire } from 'node:module';
import { dirname } from 'node:path';
import fastifyStatic from '@fastify/static';
import { z } from 'zod';
import { IMMUTABLE_CACHE_CONTROL } from '../../api/cache-control';
import type { App } from '../../api/router';
import { FAVICON, FONT_PACKAGES, STYLESHEET } from '../assets';

const require = createRequire(import.meta.url);
const config = { rateLimit: false as const };
const fontFileSchema = {
  hide: true,
  params: z.object({ '*': z.string().regex(/^(index\.css|files\/[\w-]{1,80}\.woff2?)$/) }),
};

export async function assetsRouter(app: App): Promise<void> {
  for (const { path, contentType, content } of [STYLESHEET, FAVICON]) {
    app.get(path, { schema: { hide: true }, config }, (_request, reply) =>
      reply.type(contentType).header('Cache-Control', IMMUTABLE_CACHE_CONTROL).send(content),
    );
  }
  app.get('/favicon.ico', { schema: { hide: true }, config }, (_request, reply) =>
    reply.redirect(FAVICON.path),
  );

  await app.register(fastifyStatic, { serve: false, maxAge: '30d' });
  for (const { name, path } of FONT_PACKAGES) {
    const packageDirectory = dirname(require.resolve(name));
    app.get(`${path}/*`, { schema: fontFileSchema, config }, ({ params }, reply) =>
      reply.sendFile(params['*'], packageDirectory),
    );
  }
}
