import type { EditablePhoto } from '@lookabout/domain';
import { Text } from '@mantine/core';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { RowList } from '@/components/RowList';
import { savePhotoOrder } from '../services/photos.api';
import { PhotoRow } from './PhotoRow';
import { PhotoUpload } from './PhotoUpload';

export function PhotoManager({
  placeId,
  photos,
}: {
  placeId: string;
  photos: EditablePhoto[];
}): ReactElement {
  const { mutate: saveOrder } = useMutation({
    mutationFn: (photoIds: string[]) => savePhotoOrder(placeId, photoIds),
  });
  const movePhoto = (photoId: string, newIndex: number): void => {
    const otherIds = photos.map(({ id }) => id).filter((id) => id !== photoId);
    saveOrder(otherIds.toSpliced(newIndex, 0, photoId));
  };

  return (
    <>
      <PhotoUpload placeId={placeId} />
      <RowList>
        {photos.map((photo, index) => (
          <PhotoRow
            key={photo.id}
            photo={photo}
            index={index}
            isLast={index === photos.length - 1}
            onMove={(newIndex) => movePhoto(photo.id, newIndex)}
          />
        ))}
      </RowList>
      <Text size="xs" c="dimmed">
        Changes to photos are published at once. Use only photos that you have the right to publish.
      </Text>
    </>
  );
}
