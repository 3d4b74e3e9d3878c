import {
  filterCatalog,
  searchCatalog,
  type Catalog,
  type PlaceSearchResult,
} from '@lookabout/domain';
import type { ListSelection } from './list-selection';
import { rankMatches } from './place-ranking';

const PAGE_SIZE = 24;

/** `places` holds one page of the matches. */
export interface SearchResults extends PlaceSearchResult {
  matchCount: number;
  pageNumber: number;
  pageCount: number;
}

export function getSearchResults(
  catalog: Catalog,
  selection: ListSelection,
  localDateTime: string,
): SearchResults {
  const { query, categoryId, isBusinessOnly, isOpenNowOnly } = selection;
  const filteredIndex = filterCatalog(catalog, {
    categoryIds: categoryId ? [categoryId] : [],
    isBusinessOnly,
    openAt: isOpenNowOnly ? localDateTime : null,
  });
  const result = searchCatalog(catalog, filteredIndex, query);
  const matches = rankMatches(catalog, result.places, query);

  const pageCount = Math.max(1, Math.ceil(matches.length / PAGE_SIZE));
  // The list of open places shrinks while a visitor pages through it.
  const pageNumber = Math.min(selection.pageNumber, pageCount);
  const places = matches.slice((pageNumber - 1) * PAGE_SIZE, pageNumber * PAGE_SIZE);
  return { ...result, places, matchCount: matches.length, pageNumber, pageCount };
}
