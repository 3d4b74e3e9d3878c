import type { EditablePhoto } from '@lookabout/domain';
import { Badge, Box, Group, Image } from '@mantine/core';
import { mdiArrowDown, mdiArrowUp, mdiDeleteOutline } from '@mdi/js';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { IconButton } from '@/components/IconButton';
import { confirmDeletion } from '@/services/confirm-deletion';
import { deletePhoto } from '../services/photos.api';
import { PhotoTextFields } from './PhotoTextFields';

interface PhotoRowProps {
  photo: EditablePhoto;
  index: number;
  isLast: boolean;
  onMove: (newIndex: number) => void;
}

export function PhotoRow({ photo, index, isLast, onMove }: PhotoRowProps): ReactElement {
  const photoName = `photo ${index + 1}`;
  const deletion = useMutation({ mutationFn: () => deletePhoto(photo.id) });
  const requestDeletion = (): void =>
    confirmDeletion({
      title: `Delete ${photoName}?`,
      consequence:
        'It is removed from the app and the web guide. To get it back, you need the original file.',
      onConfirm: () => deletion.mutate(),
    });

  return (
    <Group component="li" align="start" py="md">
      <Box pos="relative">
        <Image
          src={photo.thumbnailUrl}
          alt={photo.caption ?? photoName}
          w={132}
          h={108}
          radius="sm"
        />
        {index === 0 && (
          <Badge color="primary" pos="absolute" top={4} left={4}>
            Cover
          </Badge>
        )}
        <Group gap={0}>
          <IconButton
            icon={mdiArrowUp}
            label={`Move ${photoName} up`}
            disabled={index === 0}
            onClick={() => onMove(index - 1)}
          />
          <IconButton
            icon={mdiArrowDown}
            label={`Move ${photoName} down`}
            disabled={isLast}
            onClick={() => onMove(index + 1)}
          />
          <IconButton
            icon={mdiDeleteOutline}
            label={`Delete ${photoName}`}
            color="error"
            onClick={requestDeletion}
          />
        </Group>
      </Box>
      <PhotoTextFields photo={photo} />
    </Group>
  );
}
