import { z } from 'zod';
import { type Coordinate, latitudeSchema, longitudeSchema } from '../schemas/content';

const maneuverSchema = z.enum([
  'depart',
  'continue',
  'slight-left',
  'left',
  'sharp-left',
  'slight-right',
  'right',
  'sharp-right',
  'steps',
  'steps-left',
  'steps-right',
  'arrive',
]);
export type Maneuver = z.infer<typeof maneuverSchema>;

const routeInstructionSchema = z.object({
  maneuver: maneuverSchema,
  streetName: z.string().nullable().describe('The way after the maneuver; null if it has no name'),
  pointIndex: z.int().min(0).describe('Index into points of where the maneuver happens'),
});
export type RouteInstruction = z.infer<typeof routeInstructionSchema>;

export const routeSchema = z
  .object({
    distanceM: z.number().min(0),
    points: z
      .array(z.tuple([latitudeSchema, longitudeSchema]))
      .min(1)
      .describe('[lat, lon] pairs'),
    instructions: z.array(routeInstructionSchema).default([]),
  })
  .refine(
    ({ points, instructions }) =>
      instructions.every(({ pointIndex }) => pointIndex < points.length),
    { path: ['instructions'], message: 'pointIndex must be less than the length of points' },
  );
export type Route = z.infer<typeof routeSchema>;
export type RoutePoint = Route['points'][number];

export interface RouteRequest {
  from: Coordinate;
  to: Coordinate;
  isStepFree: boolean;
}

/** Each reason is also the `code` of a 422 response of `GET /route`. */
export const routeFailureReasonSchema = z.enum(['outside_town', 'no_step_free_route', 'no_route']);
export type RouteFailureReason = z.infer<typeof routeFailureReasonSchema>;

export type RouteResult =
  { isFound: true; route: Route } | { isFound: false; reason: RouteFailureReason };
