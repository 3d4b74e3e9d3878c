import { searchPlaces } from '../search/place-search';
import { suggestQueries } from '../search/spelling-suggestions';
import type { Catalog, CatalogPlace } from './build-catalog';
import type { FilteredIndex } from './filter-catalog';

export interface PlaceSearchResult {
  /** Sorted by title. */
  places: CatalogPlace[];
  /** Matches that the "Open now" filter hides because their hours are unknown. */
  unknownHoursCount: number;
  /** Close spellings of a query that has no match. */
  suggestions: string[];
}

export function searchCatalog(
  catalog: Catalog,
  { entries, unknownHoursEntries, searchScope }: FilteredIndex,
  query: string,
): PlaceSearchResult {
  const places = searchPlaces(entries, query, searchScope);
  return {
    places,
    unknownHoursCount: searchPlaces(unknownHoursEntries, query, searchScope).length,
    suggestions:
      places.length > 0 ? [] : suggestQueries(entries, catalog.getVocabulary(), query, searchScope),
  };
}
