import type { BulkPlaceUpdate } from '@lookabout/domain';
import { useMutation } from '@tanstack/react-query';
import { confirmDeletion } from '@/services/confirm-deletion';
import { formatCount } from '@/services/format';
import { showSuccess } from '@/services/toasts';
import { updatePlaces } from '../services/place-table.api';

interface PlaceActions {
  /** Asks for confirmation first. */
  deletePlaces: () => void;
  restorePlaces: () => void;
  /** Takes the places off the review list. */
  keepPlaces: () => void;
  movePlaces: (categoryId: string) => void;
  isPending: boolean;
}

export function usePlaceActions(placeIds: string[], onDone?: () => void): PlaceActions {
  const placeCountText = formatCount(placeIds.length, 'place');
  const { mutate, isPending } = useMutation({
    mutationFn: ({ changes }: { changes: BulkPlaceUpdate['changes']; outcome: string }) =>
      updatePlaces({ placeIds, changes }),
    onSuccess: (_result, { outcome }) => {
      showSuccess(`${placeCountText} ${outcome}.`);
      onDone?.();
    },
  });

  return {
    deletePlaces: () =>
      confirmDeletion({
        title: `Delete ${placeCountText}?`,
        consequence: `Visitors lose their favourites and notes for ${placeIds.length === 1 ? 'this place' : 'these places'}. You can restore a deleted place, but those favourites and notes do not come back.`,
        onConfirm: () => mutate({ changes: { deleted: true }, outcome: 'deleted' }),
      }),
    restorePlaces: () => mutate({ changes: { deleted: false }, outcome: 'restored' }),
    keepPlaces: () => mutate({ changes: { isMissingFromExtract: false }, outcome: 'kept' }),
    movePlaces: (categoryId) => mutate({ changes: { categoryId }, outcome: 'moved' }),
    isPending,
  };
}
