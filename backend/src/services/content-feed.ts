import type { ContentFeed } from '@lookabout/domain';
import { and, eq, gt, not } from 'drizzle-orm';
import type { Database, QueryExecutor } from '../core/database';
import { contentRevisions } from '../models/content-revision';
import { places } from '../models/place';
import { listCategories } from './category-records';
import { getCurrentRevision, type ContentRevision } from './content-transaction';
import { loadOfflinePackage } from './feed-files';
import { loadFeedPlaces } from './feed-places';
import { loadFeedTown } from './feed-town';

/** Selects the places of a feed. */
export interface FeedScope {
  /** 0 selects all places: a full snapshot. */
  sinceVersion: number;
  includesTombstones: boolean;
}

async function isKnownRevision(
  executor: QueryExecutor,
  clientRevision: ContentRevision,
  currentRevision: ContentRevision,
): Promise<boolean> {
  if (clientRevision.version > currentRevision.version) return false;
  if (clientRevision.revisionId === null) return true;

  const [{ revisionId }] = await executor
    .select()
    .from(contentRevisions)
    .where(eq(contentRevisions.version, clientRevision.version));
  return revisionId === clientRevision.revisionId;
}

/** A client whose revision this database never had, as after a restore, gets all places and tombstones. */
export async function selectFeedScope(
  executor: QueryExecutor,
  clientRevision: ContentRevision,
  currentRevision: ContentRevision,
): Promise<FeedScope> {
  if (clientRevision.version === 0) return { sinceVersion: 0, includesTombstones: false };

  const isKnown = await isKnownRevision(executor, clientRevision, currentRevision);
  return { sinceVersion: isKnown ? clientRevision.version : 0, includesTombstones: true };
}

async function listPlaceIds(executor: QueryExecutor, scope: FeedScope): Promise<string[]> {
  const isChanged = gt(places.contentVersion, scope.sinceVersion);
  const rows = await executor
    .select({ id: places.id })
    .from(places)
    .where(scope.includesTombstones ? isChanged : and(isChanged, not(places.deleted)));
  return rows.map((row) => row.id);
}

/** Reads the feed from one database snapshot, so its content is exactly that of its `contentVersion`. */
export function buildContentFeed(
  database: Database,
  scope: FeedScope,
  publicBaseUrl: string,
): Promise<ContentFeed> {
  const readFeed = async (snapshot: QueryExecutor): Promise<ContentFeed> => {
    const { version, revisionId } = await getCurrentRevision(snapshot);
    const placeIds = await listPlaceIds(snapshot, scope);
    return {
      contentVersion: version,
      revisionId,
      isFullSnapshot: scope.sinceVersion === 0,
      town: await loadFeedTown(snapshot, publicBaseUrl),
      categories: await listCategories(snapshot),
      ...(await loadFeedPlaces(snapshot, placeIds, publicBaseUrl)),
      offlinePackage: await loadOfflinePackage(snapshot, publicBaseUrl),
    };
  };
  return database.transaction(readFeed, {
    isolationLevel: 'repeatable read',
    accessMode: 'read only',
  });
}
