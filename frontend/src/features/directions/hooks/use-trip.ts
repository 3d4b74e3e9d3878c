import { containsCoordinate, expandBounds, type Coordinate } from '@lookabout/domain';
import {
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useMemo,
  useReducer,
  type Dispatch,
} from 'react';
import type { PositionFix } from '@/adapters/location';
import { useAdapters } from '@/contexts/adapters-context';
import {
  useHighAccuracyLocation,
  useIsPositionApproximate,
  useUserPosition,
} from '@/features/location';
import { useTownArea } from '@/features/map';
import type { CatalogPlace } from '@/features/places';
import { useSettings } from '@/features/settings';
import { useWalkingGraphPath } from '@/features/sync';
import { useIsOnline } from '@/hooks/use-is-online';
import { planRoute } from '../services/plan-route';
import {
  createTripState,
  reduceTripState,
  type TripEvent,
  type TripState,
} from '../services/trip-state';
import { computeTripStatus } from '../services/trip-status';
import type { RouteOptions, Trip } from '../types';

/** From farther outside the town, nobody walks to it. */
const MAX_TOWN_DISTANCE_M = 2000;

function useRouteOptions(): RouteOptions {
  const isOnline = useIsOnline();
  const isStepFree = useSettings((settings) => settings.isStepFree);
  const isFollowingStreets = useSettings((settings) => settings.isFollowingStreets);
  const installedGraphPath = useWalkingGraphPath();
  const graphPath = isFollowingStreets ? installedGraphPath : null;
  return useMemo(() => ({ isOnline, isStepFree, graphPath }), [isOnline, isStepFree, graphPath]);
}

/** Dispatches exactly one event per fix, because the trip counts them. */
function useFixEvents(dispatch: Dispatch<TripEvent>): void {
  const latestFix = useUserPosition();
  const isApproximate = useIsPositionApproximate();
  const walkableBounds = expandBounds(useTownArea().bounds, MAX_TOWN_DISTANCE_M);

  const dispatchFix = useEffectEvent((positionFix: PositionFix | null) => {
    const fix = positionFix && {
      position: { lat: positionFix.lat, lon: positionFix.lon },
      isApproximate,
      isFarFromTown: !containsCoordinate(walkableBounds, positionFix),
    };
    dispatch({ type: 'fixChanged', fix });
  });
  // A layout effect, so that the first frame does not show the state without a position.
  useLayoutEffect(() => dispatchFix(latestFix), [latestFix]);
}

function useRouteLine({ route, fallback, destination }: TripState): Coordinate[] | null {
  const streetLine = route?.line.coordinates ?? null;
  return useMemo(
    () => (fallback ? [fallback.origin, destination] : streetLine),
    [streetLine, fallback, destination],
  );
}

/** Leads to the coordinate that `place` has at the first render. */
export function useTrip(place: CatalogPlace): Trip {
  const { lat, lon } = place;
  const adapters = useAdapters();
  const options = useRouteOptions();
  const [state, dispatch] = useReducer(reduceTripState, createTripState({ lat, lon }, options));
  const { pendingRequest: request, isServerUnavailable } = state;

  useHighAccuracyLocation();
  useFixEvents(dispatch);
  useEffect(() => dispatch({ type: 'optionsChanged', options }), [options]);

  useEffect(() => {
    if (!request) return;
    void planRoute(adapters, request).then((plan) =>
      dispatch({ type: 'planReceived', request, plan }),
    );
  }, [adapters, request]);

  return {
    place,
    status: useMemo(() => computeTripStatus(state), [state]),
    routeLine: useRouteLine(state),
    isServerUnavailable,
    retryPlanning: () => dispatch({ type: 'retryRequested' }),
  };
}
