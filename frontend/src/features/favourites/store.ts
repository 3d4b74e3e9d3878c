import { create } from 'zustand';
import type { Favourite } from './types';

/** Oldest first. Includes favourites of places that the current content lacks. */
export const useFavouritesStore = create<{ favourites: Favourite[] }>()(() => ({ favourites: [] }));

export function useFavourite(placeId: string): Favourite | undefined {
  return useFavouritesStore(({ favourites }) =>
    favourites.find((favourite) => favourite.placeId === placeId),
  );
}
