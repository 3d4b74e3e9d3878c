import type { EditablePlace } from '@lookabout/domain';
import { Stack, Text } from '@mantine/core';
import type { ReactElement } from 'react';
import { Columns } from '@/components/Columns';
import { Section } from '@/components/Section';
import { PhotoManager } from '@/features/photos';
import { usePlaceForm } from '../hooks/use-place-form';
import { BasicsSection } from './BasicsSection';
import { ConflictDialog } from './ConflictDialog';
import { ContactSection } from './ContactSection';
import { EditorHeader } from './EditorHeader';
import { PositionSection } from './PositionSection';
import { SaveBar } from './SaveBar';
import { SpecialHoursSection } from './SpecialHoursSection';
import { WeeklyHoursSection } from './WeeklyHoursSection';

/** A null `place` adds one. */
export function PlaceEditor({ place }: { place: EditablePlace | null }): ReactElement {
  const { form, submitForm, status, conflict, resolveConflict, dismissConflict } =
    usePlaceForm(place);

  return (
    <form onSubmit={submitForm} autoComplete="off" noValidate>
      <Stack gap="xl">
        <EditorHeader place={place} />
        <Columns>
          <Stack gap="xl">
            <BasicsSection form={form} isNew={!place} />
            <WeeklyHoursSection form={form} hasGeneratedHours={place?.hasGeneratedHours ?? false} />
            <SpecialHoursSection form={form} />
            <ContactSection form={form} />
          </Stack>
          <Stack gap="xl">
            <PositionSection form={form} />
            <Section title="Photos">
              {place ? (
                <PhotoManager placeId={place.id} photos={place.photos} />
              ) : (
                <Text c="dimmed">Save the place first, then add its photos here.</Text>
              )}
            </Section>
          </Stack>
        </Columns>
        <SaveBar
          status={status}
          isNew={!place}
          hasFieldErrors={Object.keys(form.errors).length > 0}
        />
      </Stack>
      {conflict && (
        <ConflictDialog
          versions={conflict.versions}
          onResolve={(fields) => resolveConflict(conflict.remotePlace, fields)}
          onClose={dismissConflict}
        />
      )}
    </form>
  );
}
