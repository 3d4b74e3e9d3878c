import type { Place } from '../schemas/content';
import { normalizeSearchText, splitSearchWords } from './normalize-search-text';

export type SearchablePlace = Pick<
  Place,
  'name' | 'street' | 'postcode' | 'city' | 'categoryId' | 'keywords'
>;

export interface SearchEntry<Item> {
  place: Item;
  /** Normalized name and address. */
  primaryText: string;
  /** `primaryText` followed by the normalized category names and keywords. */
  fullText: string;
}

/** Which text of a `SearchEntry` a query is matched against. */
export type SearchScope = 'primaryText' | 'fullText';

const WORD_JOINERS = /[-.&+/]/g;

/** Repeats `name` without its inner punctuation, so that "hm" finds "H&M" as "h&m" does. */
function appendJoinedWords(name: string): string {
  const joinedName = name.replace(WORD_JOINERS, '');
  return joinedName === name ? name : `${name} ${joinedName}`;
}

/** `getCategoryText` returns the names under which a category is found. */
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

  return places.map((place) => {
    const primaryText = [
      normalizeOnce(appendJoinedWords(place.name)),
      normalizeOnce(place.street),
      normalizeOnce(place.postcode),
      normalizeOnce(place.city),
    ].join(' ');
    const fullText = [
      primaryText,
      normalizeOnce(getCategoryText(place.categoryId)),
      ...place.keywords.map(normalizeOnce),
    ].join(' ');
    return { place, primaryText, fullText };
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
