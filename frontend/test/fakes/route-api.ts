import { once } from 'node:events';
import {
  computeDistanceM,
  type Route,
  type RouteRequest,
  type RouteResult,
} from '@lookabout/domain';
import type { NetworkAdapter } from '@/adapters/network';
import { simulateRequest, type RequestOutcome } from './request-outcome';

/** Leads along the meridian of `from`, then along the parallel of `to`. */
function buildRightAngleRoute({ from, to }: RouteRequest): Route {
  const corner = { lat: to.lat, lon: from.lon };
  return {
    distanceM: computeDistanceM(from, corner) + computeDistanceM(corner, to),
    points: [from, corner, to].map(({ lat, lon }) => [lat, lon]),
    instructions: [],
  };
}

export function createFakeRouteApi(network: NetworkAdapter) {
  let outcome: RequestOutcome = 'success';
  let result: RouteResult | undefined;
  return {
    fetchRoute: jest.fn(
      async (request: RouteRequest, signal: AbortSignal): Promise<RouteResult> => {
        if (outcome === 'timeout') await once(signal, 'abort');
        await simulateRequest(network, outcome);
        return result ?? { isFound: true, route: buildRightAngleRoute(request) };
      },
    ),
    /** With "timeout", a request stays pending until its `signal` aborts. */
    setOutcome(newOutcome: RequestOutcome) {
      outcome = newOutcome;
    },
    setResult(newResult: RouteResult) {
      result = newResult;
    },
  };
}
