import { operatorDetailsSchema } from '@lookabout/domain';
import { Stack, TextInput } from '@mantine/core';
import type { ReactElement } from 'react';
import { FieldGrid } from '@/components/FieldGrid';
import { FormFooter } from '@/components/FormFooter';
import { useEditForm } from '@/hooks/use-edit-form';
import { saveOperatorDetails } from '../services/town.api';
import type { TownFormProps } from '../types';

export function OperatorForm({ town, submitLabel, onSaved }: TownFormProps): ReactElement {
  const { form, submitForm, status } = useEditForm({
    schema: operatorDetailsSchema,
    storedRecord: town,
    saveEdit: saveOperatorDetails,
    onSaved,
  });

  return (
    <form onSubmit={submitForm} noValidate>
      <Stack gap="lg">
        <FieldGrid>
          <TextInput label="Name of your office" {...form.getInputProps('operatorName')} />
          <TextInput label="Postal address" {...form.getInputProps('operatorAddress')} />
        </FieldGrid>
        <FieldGrid>
          <TextInput label="Phone" inputMode="tel" {...form.getInputProps('operatorPhone')} />
          <TextInput label="E-mail" inputMode="email" {...form.getInputProps('operatorEmail')} />
          <TextInput label="Website" inputMode="url" {...form.getInputProps('operatorWebsite')} />
        </FieldGrid>
        <FormFooter status={status} submitLabel={submitLabel} />
      </Stack>
    </form>
  );
}
