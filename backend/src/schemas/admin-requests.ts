import { placeImportOptionsSchema } from '@lookabout/domain';
import { z } from 'zod';

const MAX_FILE_NAME_BYTE_SIZE = 255;

export const idParamsSchema = z.object({ id: z.string() });

/** An upload is the whole request body. The query string holds its name and options. */
export const uploadBodySchema = z.instanceof(Buffer, {
  error: 'Expected a file as application/octet-stream',
});

export const uploadQuerySchema = z.object({
  fileName: z
    .string()
    .regex(/^(?!\.+$)[^/\\]+$/, 'Expected a file name without a directory')
    .refine(
      (fileName) => Buffer.byteLength(fileName) <= MAX_FILE_NAME_BYTE_SIZE,
      `Expected at most ${MAX_FILE_NAME_BYTE_SIZE} bytes`,
    ),
});

/** Every further parameter is `field=header`. An empty header leaves the field without a column. */
export const placeImportQuerySchema = uploadQuerySchema
  .catchall(z.string().transform((header) => header || null))
  .transform(({ fileName, defaultCategoryId, ...mapping }): unknown => ({
    fileName,
    options: { defaultCategoryId, mapping },
  }))
  .pipe(uploadQuerySchema.extend({ options: placeImportOptionsSchema }));
