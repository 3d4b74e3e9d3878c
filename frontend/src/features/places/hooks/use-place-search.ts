import { searchPlaces, suggestQueries } from '@lookabout/domain';
import { useMemo } from 'react';
import { useTownTime } from '@/features/content';
import { useSettings } from '@/features/settings';
import { useCatalog } from '../catalog-context';
import { filterCatalog } from '../services/filter-catalog';
import { useOpenNowFilter } from '../store';
import type { CatalogPlace } from '../types';

export interface PlaceSearchResult {
  /** Sorted by title. The array keeps its identity until the query, filter or content changes. */
  places: CatalogPlace[];
  /** Matches that the "Open now" filter hides because their hours are unknown. */
  unknownHoursCount: number;
  /** Computes close spellings of a query that has no match. */
  getSuggestions: () => string[];
}

interface SearchOptions {
  categoryIds: string[];
  isOpenNowOnly: boolean;
  isBusinessOnly: boolean;
}

export function usePlaceSearch(
  query: string,
  { categoryIds, isOpenNowOnly, isBusinessOnly }: SearchOptions,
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
    return {
      places: searchPlaces(entries, query, searchScope),
      unknownHoursCount: searchPlaces(unknownHoursEntries, query, searchScope).length,
      getSuggestions: () => suggestQueries(entries, catalog.getVocabulary(), query, searchScope),
    };
  }, [catalog, filteredIndex, query]);
}

/** Searches within the filter that Camera, Map and List share. */
export function useFilteredPlaces(query = ''): PlaceSearchResult {
  const categoryIds = useSettings((settings) => settings.activeCategoryIds);
  const isOpenNowOnly = useOpenNowFilter((state) => state.isOpenNowOnly);
  return usePlaceSearch(query, { categoryIds, isOpenNowOnly, isBusinessOnly: false });
}

export function useHasActiveFilter(): boolean {
  const hasCategoryFilter = useSettings((settings) => settings.activeCategoryIds.length > 0);
  return useOpenNowFilter((state) => state.isOpenNowOnly) || hasCategoryFilter;
}
