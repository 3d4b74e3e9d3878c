import { photoTextsSchema, type EditablePhoto } from '@lookabout/domain';
import { Button, Stack, TextInput } from '@mantine/core';
import { getHotkeyHandler } from '@mantine/hooks';
import type { ReactElement } from 'react';
import { Banner } from '@/components/Banner';
import { useEditForm } from '@/hooks/use-edit-form';
import { showSuccess } from '@/services/toasts';
import { savePhotoTexts } from '../services/photos.api';

/** Saves on Enter, and when the focus leaves both fields. */
export function PhotoTextFields({ photo }: { photo: EditablePhoto }): ReactElement {
  const { form, submitForm, status } = useEditForm({
    schema: photoTextsSchema,
    storedRecord: { caption: photo.caption, credit: photo.credit },
    saveEdit: (edit) => savePhotoTexts(photo.id, edit),
    onSaved: () => showSuccess('Caption and credit are saved.'),
  });
  const saveChanges = (): void => {
    // `submitForm` would move the focus back to an invalid field.
    if (status.hasChanges && !form.validate().hasErrors) submitForm();
  };
  // Also keeps Enter from submitting the surrounding form of the place.
  const handleKeyDown = getHotkeyHandler([['Enter', saveChanges]]);

  return (
    <Stack
      gap="xs"
      onBlur={({ currentTarget, relatedTarget }) => {
        // Leaving a field that reports someone else's edit must not replace that edit.
        const hasErrors = Object.keys(form.errors).length > 0;
        if (!hasErrors && !currentTarget.contains(relatedTarget)) saveChanges();
      }}
    >
      <TextInput label="Caption" onKeyDown={handleKeyDown} {...form.getInputProps('caption')} />
      <TextInput
        label="Credit"
        onKeyDown={handleKeyDown}
        placeholder="Photographer, licence"
        {...form.getInputProps('credit')}
      />
      {status.errorMessage && (
        <Banner
          tone="error"
          action={
            <Button variant="default" onClick={saveChanges}>
              Try again
            </Button>
          }
        >
          {status.errorMessage}
        </Banner>
      )}
    </Stack>
  );
}
