import { filterCatalog, searchCatalog, type PlaceSearchResult } from '@lookabout/domain';
import { useMemo } from 'react';
import { useTownTime } from '@/features/content';
import { useCatalog } from '../catalog-context';
import type { FilterSelection } from '../types';
import { useSharedFilter } from './use-shared-filter';

/** The result keeps its identity until the query, filter or content changes. */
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

  return useMemo(
    () => searchCatalog(catalog, filteredIndex, query),
    [catalog, filteredIndex, query],
  );
}

/** Searches within the filter that Camera, Map and List share. */
export function useFilteredPlaces(query = ''): PlaceSearchResult {
  return usePlaceSearch(query, useSharedFilter());
}
