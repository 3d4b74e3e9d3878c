import { useForm, type FormErrors, type UseFormReturnType } from '@mantine/form';
import { randomId } from '@mantine/hooks';
import { useMutation } from '@tanstack/react-query';
import isEqual from 'fast-deep-equal';
import { zod4Resolver } from 'mantine-form-zod-resolver';
import { useState } from 'react';
import type { z } from 'zod';
import { getErrorField } from '@/services/api-client';
import { useUnsavedChanges } from './use-unsaved-changes';

interface ApiFormOptions<Values, Input, Result> {
  /** The schema with which the server parses the same input. */
  schema: z.ZodType<Input>;
  initialValues: Values;
  saveInput: (input: Input) => Promise<Result>;
  onSaved: (result: Result) => void;
}

export interface SaveStatus {
  hasChanges: boolean;
  isSaving: boolean;
  /** Why the last save failed, unless a field shows that. */
  errorMessage: string | null;
}

export interface ApiForm<Values> {
  form: UseFormReturnType<Values>;
  submitForm: ReturnType<UseFormReturnType<Values>['onSubmit']>;
  status: SaveStatus;
}

/** A form that shows the errors of `schema` and of the server at their fields, and guards its changes. */
export function useApiForm<Values extends object, Input, Result>({
  schema,
  initialValues,
  saveInput,
  onSaved,
}: ApiFormOptions<Values, Input, Result>): ApiForm<Values> {
  // `getInputNode` searches the whole page, where several forms can have the same field.
  const [name] = useState(randomId);
  const form = useForm<Values>({
    name,
    initialValues,
    validate: zod4Resolver(schema) as (values: Values) => FormErrors,
    enhanceGetInputProps: ({ inputProps }) => (inputProps.value === null ? { value: '' } : {}),
  });
  const hasChanges = (): boolean => !isEqual(form.getValues(), form.getInitialValues());
  useUnsavedChanges(hasChanges);

  const showErrors = (errors: FormErrors): void => {
    form.setErrors(errors);
    form.getInputNode(Object.keys(errors)[0])?.focus();
  };

  const { mutate, isPending, error } = useMutation({
    mutationFn: (values: Values) => saveInput(schema.parse(values)),
    onSuccess: (result, savedValues) => {
      form.setInitialValues(savedValues);
      onSaved(result);
    },
    onError: (saveError) => {
      const field = getErrorField(saveError);
      if (field) showErrors({ [field]: saveError.message });
    },
  });

  return {
    form,
    submitForm: form.onSubmit((values) => mutate(values), showErrors),
    status: {
      hasChanges: hasChanges(),
      isSaving: isPending,
      errorMessage: error && !getErrorField(error) ? error.message : null,
    },
  };
}
