import {
  findRoute,
  type Route,
  type RouteFailureReason,
  type RouteRequest,
  type WalkingGraph,
} from '@lookabout/domain';
import { LRUCache } from 'lru-cache';
import type { Database } from '../core/database';
import { UnprocessableError } from '../core/errors';
import { listArchives } from './package-archives';
import { getStoredFile } from './stored-files';
import { readGraphArchive } from './walking-graph';

const FAILURE_MESSAGES: Record<RouteFailureReason, string> = {
  outside_town: '"from" and "to" must both lie within the town.',
  no_step_free_route: 'Every route between "from" and "to" has steps.',
  no_route: 'No walkable way connects "from" and "to".',
};

/** Returns a function that routes on the current graph, which it loads once per archive. */
export function createRoutePlanner(database: Database): (request: RouteRequest) => Promise<Route> {
  const graphsByFileName = new LRUCache<string, WalkingGraph>({
    max: 1,
    ignoreFetchAbort: true,
    fetchMethod: async (fileName) =>
      readGraphArchive((await getStoredFile(database, fileName)).content),
  });

  return async (request) => {
    const archive = (await listArchives(database, 'graph')).at(0);
    if (!archive) throw new UnprocessableError('No streets have been imported yet.', 'no_route');

    const result = findRoute(await graphsByFileName.forceFetch(archive.fileName), request);
    if (result.isFound) return result.route;
    throw new UnprocessableError(FAILURE_MESSAGES[result.reason], result.reason);
  };
}
