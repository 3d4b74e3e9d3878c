import type { ContentFeed } from '@lookabout/domain';
import type { SqlConnection } from '@/adapters/sqlite';
import { runTransaction } from '@/services/database/transaction';
import {
  DELETE_FAVOURITES,
  DELETE_NOTES,
  DELETE_PLACES,
  INSERT_CATEGORIES,
  INSERT_IMAGES,
  INSERT_OPENING_HOURS,
  INSERT_PLACES,
  INSERT_SPECIAL_HOURS,
} from './feed-statements';

// A tombstone has no name. So every favourite's name is copied before the places change, and the
// copies of those that remain are deleted afterwards.
const INSERT_NOTICES_FOR_ALL_FAVOURITES = `
  INSERT INTO removal_notices (place_id, place_name, category_id, category_name)
  SELECT places.id, places.name, categories.id, categories.name
  FROM favourites
  JOIN places ON places.id = favourites.place_id
  JOIN categories ON categories.id = places.category_id`;
const DELETE_NOTICES_FOR_EXISTING_PLACES =
  'DELETE FROM removal_notices WHERE place_id IN (SELECT id FROM places)';

// A change of the server's public address changes no place, so no delta repeats their image URLs.
const UPDATE_IMAGE_BASE_URL = `
  UPDATE images
  SET url = replace(url, old_url, new_url), thumbnail_url = replace(thumbnail_url, old_url, new_url)
  FROM (SELECT details_json ->> 'webGuideUrl' AS old_url, ? AS new_url FROM town)
  WHERE old_url <> new_url`;

const UPDATE_SYNC_STATE = `
  UPDATE sync_state
  SET content_version = ?, revision_id = ?, last_sync_at = ?, status = 'idle', last_error = NULL`;

function runBulkStatement(
  sqlite: SqlConnection,
  statement: string,
  rows: unknown[],
): Promise<unknown> {
  return sqlite.runAsync(statement, [JSON.stringify(rows)]);
}

async function replacePlaces(sqlite: SqlConnection, feed: ContentFeed): Promise<void> {
  const changedIds = feed.places.map((place) => place.id);
  if (feed.isFullSnapshot) await sqlite.execAsync('DELETE FROM places');
  else await runBulkStatement(sqlite, DELETE_PLACES, changedIds);

  const publishedPlaces = feed.places.filter((place) => !place.deleted);
  const publishedIds = new Set(publishedPlaces.map((place) => place.id));
  const isPublished = (row: { placeId: string }): boolean => publishedIds.has(row.placeId);
  await runBulkStatement(sqlite, INSERT_PLACES, publishedPlaces);
  await runBulkStatement(sqlite, INSERT_OPENING_HOURS, feed.openingHours.filter(isPublished));
  await runBulkStatement(sqlite, INSERT_SPECIAL_HOURS, feed.specialHours.filter(isPublished));
  await runBulkStatement(sqlite, INSERT_IMAGES, feed.images.filter(isPublished));
}

async function deleteUserDataOfTombstones(sqlite: SqlConnection, feed: ContentFeed): Promise<void> {
  const deletedIds = feed.places.filter((place) => place.deleted).map((place) => place.id);
  await runBulkStatement(sqlite, DELETE_FAVOURITES, deletedIds);
  await runBulkStatement(sqlite, DELETE_NOTES, deletedIds);
}

async function replaceCategoriesAndTown(sqlite: SqlConnection, feed: ContentFeed): Promise<void> {
  await sqlite.execAsync('DELETE FROM categories');
  await runBulkStatement(sqlite, INSERT_CATEGORIES, feed.categories);
  await sqlite.runAsync('UPDATE town SET details_json = ?, archives_json = ?', [
    JSON.stringify(feed.town),
    JSON.stringify(feed.offlinePackage?.archives ?? []),
  ]);
}

/** Commits the content and its version together. */
export function storeFeed(
  sqlite: SqlConnection,
  feed: ContentFeed,
  syncTimeMs: number,
): Promise<void> {
  return runTransaction(sqlite, async () => {
    await sqlite.runAsync(UPDATE_IMAGE_BASE_URL, [feed.town?.webGuideUrl ?? null]);
    await sqlite.execAsync(INSERT_NOTICES_FOR_ALL_FAVOURITES);
    await replacePlaces(sqlite, feed);
    await sqlite.execAsync(DELETE_NOTICES_FOR_EXISTING_PLACES);
    await deleteUserDataOfTombstones(sqlite, feed);
    await replaceCategoriesAndTown(sqlite, feed);
    await sqlite.runAsync(UPDATE_SYNC_STATE, [
      feed.contentVersion,
      feed.revisionId,
      new Date(syncTimeMs).toISOString(),
    ]);
  });
}
