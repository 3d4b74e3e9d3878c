import { townBasicsSchema, type TownBasics, type TownSettings } from '@lookabout/domain';
import { NativeSelect, Select, Stack, TextInput } from '@mantine/core';
import { useState, type ReactElement } from 'react';
import { z } from 'zod';
import { FieldGrid } from '@/components/FieldGrid';
import { FormFooter } from '@/components/FormFooter';
import { useApiForm } from '@/hooks/use-api-form';
import { listCountryOptions, listTimeZoneOptions } from '../services/region-options';
import { saveTownBasics } from '../services/town.api';
import type { TownFormProps } from '../types';

const NEW_TOWN: TownBasics = {
  name: '',
  timeZone: new Intl.DateTimeFormat().resolvedOptions().timeZone,
  countryCode: '',
  region: null,
};

/** The shared message asks for a code, which the operator never sees here. */
const formSchema = townBasicsSchema.extend({ countryCode: z.string().min(1, 'Choose a country') });

export function TownBasicsForm({
  town,
  submitLabel,
  onSaved,
}: TownFormProps<TownSettings | null>): ReactElement {
  const initialValues: TownBasics = town ?? NEW_TOWN;
  const [countryOptions] = useState(() => [
    { value: '', label: 'Choose…' },
    ...listCountryOptions(),
  ]);
  const [timeZoneOptions] = useState(() => listTimeZoneOptions(initialValues.timeZone));
  const { form, submitForm, status } = useApiForm({
    schema: formSchema,
    initialValues,
    saveInput: saveTownBasics,
    onSaved,
  });

  return (
    <form onSubmit={submitForm} noValidate>
      <Stack gap="lg">
        <FieldGrid>
          <TextInput label="Name of the town" {...form.getInputProps('name')} />
          <Select
            label="Time zone"
            description="Opening hours are in this time zone."
            data={timeZoneOptions}
            {...form.getInputProps('timeZone')}
            onFocus={(event) => event.currentTarget.select()}
          />
        </FieldGrid>
        <FieldGrid>
          <NativeSelect
            label="Country"
            data={countryOptions}
            {...form.getInputProps('countryCode')}
          />
          <TextInput
            label="State or region (optional)"
            description="For public holidays. Its local name, such as Bayern."
            {...form.getInputProps('region')}
          />
        </FieldGrid>
        <FormFooter status={status} submitLabel={submitLabel} />
      </Stack>
    </form>
  );
}
