import {
  boundsTextSchema,
  MAX_EXTRACT_UPLOAD_BYTE_SIZE,
  MAX_EXTRACT_UPLOAD_SIZE_MB,
} from '@lookabout/domain';
import { Anchor, Stack, Text, TextInput } from '@mantine/core';
import { mdiFileCheckOutline, mdiMapPlus } from '@mdi/js';
import { useState, type ReactElement } from 'react';
import { z } from 'zod';
import { FileDropzone } from '@/components/FileDropzone';
import { FormFooter } from '@/components/FormFooter';
import { ProgressBar } from '@/components/ProgressBar';
import { useApiForm } from '@/hooks/use-api-form';
import { useUnsavedChanges } from '@/hooks/use-unsaved-changes';
import { uploadExtract } from '../services/town.api';

const EXTRACT_SERVICE_URL = 'https://extract.bbbike.org';

const areaSchema = z.object({
  bounds: z
    .string()
    .trim()
    .transform((text) => text || undefined)
    .pipe(boundsTextSchema.optional()),
});

/** `currentBoundsText` is empty before the first import. */
export function ExtractUploadForm({
  currentBoundsText,
}: {
  currentBoundsText: string;
}): ReactElement {
  // Mantine clones its form values, which a File does not support.
  const [file, setFile] = useState<File | null>(null);
  const [uploadedFraction, setUploadedFraction] = useState(0);
  const { form, submitForm, status } = useApiForm({
    schema: areaSchema,
    initialValues: { bounds: currentBoundsText },
    saveInput: ({ bounds }) => {
      if (!file) throw new Error('Choose a map file first.');
      return uploadExtract(file, bounds, setUploadedFraction);
    },
    onSaved: () => setFile(null),
  });
  useUnsavedChanges(() => file !== null);

  return (
    <form onSubmit={submitForm} noValidate>
      <Stack gap="lg">
        <Text size="sm">
          {currentBoundsText
            ? 'A newer map file updates the map, the walking routes and the places. It never overwrites what you edited, and never brings back a place that you deleted.'
            : 'One free OpenStreetMap file gives your guide its map, its walking routes and most of its places.'}{' '}
          Get one at{' '}
          <Anchor href={EXTRACT_SERVICE_URL} target="_blank" underline="always" inherit>
            extract.bbbike.org
          </Anchor>
          : select your town’s area and the format PBF. It mails you when the file is ready.
        </Text>
        <FileDropzone
          icon={file ? mdiFileCheckOutline : mdiMapPlus}
          label={file?.name ?? 'Drop a map file here, or choose one'}
          formats=".osm.pbf or .osm"
          maxByteSize={MAX_EXTRACT_UPLOAD_BYTE_SIZE}
          maxSizeMb={MAX_EXTRACT_UPLOAD_SIZE_MB}
          onDrop={([droppedFile]) => setFile(droppedFile)}
        />
        <TextInput
          label="Area (optional)"
          description="West, south, east and north in degrees. Leave it empty for all the built-up area in the file."
          {...form.getInputProps('bounds')}
        />
        {status.isSaving && <ProgressBar label="Uploading" fraction={uploadedFraction} />}
        <FormFooter
          status={{ ...status, hasChanges: file !== null }}
          submitLabel="Import the map"
        />
      </Stack>
    </form>
  );
}
