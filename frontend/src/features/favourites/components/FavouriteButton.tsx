import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/IconButton';
import { useAdapters } from '@/contexts/adapters-context';
import type { CatalogPlace } from '@/features/places';
import { reportRejection } from '@/services/toast';
import { useRemoveFavourite } from '../hooks/use-remove-favourite';
import { addFavourite } from '../services/favourites-repository';
import { useFavourite } from '../store';

export function FavouriteButton({ place }: { place: CatalogPlace }): ReactElement {
  const adapters = useAdapters();
  const { t } = useTranslation();
  const favourite = useFavourite(place.id);
  const removeFavourite = useRemoveFavourite();

  const toggleFavourite = (): void => {
    adapters.system.playHaptic();
    if (favourite) removeFavourite(favourite, place.title);
    else reportRejection(addFavourite(adapters, place.id), t('common.saveFailed'));
  };
  return (
    <IconButton
      icon={favourite ? 'star' : 'star-outline'}
      label={t(favourite ? 'favourites.removeFromFavourites' : 'favourites.addToFavourites')}
      onPress={toggleFavourite}
    />
  );
}
