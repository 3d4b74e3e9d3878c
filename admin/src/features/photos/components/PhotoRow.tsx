import type { DraggableProvided } from '@hello-pangea/dnd';
import type { EditablePhoto } from '@lookabout/domain';
import { Box, Group, Image, Stack, Text } from '@mantine/core';
import { mdiArrowDown, mdiArrowUp, mdiDeleteOutline } from '@mdi/js';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { IconButton } from '@/components/IconButton';
import { confirmDeletion } from '@/services/confirm-deletion';
import { deletePhoto } from '../services/photos.api';
import { PhotoTextFields } from './PhotoTextFields';

interface PhotoRowProps extends DraggableProvided {
  photo: EditablePhoto;
  index: number;
  isLast: boolean;
  onMove: (newIndex: number) => void;
}

export function PhotoRow({
  photo,
  index,
  isLast,
  onMove,
  innerRef,
  draggableProps,
  dragHandleProps,
}: PhotoRowProps): ReactElement {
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
    <Stack
      component="li"
      gap="sm"
      py="lg"
      bg="var(--color-surface)"
      ref={innerRef}
      {...draggableProps}
    >
      <Group gap={0} wrap="nowrap">
        <Box flex="none" aria-label={`Drag ${photoName}`} {...dragHandleProps}>
          <Image
            src={photo.thumbnailUrl}
            alt={photo.caption ?? photoName}
            w={96}
            h={96}
            radius="sm"
          />
        </Box>
        <Text fw={700} flex={1} pl="md">
          {index === 0 ? 'Cover' : `Photo ${index + 1}`}
        </Text>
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
      <PhotoTextFields photo={photo} />
    </Stack>
  );
}
