import { z } from 'zod';
import { allowBlank, createTextSchema } from '../place-input';

export const MAX_PHOTO_SIZE_MB = 25;
export const MAX_PHOTO_BYTE_SIZE = MAX_PHOTO_SIZE_MB * 1_000_000;
const MAX_TEXT_LENGTH = 500;

export const photoTextsSchema = z.object({
  caption: allowBlank(createTextSchema(MAX_TEXT_LENGTH)),
  credit: allowBlank(createTextSchema(MAX_TEXT_LENGTH)),
});
export type PhotoTexts = z.infer<typeof photoTextsSchema>;

export interface EditablePhoto extends PhotoTexts {
  id: string;
  thumbnailUrl: string;
}
