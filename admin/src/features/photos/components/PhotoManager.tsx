import { DragDropContext, Draggable, Droppable, type DropResult } from '@hello-pangea/dnd';
import type { EditablePhoto } from '@lookabout/domain';
import { Text } from '@mantine/core';
import type { ReactElement } from 'react';
import { RowList } from '@/components/RowList';
import { usePhotoOrder } from '../hooks/use-photo-order';
import { PhotoRow } from './PhotoRow';
import { PhotoUpload } from './PhotoUpload';

export function PhotoManager({
  placeId,
  photos,
}: {
  placeId: string;
  photos: EditablePhoto[];
}): ReactElement {
  const { orderedPhotos, movePhoto } = usePhotoOrder(placeId, photos);
  const handleDragEnd = ({ draggableId, destination }: DropResult): void => {
    if (destination) movePhoto(draggableId, destination.index);
  };

  const rows = orderedPhotos.map((photo, index) => (
    <Draggable key={photo.id} draggableId={photo.id} index={index}>
      {(draggable) => (
        <PhotoRow
          {...draggable}
          photo={photo}
          index={index}
          isLast={index === photos.length - 1}
          onMove={(newIndex) => movePhoto(photo.id, newIndex)}
        />
      )}
    </Draggable>
  ));

  return (
    <>
      <PhotoUpload placeId={placeId} />
      <DragDropContext onDragEnd={handleDragEnd}>
        <Droppable droppableId="photos">
          {({ innerRef, droppableProps, placeholder }) => (
            <RowList ref={innerRef} {...droppableProps}>
              {rows}
              {placeholder}
            </RowList>
          )}
        </Droppable>
      </DragDropContext>
      <Text size="xs" c="dimmed">
        {photos.length > 1 && 'Drag a photo to change the order. '}
        Changes to photos are published at once. Use only photos that you have the right to publish.
      </Text>
    </>
  );
}
