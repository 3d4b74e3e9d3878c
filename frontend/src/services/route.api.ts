import {
  routeFailureReasonSchema,
  routeSchema,
  type Coordinate,
  type RouteRequest,
  type RouteResult,
} from '@lookabout/domain';
import { HttpStatusCode, type AxiosInstance } from 'axios';
import { z } from 'zod';

const routeResultSchema = z.union([
  routeSchema.transform((route): RouteResult => ({ isFound: true, route })),
  z
    .object({ code: routeFailureReasonSchema })
    .transform(({ code }): RouteResult => ({ isFound: false, reason: code })),
]);

const RESULT_STATUSES: number[] = [HttpStatusCode.Ok, HttpStatusCode.UnprocessableEntity];

export interface RouteApi {
  /** Rejects when the backend gives no valid answer, or when `signal` aborts. */
  fetchRoute: (request: RouteRequest, signal: AbortSignal) => Promise<RouteResult>;
}

function formatCoordinate({ lat, lon }: Coordinate): string {
  return `${lat.toFixed(6)},${lon.toFixed(6)}`;
}

export function createRouteApi(client: AxiosInstance): RouteApi {
  return {
    async fetchRoute({ from, to, isStepFree }, signal) {
      const response = await client.get('/route', {
        params: { from: formatCoordinate(from), to: formatCoordinate(to), stepFree: isStepFree },
        signal,
        validateStatus: (status) => RESULT_STATUSES.includes(status),
      });
      return routeResultSchema.parse(response.data);
    },
  };
}
