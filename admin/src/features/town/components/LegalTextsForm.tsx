import { legalTextsSchema } from '@lookabout/domain';
import { Anchor, Stack, Textarea } from '@mantine/core';
import type { ReactElement } from 'react';
import { FormFooter } from '@/components/FormFooter';
import { useEditForm } from '@/hooks/use-edit-form';
import { saveLegalTexts } from '../services/town.api';
import type { TownFormProps } from '../types';

const LEGAL_PAGES = [
  { field: 'privacyPolicy', label: 'Privacy policy', path: '/privacy' },
  { field: 'legalNotice', label: 'Legal notice', path: '/legal' },
] as const;

export function LegalTextsForm({ town, submitLabel, onSaved }: TownFormProps): ReactElement {
  const { form, submitForm, status } = useEditForm({
    schema: legalTextsSchema,
    storedRecord: town,
    saveEdit: saveLegalTexts,
    onSaved,
  });

  return (
    <form onSubmit={submitForm} noValidate>
      <Stack gap="lg">
        {LEGAL_PAGES.map(({ field, label, path }) => (
          <Textarea
            key={field}
            label={label}
            description={
              <>
                Plain text. An empty line starts a new paragraph.{' '}
                {town[field] && (
                  <Anchor href={path} target="_blank" underline="always" inherit>
                    Open the public page
                  </Anchor>
                )}
              </>
            }
            autosize
            minRows={4}
            maxRows={12}
            {...form.getInputProps(field)}
          />
        ))}
        <FormFooter status={status} submitLabel={submitLabel} />
      </Stack>
    </form>
  );
}
