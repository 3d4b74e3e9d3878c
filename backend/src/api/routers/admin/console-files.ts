import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import fastifyStatic from '@fastify/static';
import { z } from 'zod';
import { NotFoundError } from '../../../core/errors';
import { IMMUTABLE_CACHE_CONTROL } from '../../cache-control';
import type { Router } from '../../router';

const BUILD_DIRECTORY = fileURLToPath(new URL('../../../../../admin/dist', import.meta.url));
const PAGE_FILE_NAME = 'index.html';

const assetOptions = {
  schema: { params: z.object({ fileName: z.string().regex(/^[\w-]+\.\w+$/) }) },
  config: { rateLimit: false as const },
};

/** Serves the console's build. Every screen has the same page, which routes in the browser. */
export const consoleFilesRouter: Router = async (app) => {
  await app.register(fastifyStatic, { root: BUILD_DIRECTORY, serve: false, cacheControl: false });

  app.get('/admin/assets/:fileName', assetOptions, ({ params }, reply) =>
    reply.header('Cache-Control', IMMUTABLE_CACHE_CONTROL).sendFile(`assets/${params.fileName}`),
  );

  for (const path of ['/admin', '/admin/*']) {
    app.get(path, (_request, reply) => {
      if (!existsSync(join(BUILD_DIRECTORY, PAGE_FILE_NAME))) {
        throw new NotFoundError('The console is not built. Run "npm run build".');
      }
      return reply.header('Cache-Control', 'no-cache').sendFile(PAGE_FILE_NAME);
    });
  }
};
