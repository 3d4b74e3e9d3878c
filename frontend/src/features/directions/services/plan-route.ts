import { decodeWalkingGraph, findRoute, type RouteResult } from '@lookabout/domain';
import type { Adapters } from '@/adapters';
import type { FileStore } from '@/adapters/file-store';
import { logError } from '@/services/logger';
import type { RouteApi } from '@/services/route.api';
import type { PlanRequest, PlanResult, RoutePlan } from '../types';

const SERVER_TIMEOUT_MS = 4000;

/** Returns null after a failure or the timeout. */
async function planOnServer(
  routeApi: RouteApi,
  { from, to, isStepFree }: PlanRequest,
): Promise<RouteResult | null> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), SERVER_TIMEOUT_MS);
  try {
    return await routeApi.fetchRoute({ from, to, isStepFree }, controller.signal);
  } catch (error) {
    logError('fetchRoute', error);
    return null;
  } finally {
    clearTimeout(timer);
  }
}

async function planOnPhone(files: FileStore, request: PlanRequest): Promise<PlanResult> {
  if (request.graphPath === null) {
    return { isFound: false, reason: request.isOnline ? 'server_unavailable' : 'offline' };
  }
  try {
    // Plans are rare and decoding is fast, so the graph's megabytes are not kept in memory.
    return findRoute(decodeWalkingGraph(await files.readBytes(request.graphPath)), request);
  } catch (error) {
    logError(`Routing on graphPath "${request.graphPath}"`, error);
    return { isFound: false, reason: 'unreadable_graph' };
  }
}

/** Asks the server, and the phone's own router if the server gives no answer. Never rejects. */
export async function planRoute(
  { routeApi, files }: Pick<Adapters, 'routeApi' | 'files'>,
  request: PlanRequest,
): Promise<RoutePlan> {
  if (request.isOnline && !request.isServerSkipped) {
    const serverResult = await planOnServer(routeApi, request);
    if (serverResult) return { ...serverResult, isFromServer: true };
  }
  return { ...(await planOnPhone(files, request)), isFromServer: false };
}
