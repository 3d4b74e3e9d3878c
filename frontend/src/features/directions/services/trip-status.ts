import { computeDistanceM } from '@lookabout/domain';
import type { RouteProgress, TripStatus } from '../types';
import { computeRouteProgress, computeStraightProgress } from './route-progress';
import type { TripState } from './trip-state';

export function computeTripStatus(state: TripState): TripStatus {
  const { destination, fix, route, fallback, pendingRequest, hasArrived } = state;
  if (hasArrived) return { phase: 'arrived' };
  if (!fix) return { phase: 'noPosition' };

  const { position, isFarFromTown } = fix;
  if (isFarFromTown) {
    return { phase: 'farFromTown', distanceM: computeDistanceM(position, destination) };
  }
  if (route && !fallback) {
    const phase = pendingRequest ? 'replanning' : 'onRoute';
    return { phase, progress: computeRouteProgress(route, position) };
  }
  const progress = computeStraightProgress(position, destination);
  return fallback
    ? { phase: 'fallback', progress, reason: fallback.reason }
    : { phase: 'planning', progress };
}

/** Null without a position, far from the town and after arrival. */
export function getProgress(status: TripStatus): RouteProgress | null {
  return 'progress' in status ? status.progress : null;
}
