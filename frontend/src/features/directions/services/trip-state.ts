import { computeDistanceM, type Coordinate } from '@lookabout/domain';
import type { FallbackReason, PlanRequest, RouteOptions, RoutePlan } from '../types';
import {
  createTrackedRoute,
  isOnRoute,
  MAX_DEVIATION_M,
  trackPosition,
  type TrackedRoute,
} from './route-progress';

const ARRIVAL_RADIUS_M = 20;
const REPLANNING_FIX_COUNT = 3;

export interface TripFix {
  position: Coordinate;
  isApproximate: boolean;
  isFarFromTown: boolean;
}

export interface TripState {
  destination: Coordinate;
  options: RouteOptions;
  fix: TripFix | null;
  /** The only request whose plan is accepted. */
  pendingRequest: PlanRequest | null;
  /** Kept during a fallback, so that it resumes when the user returns to it. */
  route: TrackedRoute | null;
  /** Set while the straight line shows. `origin` is where planning failed. */
  fallback: { reason: FallbackReason; origin: Coordinate } | null;
  isServerUnavailable: boolean;
  offRouteFixCount: number;
  hasArrived: boolean;
}

export type TripEvent =
  | { type: 'fixChanged'; fix: TripFix | null }
  | { type: 'optionsChanged'; options: RouteOptions }
  | { type: 'retryRequested' }
  | { type: 'planReceived'; request: PlanRequest; plan: RoutePlan };

export function createTripState(destination: Coordinate, options: RouteOptions): TripState {
  return {
    destination,
    options,
    fix: null,
    pendingRequest: null,
    route: null,
    fallback: null,
    isServerUnavailable: false,
    offRouteFixCount: 0,
    hasArrived: false,
  };
}

function requestPlan(state: TripState, { isServerSkipped = false } = {}): TripState {
  const { fix, destination, options } = state;
  const pendingRequest =
    fix && !fix.isFarFromTown
      ? { ...options, from: fix.position, to: destination, isServerSkipped }
      : null;
  return { ...state, pendingRequest, offRouteFixCount: 0 };
}

/** Tracks `position` on the route, and ends a fallback if it is on the route. */
function updateRouteMatch(state: TripState, position: Coordinate): TripState {
  if (!state.route) return state;
  const route = trackPosition(state.route, position);
  return { ...state, route, fallback: isOnRoute(route) ? null : state.fallback };
}

/** A failed plan holds only near its origin: from elsewhere, planning may succeed. */
function hasLeftPlan({ route, fallback }: TripState, position: Coordinate): boolean {
  if (fallback) return computeDistanceM(fallback.origin, position) > MAX_DEVIATION_M;
  return route !== null && !isOnRoute(route);
}

function applyFix(previousState: TripState, fix: TripFix): TripState {
  const { position, isApproximate } = fix;
  if (!isApproximate && computeDistanceM(position, previousState.destination) <= ARRIVAL_RADIUS_M) {
    return {
      ...createTripState(previousState.destination, previousState.options),
      hasArrived: true,
    };
  }

  const state = updateRouteMatch({ ...previousState, fix }, position);
  if (state.pendingRequest) return state;
  if (!state.route && !state.fallback) return requestPlan(state);

  const offRouteFixCount = hasLeftPlan(state, position) ? state.offRouteFixCount + 1 : 0;
  return offRouteFixCount < REPLANNING_FIX_COUNT
    ? { ...state, offRouteFixCount }
    : requestPlan(state);
}

function applyOptions(previousState: TripState, options: RouteOptions): TripState {
  const { options: previousOptions, route } = previousState;
  const hasStepFreeChanged = options.isStepFree !== previousOptions.isStepFree;
  // A step-free route stays valid when steps are allowed, so it is kept in case planning fails.
  const isRouteObsolete =
    (hasStepFreeChanged && options.isStepFree) ||
    (route?.kind === 'phone' && options.graphPath === null);
  const hasReconnected = options.isOnline && !previousOptions.isOnline;
  const state = {
    ...previousState,
    options,
    route: isRouteObsolete ? null : route,
    isServerUnavailable: previousState.isServerUnavailable && !hasReconnected,
  };
  const isRouteCurrent = state.route && !state.fallback && !state.pendingRequest;
  if (isRouteCurrent && !hasStepFreeChanged) return state;

  // "Follow streets" must not wait for the timeout of a server that has just failed.
  const isServerSkipped =
    state.isServerUnavailable && options.graphPath !== previousOptions.graphPath;
  return requestPlan({ ...state, fallback: null }, { isServerSkipped });
}

function applyPlan(state: TripState, request: PlanRequest, plan: RoutePlan): TripState {
  const kind = plan.isFromServer ? 'server' : 'phone';
  const outcome = plan.isFound
    ? { route: createTrackedRoute(plan.route, request, kind), fallback: null }
    : { fallback: { reason: plan.reason, origin: request.from } };
  return updateRouteMatch(
    { ...state, ...outcome, pendingRequest: null, isServerUnavailable: !plan.isFromServer },
    state.fix?.position ?? request.from,
  );
}

export function reduceTripState(state: TripState, event: TripEvent): TripState {
  if (state.hasArrived) return state;
  switch (event.type) {
    case 'fixChanged':
      return event.fix ? applyFix(state, event.fix) : { ...state, fix: null };
    case 'optionsChanged':
      return event.options === state.options ? state : applyOptions(state, event.options);
    case 'retryRequested':
      return requestPlan({ ...state, fallback: null });
    case 'planReceived':
      return event.request === state.pendingRequest
        ? applyPlan(state, event.request, event.plan)
        : state;
  }
}
