import { contentFeedSchema } from '@lookabout/domain';
import { LRUCache } from 'lru-cache';
import type { AppContext } from '../../core/app-context';
import { contentQuerySchema } from '../../schemas/content-query';
import { errorResponseSchema } from '../../schemas/error-response';
import { buildContentFeed, selectFeedScope, type FeedScope } from '../../services/content-feed';
import { getCurrentRevision } from '../../services/content-transaction';
import { compressJson, sendCompressedJson, type CompressedJson } from '../compressed-json';
import type { Router } from '../router';

const MAX_CACHE_BYTE_SIZE = 64_000_000;
/** The feed's `utcOffsets` depend on the date, so an unchanged revision is rebuilt daily. */
const CACHE_TTL_MS = 86_400_000;

const schema = {
  summary: 'Get the content that changed since a version',
  querystring: contentQuerySchema,
  response: { 200: contentFeedSchema, default: errorResponseSchema },
};

/** Concurrent fetches of one key share one build. */
function createFeedCache({
  database,
  config,
}: AppContext): LRUCache<string, CompressedJson, FeedScope> {
  return new LRUCache<string, CompressedJson, FeedScope>({
    maxSize: MAX_CACHE_BYTE_SIZE,
    sizeCalculation: ({ gzipBody }) => gzipBody.buffer.byteLength,
    ttl: CACHE_TTL_MS,
    // A build whose entry is evicted still answers the requests that wait for it.
    ignoreFetchAbort: true,
    fetchMethod: async (_key, _staleFeed, { context: scope }) =>
      compressJson(await buildContentFeed(database, scope, config.publicBaseUrl)),
  });
}

export const contentRouter: Router = (app, context) => {
  const { database } = context;
  const feedCache = createFeedCache(context);

  app.get('/content', { schema }, async ({ query }, reply) => {
    const clientRevision = { version: query.since, revisionId: query.revisionId || null };
    const currentRevision = await getCurrentRevision(database);
    const scope = await selectFeedScope(database, clientRevision, currentRevision);
    const cacheKey = JSON.stringify([currentRevision, scope]);
    const feed = await feedCache.forceFetch(cacheKey, { context: scope });
    return sendCompressedJson(reply.header('Cache-Control', 'no-cache'), feed);
  });
};
