import { townBasicsSchema, type TownBasics, type TownSettings } from '@lookabout/domain';
import { NativeSelect, Stack, TextInput } from '@mantine/core';
import { useState, type ReactElement } from 'react';
import { z } from 'zod';
import { FieldGrid } from '@/components/FieldGrid';
import { FormFooter } from '@/components/FormFooter';
import { useEditForm } from '@/hooks/use-edit-form';
import { showWarning } from '@/services/toasts';
import {
  findOnlyTimeZone,
  listCountryOptions,
  listTimeZoneOptions,
} from '../services/region-options';
import { saveTownBasics } from '../services/town.api';
import type { TownFormProps } from '../types';

const NEW_TOWN: TownBasics = { name: '', timeZone: '', countryCode: '', region: null };
const EMPTY_OPTION = { value: '', label: 'Choose…' };

/** The shared messages ask for codes, which the operator never types here. */
const formSchema = townBasicsSchema.extend({
  countryCode: z.string().min(1, 'Choose a country'),
  timeZone: z.string().min(1, 'Choose a time zone'),
});

export function TownBasicsForm({
  town,
  submitLabel,
  onSaved,
}: TownFormProps<TownSettings | null>): ReactElement {
  const [countryOptions] = useState(listCountryOptions);
  const { form, submitForm, status } = useEditForm({
    schema: formSchema,
    storedRecord: town ?? NEW_TOWN,
    saveEdit: saveTownBasics,
    onSaved: ({ holidayWarning }) => {
      if (holidayWarning) showWarning(holidayWarning);
      onSaved();
    },
  });
  const selectCountry = (countryCode: string): void => {
    form.setFieldValue('countryCode', countryCode);
    form.setFieldValue('timeZone', findOnlyTimeZone(countryCode) ?? '');
  };

  return (
    <form onSubmit={submitForm} noValidate>
      <Stack gap="lg">
        <FieldGrid>
          <TextInput label="Name of the town" {...form.getInputProps('name')} />
          <NativeSelect
            label="Country"
            data={[EMPTY_OPTION, ...countryOptions]}
            {...form.getInputProps('countryCode')}
            onChange={(event) => selectCountry(event.currentTarget.value)}
          />
        </FieldGrid>
        <FieldGrid>
          <NativeSelect
            label="Time zone"
            description="Opening hours are in this time zone."
            disabled={!form.values.countryCode}
            data={[EMPTY_OPTION, ...listTimeZoneOptions(form.values)]}
            {...form.getInputProps('timeZone')}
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
