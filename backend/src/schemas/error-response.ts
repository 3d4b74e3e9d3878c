import { z } from 'zod';

export const errorResponseSchema = z
  .object({
    error: z.string().describe('Name of the HTTP status'),
    message: z.string(),
    field: z
      .string()
      .optional()
      .describe('Path of the invalid input, such as "openingHours.0.opens"'),
    code: z.string().optional().describe('Machine-readable reason for status 422'),
  })
  .describe('Error');
export type ErrorResponse = z.infer<typeof errorResponseSchema>;
