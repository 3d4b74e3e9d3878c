import { MAX_TILE_ZOOM, MIN_TILE_ZOOM } from '@lookabout/domain';
import { z } from 'zod';
import { getTilePng } from '../../services/tile-storage';
import { IMMUTABLE_CACHE_CONTROL } from '../cache-control';
import type { Router } from '../router';

const tileIndexSchema = z.coerce
  .number()
  .int()
  .min(0)
  .max(2 ** MAX_TILE_ZOOM - 1);

const schema = {
  summary: 'Get one tile of the base map',
  params: z.object({
    hash: z.string().describe('Content hash of all tiles of one theme'),
    zoom: z.coerce.number().int().min(MIN_TILE_ZOOM).max(MAX_TILE_ZOOM),
    x: tileIndexSchema,
    y: tileIndexSchema,
  }),
};

export const tilesRouter: Router = (app, { database }) => {
  // Panning a map requests dozens of tiles a second.
  const options = { schema, config: { rateLimit: false as const } };
  app.get('/tiles/:hash/:zoom/:x/:y.png', options, async ({ params }, reply) => {
    const { hash, ...address } = params;
    const png = await getTilePng(database, hash, address);
    return reply.type('image/png').header('Cache-Control', IMMUTABLE_CACHE_CONTROL).send(png);
  });
};
