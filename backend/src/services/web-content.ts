import {
  buildCatalog,
  groupBy,
  type Catalog,
  type PlaceImage,
  type ThemeName,
} from '@lookabout/domain';
import type { Database, QueryExecutor } from '../core/database';
import { listCategories } from './category-records';
import { loadFeedImages } from './feed-files';
import { loadPlaceRecords, type PlaceRecord } from './place-records';
import { getTileUrlTemplates } from './tile-storage';
import { findTown, type TownRecord } from './town-settings';

/** The URLs of `images` are root-relative. */
export type PublishedPlace = PlaceRecord & { images: PlaceImage[] };

/** All that the web guide shows of one content revision. */
export interface WebContent {
  town: TownRecord | null;
  places: PublishedPlace[];
  deletedPlaceIds: Set<string>;
  tileUrlTemplates: Record<ThemeName, string> | null;
  /** Builds the catalog of `language` on first use. */
  getCatalog: (language: string) => Catalog;
}

async function attachImages(
  executor: QueryExecutor,
  records: PlaceRecord[],
): Promise<PublishedPlace[]> {
  const placeIds = records.map((record) => record.id);
  const images = await loadFeedImages(executor, placeIds, '');
  const imagesByPlaceId = groupBy(images, (image) => image.placeId);
  return records.map((record) => ({ ...record, images: imagesByPlaceId.get(record.id) ?? [] }));
}

async function readWebContent(snapshot: QueryExecutor): Promise<WebContent> {
  const categories = await listCategories(snapshot);
  const records = await loadPlaceRecords(snapshot);
  const publishedRecords = records.filter((record) => !record.deleted);
  const places = await attachImages(snapshot, publishedRecords);
  const catalogsByLanguage = new Map<string, Catalog>();

  return {
    town: await findTown(snapshot),
    places,
    deletedPlaceIds: new Set(records.filter((record) => record.deleted).map(({ id }) => id)),
    tileUrlTemplates: await getTileUrlTemplates(snapshot),
    getCatalog(language) {
      const catalog =
        catalogsByLanguage.get(language) ?? buildCatalog({ categories, places }, language);
      catalogsByLanguage.set(language, catalog);
      return catalog;
    },
  };
}

export function loadWebContent(database: Database): Promise<WebContent> {
  return database.transaction(readWebContent, {
    isolationLevel: 'repeatable read',
    accessMode: 'read only',
  });
}
