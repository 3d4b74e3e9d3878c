import { z } from 'zod';

const MAX_REVISION_ID_LENGTH = 64;

export const contentQuerySchema = z.object({
  since: z
    .string()
    .regex(/^\d{1,15}$/, 'Expected a non-negative integer of at most 15 digits')
    .default('0')
    .transform(Number)
    .describe('contentVersion of the last stored feed, or 0'),
  revisionId: z
    .string()
    .max(MAX_REVISION_ID_LENGTH)
    .optional()
    .describe('revisionId of the last stored feed'),
});
