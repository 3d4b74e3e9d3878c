import { routeSchema } from '@lookabout/domain';
import { errorResponseSchema } from '../../schemas/error-response';
import { routeQuerySchema } from '../../schemas/route-query';
import { createRoutePlanner } from '../../services/route-planner';
import type { Router } from '../router';

const schema = {
  summary: 'Get the shortest walking route between two coordinates',
  querystring: routeQuerySchema,
  response: { 200: routeSchema, default: errorResponseSchema },
};

export const routeRouter: Router = (app, { database }) => {
  const planRoute = createRoutePlanner(database);

  app.get('/route', { schema }, ({ query }, reply) => {
    // The URL holds a visitor's position, which no cache should keep.
    reply.header('Cache-Control', 'no-store');
    return planRoute({ from: query.from, to: query.to, isStepFree: query.stepFree });
  });
};
