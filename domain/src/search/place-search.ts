import type { Place } from '../schemas/content';
import { normalizeSearchText, splitSearchWords } from './normalize-search-text';

export const MAX_QUERY_LENGTH = 200;

export interface SearchablePlace extends Pick<
  Place,
  'street' | 'postcode' | 'city' | 'categoryId' | 'keywords'
> {
  /** The name, or the category's name for an unnamed place. */
  title: string;
}

/** The normalized texts of `place`. */
export interface SearchEntry<Item> {
  place: Item;
  title: string;
  /** Title and address. */
  primaryText: string;
  /** Title, address, category names and keywords. */
  fullText: string;
}

/** Which text of a `SearchEntry` a query is matched against. */
export type SearchScope = 'primaryText' | 'fullText';

const WORD_JOINERS = /[-.&+/]/g;

/** Returns entries sorted by title. `getCategoryText` gives the names under which a category is found. */
export function buildSearchIndex<Item extends SearchablePlace>(
  places: Item[],
  getCategoryText: (categoryId: string) => string,
): SearchEntry<Item>[] {
  // Cities, postcodes and category names repeat on most places.
  const normalizedTexts = new Map<string, string>();
  const normalizeOnce = (text: string): string => {
    let normalizedText = normalizedTexts.get(text);
    if (normalizedText === undefined) {
      normalizedText = normalizeSearchText(text);
      normalizedTexts.set(text, normalizedText);
    }
    return normalizedText;
  };

  const sortedPlaces = places
    .map((place) => ({ place, title: normalizeOnce(place.title) }))
    .sort((a, b) => (a.title < b.title ? -1 : Number(a.title > b.title)));

  // Allocated in sorted order, the texts of a large town are faster to scan for each keystroke.
  return sortedPlaces.map(({ place, title }) => {
    // Without its inner punctuation, "H&M" is found by "hm" too.
    const joinedTitle = place.title.replace(WORD_JOINERS, '');
    const primaryTexts = [place.title, joinedTitle, place.street, place.postcode, place.city];
    const primaryText = primaryTexts.map(normalizeOnce).join(' ');
    const otherTexts = [getCategoryText(place.categoryId), ...place.keywords];
    const fullText = [primaryText, ...otherTexts.map(normalizeOnce)].join(' ');
    return { place, title, primaryText, fullText };
  });
}

/** Returns the places that contain every word of `query`, in index order. */
export function searchPlaces<Item>(
  index: SearchEntry<Item>[],
  query: string,
  scope: SearchScope,
): Item[] {
  let entries = index;
  for (const word of new Set(splitSearchWords(query))) {
    entries = entries.filter((entry) => entry[scope].includes(word));
  }
  return entries.map((entry) => entry.place);
}
