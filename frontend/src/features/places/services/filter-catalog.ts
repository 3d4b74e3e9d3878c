import {
  createOpenStatusResolver,
  expandCategoryIds,
  groupBy,
  type SearchEntry,
  type SearchScope,
} from '@lookabout/domain';
import type { Catalog, CatalogPlace, PlaceFilter } from '../types';

export interface FilteredIndex {
  entries: SearchEntry<CatalogPlace>[];
  /** Entries that `openAt` excludes only because their hours are unknown. */
  unknownHoursEntries: SearchEntry<CatalogPlace>[];
  searchScope: SearchScope;
}

export function filterCatalog(catalog: Catalog, filter: PlaceFilter): FilteredIndex {
  // A stored id of a category that the operator has since deleted does not count as a filter.
  const categoryIds = expandCategoryIds(catalog.categoryTree, filter.categoryIds);
  const hasCategoryFilter = categoryIds.size > 0;
  const searchScope = hasCategoryFilter ? 'primaryText' : 'fullText';
  const entries = catalog.searchIndex.filter(
    ({ place }) =>
      (!hasCategoryFilter || categoryIds.has(place.categoryId)) &&
      (!filter.isBusinessOnly || place.isBusiness),
  );
  if (filter.openAt === null) return { entries, unknownHoursEntries: [], searchScope };

  const getStatus = createOpenStatusResolver(filter.openAt);
  const entriesByStatus = groupBy(entries, ({ place }) => getStatus(place));
  return {
    entries: entriesByStatus.get('open') ?? [],
    unknownHoursEntries: entriesByStatus.get('unknown') ?? [],
    searchScope,
  };
}
