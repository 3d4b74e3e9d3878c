import { groupBy, type ContentFeed, type Place, type PlaceImage } from '@lookabout/domain';
import type { QueryExecutor } from '../core/database';
import { loadFeedImages } from './feed-files';
import {
  createPlaceRecord,
  flattenSchedules,
  loadPlaceRecords,
  type PlaceRecord,
} from './place-records';

type FeedPlaces = Pick<ContentFeed, 'places' | 'openingHours' | 'specialHours' | 'images'>;

/** A deleted place stays stored so that it can be restored, but its content is no longer published. */
function createTombstone({ id, categoryId, updatedAt }: PlaceRecord): PlaceRecord {
  return createPlaceRecord({ id, categoryId, updatedAt, lat: 0, lon: 0, deleted: true });
}

function toFeedPlace(record: PlaceRecord, images: PlaceImage[] = []): Place {
  return {
    id: record.id,
    categoryId: record.categoryId,
    name: record.name,
    description: record.description,
    descriptionCredit: record.descriptionCredit,
    lat: record.lat,
    lon: record.lon,
    street: record.street,
    postcode: record.postcode,
    city: record.city,
    phone: record.phone,
    email: record.email,
    website: record.website,
    isBusiness: record.isBusiness,
    wheelchair: record.wheelchair,
    keywords: record.keywords,
    hoursText: record.hoursText,
    imageIds: images.map((image) => image.id),
    updatedAt: record.updatedAt.toISOString(),
    deleted: record.deleted,
  };
}

/** Returns the places with `placeIds`, each with all of its hours and images. */
export async function loadFeedPlaces(
  executor: QueryExecutor,
  placeIds: string[],
  publicBaseUrl: string,
): Promise<FeedPlaces> {
  const storedRecords = await loadPlaceRecords(executor, placeIds);
  const records = storedRecords.map((record) =>
    record.deleted ? createTombstone(record) : record,
  );
  const publishedIds = records.filter((record) => !record.deleted).map((record) => record.id);
  const images = await loadFeedImages(executor, publishedIds, publicBaseUrl);
  const imagesByPlaceId = groupBy(images, (image) => image.placeId);

  return {
    places: records.map((record) => toFeedPlace(record, imagesByPlaceId.get(record.id))),
    ...flattenSchedules(records),
    images,
  };
}
