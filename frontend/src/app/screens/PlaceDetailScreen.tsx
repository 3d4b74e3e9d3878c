import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import type { ScreenProps } from '@/constants/navigation';
import { useContent } from '@/features/content';
import { FavouriteButton, NoteSection, useFavourite } from '@/features/favourites';
import {
  ActionTile,
  ContactActions,
  DetailLayout,
  FactsSection,
  formatShareText,
  HoursSections,
  PlaceDescription,
  PlaceHeading,
  PlaceLinks,
  RemovedPlaceState,
  usePlace,
} from '@/features/places';
import { useSystemActions } from '@/hooks/use-system-actions';

export function PlaceDetailScreen({ navigation, route }: ScreenProps<'PlaceDetail'>): ReactElement {
  const { placeId } = route.params;
  const { t } = useTranslation();
  const { shareText } = useSystemActions();
  const town = useContent((content) => content.town);
  const place = usePlace(placeId);
  const note = useFavourite(placeId)?.note;
  if (!place) return <RemovedPlaceState />;

  const editNote = (): void => navigation.navigate('NoteEditor', { placeId });
  return (
    <DetailLayout
      key={placeId}
      place={place}
      topActions={
        <>
          <IconButton
            icon="share-variant"
            label={t('places.share')}
            onPress={() => shareText(formatShareText(place, town))}
          />
          <FavouriteButton place={place} />
        </>
      }
      primaryAction={
        <Button
          icon="walk"
          label={t('common.directions')}
          onPress={() => navigation.navigate('Directions', { placeId })}
        />
      }
    >
      <PlaceHeading place={place} />
      <ContactActions place={place}>
        <ActionTile
          icon="note-edit-outline"
          label={t(note ? 'favourites.note.edit' : 'favourites.note.add')}
          onPress={editNote}
        />
      </ContactActions>
      {note && <NoteSection note={note} onEdit={editNote} />}
      <PlaceDescription place={place} />
      <HoursSections place={place} />
      <FactsSection place={place} />
      <PlaceLinks place={place} />
    </DetailLayout>
  );
}
