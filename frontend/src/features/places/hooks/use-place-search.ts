import { searchPlaces, suggestQueries } from '@lookabout/domain';
import { useMemo } from 'react';
import { useTownTime } from '@/features/content';
import { useCatalog } from '../catalog-context';
import { filterCatalog } from '../services/filter-catalog';
import type { CatalogPlace, FilterSelection } from '../types';
import { useSharedFilter } from './use-shared-filter';

export interface PlaceSearchResult {
  /** Sorted by title. The array keeps its identity until the query, filter or content changes. */
  places: CatalogPlace[];
  /** Matches that the "Open now" filter hides because their hours are unknown. */
  unknownHoursCount: number;
  /** Close spellings of a query that has no match. */
  suggestions: string[];
}

export function usePlaceSearch(
  query: string,
  { categoryIds, isOpenNowOnly, isBusinessOnly }: FilterSelection,
): PlaceSearchResult {
  const catalog = useCatalog();
  const townTime = useTownTime();
  const openAt = isOpenNowOnly ? townTime : null;
  const filteredIndex = useMemo(
    () => filterCatalog(catalog, { categoryIds, openAt, isBusinessOnly }),
    [catalog, categoryIds, openAt, isBusinessOnly],
  );

  return useMemo(() => {
    const { entries, unknownHoursEntries, searchScope } = filteredIndex;
    const places = searchPlaces(entries, query, searchScope);
    return {
      places,
      unknownHoursCount: searchPlaces(unknownHoursEntries, query, searchScope).length,
      suggestions:
        places.length > 0
          ? []
          : suggestQueries(entries, catalog.getVocabulary(), query, searchScope),
    };
  }, [catalog, filteredIndex, query]);
}

/** Searches within the filter that Camera, Map and List share. */
export function useFilteredPlaces(query = ''): PlaceSearchResult {
  return usePlaceSearch(query, useSharedFilter());
}
