import { LRUCache } from 'lru-cache';
import type { Database } from '../core/database';
import { getCurrentRevision } from './content-transaction';

/** Returns a function that calls `load` once per content revision. Concurrent calls share one load. */
export function cachePerRevision<Value extends object>(
  database: Database,
  load: () => Promise<Value>,
): () => Promise<Value> {
  const cache = new LRUCache<string, Value>({ max: 1, ignoreFetchAbort: true, fetchMethod: load });
  return async () => cache.forceFetch(JSON.stringify(await getCurrentRevision(database)));
}
