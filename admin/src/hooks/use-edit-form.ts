import type { FormEdit, TextFields } from '@lookabout/domain';
import { HttpStatusCode } from 'axios';
import { useRef } from 'react';
import type { z } from 'zod';
import { getErrorField, hasStatus } from '@/services/api-client';
import { useApiForm, type ApiForm } from './use-api-form';

interface EditFormOptions<Fields extends TextFields, Result> {
  schema: z.ZodType<Fields> & Pick<z.ZodObject, 'shape'>;
  /** The form edits those of its fields that `schema` has. */
  storedRecord: NoInfer<Fields>;
  saveEdit: (edit: FormEdit<Fields>) => Promise<Result>;
  onSaved: (result: Result) => void;
}

/** A form whose save the server refuses, once for each field, over someone else's newer value. */
export function useEditForm<Fields extends TextFields, Result>({
  schema,
  storedRecord,
  saveEdit,
  onSaved,
}: EditFormOptions<Fields, Result>): ApiForm<Fields> {
  const baseFieldsRef = useRef<TextFields>(
    Object.fromEntries(Object.keys(schema.shape).map((field) => [field, storedRecord[field]])),
  );
  const conflictFieldsRef = useRef(new Set<string>());

  const saveFields = async (fields: Fields): Promise<Result> => {
    // Without its base value, a changed field replaces the newer value that the form has reported.
    const baseFields = { ...baseFieldsRef.current };
    for (const field of conflictFieldsRef.current) {
      if (fields[field] !== baseFields[field]) delete baseFields[field];
    }
    try {
      const result = await saveEdit({ fields, baseFields });
      baseFieldsRef.current = fields;
      conflictFieldsRef.current.clear();
      return result;
    } catch (error) {
      const field = getErrorField(error);
      if (field && hasStatus(error, HttpStatusCode.Conflict)) conflictFieldsRef.current.add(field);
      throw error;
    }
  };
  return useApiForm({ schema, initialValues: storedRecord, saveInput: saveFields, onSaved });
}
