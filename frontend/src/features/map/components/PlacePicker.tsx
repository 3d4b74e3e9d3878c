import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUserPosition } from '@/features/location';
import { PlaceListSheet, type CatalogPlace } from '@/features/places';

interface PlacePickerProps {
  places: CatalogPlace[];
  onSelect: (place: CatalogPlace) => void;
  /** Also called after `onSelect`. */
  onClose: () => void;
}

export function PlacePicker({ places, onSelect, onClose }: PlacePickerProps): ReactElement {
  const { t } = useTranslation();
  const position = useUserPosition();
  return (
    <PlaceListSheet
      title={t('places.count', { count: places.length })}
      places={places}
      origin={position}
      onSelect={(place) => {
        onSelect(place);
        onClose();
      }}
      onClose={onClose}
    />
  );
}
