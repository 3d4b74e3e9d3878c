import {
  createOpenStatusResolver,
  expandCategoryIds,
  groupBy,
  type SearchEntry,
  type SearchScope,
} from '@lookabout/domain';
import type { Catalog, CatalogPlace, FilterSelection } from '../types';

export interface PlaceFilter extends Omit<FilterSelection, 'isOpenNowOnly'> {
  /** A local date-time at which a place must be open, or null. */
  openAt: string | null;
}

export interface FilteredIndex {
  entries: SearchEntry<CatalogPlace>[];
  /** Entries that `openAt` excludes only because their hours are unknown. */
  unknownHoursEntries: SearchEntry<CatalogPlace>[];
  searchScope: SearchScope;
}

export function filterCatalog(catalog: Catalog, filter: PlaceFilter): FilteredIndex {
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
