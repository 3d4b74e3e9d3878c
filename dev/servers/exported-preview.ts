import { join } from 'node:path';
import fastifyStatic from '@fastify/static';
import type { RunningServer } from '@lookabout/backend/src/start-server';
import { fastify } from 'fastify';
import { OUTPUT_DIRECTORY } from '../paths';
import { runExpo } from '../scripts/expo-cli';

const EXPORT_DIRECTORY = join(OUTPUT_DIRECTORY, 'preview');

/** Exports a production build of the preview, and serves it on a free loopback port. */
export async function startExportedPreview(): Promise<RunningServer> {
  await runExpo({
    workspace: 'dev',
    args: ['export', '--platform', 'web', '--no-minify', '--output-dir', EXPORT_DIRECTORY],
    environment: { NODE_ENV: 'production' },
  });

  const app = fastify({ forceCloseConnections: true });
  app.register(fastifyStatic, { root: EXPORT_DIRECTORY });
  app.setNotFoundHandler((_request, reply) => reply.sendFile('index.html'));
  return { url: await app.listen({ host: '127.0.0.1', port: 0 }), close: () => app.close() };
}
