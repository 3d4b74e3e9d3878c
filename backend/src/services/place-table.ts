import {
  expandCategoryIds,
  searchPlaces,
  type PlaceCounts,
  type PlaceTableQuery,
  type PlaceTableRow,
  type ResultPage,
} from '@lookabout/domain';
import type { Database } from '../core/database';
import { locatePage } from '../core/paging';
import { loadPlaceTableIndex, type PlaceTableIndex } from './place-table-index';
import { cachePerRevision } from './revision-cache';

const PAGE_SIZE = 50;

export interface PlaceTable {
  getPage: (query: PlaceTableQuery) => Promise<ResultPage<PlaceTableRow>>;
  /** Returns the ids on all pages of `query`. */
  listPlaceIds: (query: PlaceTableQuery) => Promise<string[]>;
  countPlaces: () => Promise<PlaceCounts>;
}

function findRows(
  { categoryTree, searchEntries }: PlaceTableIndex,
  { status, search, categoryId, missing, sort }: PlaceTableQuery,
): PlaceTableRow[] {
  const categoryIds = categoryId ? expandCategoryIds(categoryTree, [categoryId]) : null;
  const rows = searchPlaces(searchEntries, search, 'fullText').filter(
    (row) =>
      row.statuses.includes(status) &&
      (!categoryIds || categoryIds.has(row.categoryId)) &&
      (!missing || row.missingDetails.includes(missing)),
  );
  return sort === 'name' ? rows : rows.sort((a, b) => b.updatedAt.localeCompare(a.updatedAt));
}

function countRows({ searchEntries }: PlaceTableIndex): PlaceCounts {
  const counts = { published: 0, review: 0, deleted: 0, photo: 0, hours: 0, description: 0 };
  for (const { place } of searchEntries) {
    for (const status of place.statuses) counts[status] += 1;
    if (!place.statuses.includes('published')) continue;
    for (const detail of place.missingDetails) counts[detail] += 1;
  }
  return counts;
}

/** Searches as the app does, in an index that is built once per content revision. */
export function createPlaceTable(database: Database): PlaceTable {
  const getIndex = cachePerRevision(database, () => loadPlaceTableIndex(database));

  return {
    async getPage(query) {
      const rows = findRows(await getIndex(), query);
      const { offset, ...page } = locatePage(query.page, PAGE_SIZE, rows.length);
      return { ...page, items: rows.slice(offset, offset + PAGE_SIZE) };
    },
    listPlaceIds: async (query) => findRows(await getIndex(), query).map(({ id }) => id),
    countPlaces: async () => countRows(await getIndex()),
  };
}
