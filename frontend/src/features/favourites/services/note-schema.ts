import { countCodePoints } from '@lookabout/domain';
import { z } from 'zod';

export const MAX_NOTE_LENGTH = 500;

export const noteFormSchema = z.object({
  text: z
    .string()
    .trim()
    .min(1)
    .refine((text) => countCodePoints(text) <= MAX_NOTE_LENGTH),
});
