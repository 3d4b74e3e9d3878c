import { expandCategoryIds } from '../categories/category-tree';
import { groupBy } from '../group-by';
import { createOpenStatusResolver } from '../hours/open-state';
import type { SearchEntry, SearchScope } from '../search/place-search';
import type { Catalog, CatalogPlace } from './build-catalog';

interface PlaceFilter {
  /** Empty for all categories. */
  categoryIds: string[];
  isBusinessOnly: boolean;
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
