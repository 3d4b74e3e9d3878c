import { z } from 'zod';
import { getStoredFile } from '../../services/stored-files';
import { IMMUTABLE_CACHE_CONTROL } from '../cache-control';
import type { Router } from '../router';

const schema = {
  summary: 'Get a photo or an archive of the offline package',
  params: z.object({ name: z.string().describe('SHA-256 of the content, with a file extension') }),
};

export const filesRouter: Router = (app, { database }) => {
  // One first sync requests thousands of files, and a hotel's guests share one address.
  app.get('/files/:name', { schema, config: { rateLimit: false } }, async ({ params }, reply) => {
    const { name, contentType, content } = await getStoredFile(database, params.name);
    return reply
      .type(contentType)
      .headers({ 'Cache-Control': IMMUTABLE_CACHE_CONTROL, ETag: `"${name}"` })
      .send(content);
  });
};
