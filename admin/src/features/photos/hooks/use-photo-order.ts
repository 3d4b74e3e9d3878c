import type { EditablePhoto } from '@lookabout/domain';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { savePhotoOrder } from '../services/photos.api';

interface PhotoOrder {
  orderedPhotos: EditablePhoto[];
  movePhoto: (photoId: string, newIndex: number) => void;
}

/** Shows a move at once, and the order of `storedPhotos` again when the last save has ended. */
export function usePhotoOrder(placeId: string, storedPhotos: EditablePhoto[]): PhotoOrder {
  const [pendingIds, setPendingIds] = useState<string[] | null>(null);
  const { mutate: saveOrder } = useMutation({
    scope: { id: `photo-order ${placeId}` },
    mutationFn: (photoIds: string[]) => savePhotoOrder(placeId, photoIds),
  });
  const orderedPhotos = pendingIds
    ? storedPhotos.toSorted((a, b) => pendingIds.indexOf(a.id) - pendingIds.indexOf(b.id))
    : storedPhotos;

  const movePhoto = (photoId: string, newIndex: number): void => {
    const otherIds = orderedPhotos.map(({ id }) => id).filter((id) => id !== photoId);
    const photoIds = otherIds.toSpliced(newIndex, 0, photoId);
    setPendingIds(photoIds);
    saveOrder(photoIds, { onSettled: () => setPendingIds(null) });
  };
  return { orderedPhotos, movePhoto };
}
