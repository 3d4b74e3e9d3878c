import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/IconButton';
import { useContent } from '@/features/content';
import { formatShareText } from '@/features/places';
import { useSystemActions } from '@/hooks/use-system-actions';
import type { SavedPlace } from '../hooks/use-saved-places';

export function ShareFavouritesButton({
  savedPlaces,
}: {
  savedPlaces: SavedPlace[];
}): ReactElement {
  const { t } = useTranslation();
  const { shareText } = useSystemActions();
  const town = useContent((content) => content.town);

  const shareFavourites = (): void => {
    const paragraphs = savedPlaces.map(({ favourite: { note }, place }) => {
      const placeText = formatShareText(place, town);
      return note ? `${placeText}\n${t('favourites.sharedNotePrefix')} ${note.text}` : placeText;
    });
    shareText([t('favourites.sharedTitle'), ...paragraphs].join('\n\n'));
  };
  return (
    <IconButton icon="share-variant" label={t('favourites.share')} onPress={shareFavourites} />
  );
}
