import {
  buildCategoryTree,
  buildSearchIndex,
  getCategoryPath,
  MISSING_DETAILS,
  type CategoryTree,
  type PlaceStatus,
  type PlaceTableRow,
  type SearchEntry,
} from '@lookabout/domain';
import { eq, inArray, sql } from 'drizzle-orm';
import type { Database, QueryExecutor } from '../core/database';
import { categories } from '../models/category';
import { openingHours, places, specialHours } from '../models/place';
import { placeImages } from '../models/place-image';
import { listCategories } from './category-records';
import { getFilePath } from './stored-files';

export interface PlaceTableIndex {
  categoryTree: CategoryTree;
  /** Every place, deleted ones included, sorted by title. */
  searchEntries: SearchEntry<PlaceTableRow>[];
}

function listStatuses(deleted: boolean, isMissingFromExtract: boolean): PlaceStatus[] {
  if (deleted) return ['deleted'];
  return isMissingFromExtract ? ['published', 'review'] : ['published'];
}

/** Reads neither descriptions nor hours, which are most of a place's size. */
async function loadTableRows(executor: QueryExecutor): Promise<PlaceTableRow[]> {
  const coverImages = executor
    .selectDistinctOn([placeImages.placeId], {
      placeId: placeImages.placeId,
      thumbnailFileName: placeImages.thumbnailFileName,
    })
    .from(placeImages)
    .orderBy(placeImages.placeId, placeImages.sortOrder)
    .as('cover_images');
  const [hasWeeklyHours, hasSpecialHours] = [openingHours, specialHours].map((table) =>
    inArray(places.id, executor.selectDistinct({ placeId: table.placeId }).from(table)),
  );
  const { id, categoryId, street, postcode, city, keywords } = places;

  const rows = await executor
    .select({
      place: { id, categoryId, street, postcode, city, keywords },
      title: sql<string>`coalesce(nullif(${places.name}, ''), ${categories.name})`,
      deleted: places.deleted,
      isMissingFromExtract: places.isMissingFromExtract,
      updatedAt: places.updatedAt,
      thumbnailFileName: coverImages.thumbnailFileName,
      hasDetail: {
        photo: sql<boolean>`${coverImages.placeId} is not null`,
        hours: sql<boolean>`${places.hoursText} is not null or ${hasWeeklyHours} or ${hasSpecialHours}`,
        description: sql<boolean>`${places.description} <> ''`,
      },
    })
    .from(places)
    .innerJoin(categories, eq(categories.id, places.categoryId))
    .leftJoin(coverImages, eq(coverImages.placeId, places.id));

  return rows.map((row) => ({
    title: row.title,
    statuses: listStatuses(row.deleted, row.isMissingFromExtract),
    missingDetails: MISSING_DETAILS.filter((detail) => !row.hasDetail[detail]),
    thumbnailUrl: row.thumbnailFileName && getFilePath(row.thumbnailFileName),
    updatedAt: row.updatedAt.toISOString(),
    ...row.place,
  }));
}

export async function loadPlaceTableIndex(database: Database): Promise<PlaceTableIndex> {
  const rows = await loadTableRows(database);
  const categoryTree = buildCategoryTree(await listCategories(database));
  const getCategoryText = (categoryId: string): string =>
    getCategoryPath(categoryTree, categoryId)
      .map(({ name }) => name)
      .join(' ');
  return { categoryTree, searchEntries: buildSearchIndex(rows, getCategoryText) };
}
