import { useMemo } from 'react';
import { useCatalog, type CatalogPlace } from '@/features/places';
import { useSettings } from '@/features/settings';
import { useFavouritesStore } from '../store';
import type { Favourite } from '../types';

export interface SavedPlace {
  favourite: Favourite;
  place: CatalogPlace;
}

/** The favourites whose place is in the guide, in the chosen order. */
export function useSavedPlaces(): SavedPlace[] {
  const { placesById } = useCatalog();
  const favourites = useFavouritesStore((state) => state.favourites);
  const order = useSettings((settings) => settings.favouritesOrder);
  return useMemo(() => {
    const savedPlaces = favourites.flatMap((favourite) => {
      const place = placesById.get(favourite.placeId);
      return place ? { favourite, place } : [];
    });
    return order === 'newest' ? savedPlaces.reverse() : savedPlaces;
  }, [favourites, placesById, order]);
}
