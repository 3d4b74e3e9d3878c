import { MAX_PHOTO_BYTE_SIZE, MAX_PHOTO_SIZE_MB } from '@lookabout/domain';
import { Stack, Text } from '@mantine/core';
import { mdiImagePlusOutline } from '@mdi/js';
import { useIsMutating, useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { Banner } from '@/components/Banner';
import { FileDropzone } from '@/components/FileDropzone';
import { ProgressBar } from '@/components/ProgressBar';
import { useUnsavedChanges } from '@/hooks/use-unsaved-changes';
import { formatCount } from '@/services/format';
import { uploadPhoto } from '../services/photos.api';

/** The server names a file that it refuses; a connection error does not. */
function describeFailure({ message }: Error, { name }: File): string {
  return message.includes(name) ? message : `"${name}" was not added. ${message}`;
}

export function PhotoUpload({ placeId }: { placeId: string }): ReactElement {
  const [failures, setFailures] = useState<string[]>([]);
  const mutationKey = ['upload-photo', placeId];
  const upload = useMutation({
    mutationKey,
    // Mutations of one scope run in series, so the gallery keeps the order of the files.
    scope: { id: placeId },
    mutationFn: (file: File) => uploadPhoto(placeId, file),
    onError: (error, file) =>
      setFailures((messages) => [...messages, describeFailure(error, file)]),
  });
  const pendingCount = useIsMutating({ mutationKey });
  useUnsavedChanges(() => pendingCount > 0);

  const uploadFiles = (files: File[]): void => {
    setFailures([]);
    for (const file of files) upload.mutate(file);
  };

  return (
    <>
      <FileDropzone
        icon={mdiImagePlusOutline}
        label="Drop photos here, or choose some"
        formats="JPEG, PNG or WebP"
        maxByteSize={MAX_PHOTO_BYTE_SIZE}
        maxSizeMb={MAX_PHOTO_SIZE_MB}
        isMultiple
        onDrop={uploadFiles}
      />
      {pendingCount > 0 && (
        <Stack gap="xs">
          <Text role="status" size="sm" fw={600}>
            Adding {formatCount(pendingCount, 'photo')}…
          </Text>
          <ProgressBar label="Adding photos" fraction={null} />
        </Stack>
      )}
      {failures.map((message, index) => (
        <Banner key={index} tone="error">
          {message}
        </Banner>
      ))}
    </>
  );
}
