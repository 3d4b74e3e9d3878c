import { useTranslation } from 'react-i18next';
import { useAdapters } from '@/contexts/adapters-context';
import { requestConfirmation } from '@/services/confirmation';
import { reportRejection, showToast } from '@/services/toast';
import { addFavourite, removeFavourite } from '../services/favourites-repository';
import type { Favourite } from '../types';

/** Returns a function that asks first when a note would be lost, and otherwise offers Undo. */
export function useRemoveFavourite(): (favourite: Favourite, placeTitle: string) => void {
  const adapters = useAdapters();
  const { t } = useTranslation();
  const reportSaveFailure = (promise: Promise<void>): void =>
    reportRejection(promise, t('common.saveFailed'));

  return ({ placeId, createdAt, note }, placeTitle) => {
    if (note) {
      requestConfirmation({
        title: t('favourites.removeWithNote.title'),
        message: t('favourites.removeWithNote.message', { placeTitle }),
        confirmLabel: t('favourites.removeWithNote.confirm'),
        onConfirm: () => reportSaveFailure(removeFavourite(adapters, placeId)),
      });
      return;
    }
    const offerUndo = (): void =>
      showToast({
        message: t('favourites.removed', { placeTitle }),
        action: {
          label: t('favourites.undo'),
          onPress: () => reportSaveFailure(addFavourite(adapters, placeId, createdAt)),
        },
      });
    reportSaveFailure(removeFavourite(adapters, placeId).then(offerUndo));
  };
}
