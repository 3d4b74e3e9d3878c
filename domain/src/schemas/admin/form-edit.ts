import { z } from 'zod';

export type TextFields = Record<string, string | null>;

/** The input of a form that changes a stored record. */
export interface FormEdit<Fields extends TextFields> {
  fields: Fields;
  /** The values with which the form started. A field without one is saved unconditionally. */
  baseFields: TextFields;
}

export function createFormEditSchema<Fields extends TextFields>(
  fieldsSchema: z.ZodType<Fields>,
): z.ZodType<FormEdit<Fields>> {
  return z.object({
    fields: fieldsSchema,
    baseFields: z.record(z.string(), z.string().nullable()),
  });
}
