import { coordinateSchema } from '@lookabout/domain';
import { z } from 'zod';

const NUMBER_PATTERN = String.raw`-?\d+(?:\.\d+)?(?:e-\d+)?`;

const coordinateParameterSchema = z
  .string()
  .regex(
    new RegExp(`^${NUMBER_PATTERN}, ?${NUMBER_PATTERN}$`),
    'Expected "lat,lon" in decimal degrees, such as "49.4141,8.7095"',
  )
  .describe('lat,lon in decimal degrees')
  .transform((text) => {
    const [lat, lon] = text.split(',').map(Number);
    return { lat, lon };
  })
  .refine(
    (coordinate) => coordinateSchema.safeParse(coordinate).success,
    'Expected a latitude from -90 to 90 and a longitude from -180 to 180',
  );

export const routeQuerySchema = z.object({
  from: coordinateParameterSchema,
  to: coordinateParameterSchema,
  stepFree: z.stringbool().default(false).describe('"true" avoids steps, stiles and turnstiles'),
});
