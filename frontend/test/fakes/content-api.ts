import type { ContentFeed } from '@lookabout/domain';
import { buildContentFeed, buildPlace } from '@lookabout/domain/test';
import type { ContentApi, ContentRevision } from '@/services/content.api';
import { TransferError, type TransferFailure } from '@/services/transfer-error';

const NO_PLACES = { places: [], openingHours: [], specialHours: [], images: [] };

/** Applies `later` to `earlier`. A place in `later` replaces its hours and images too. */
function mergeRevisions(earlier: ContentFeed, later: ContentFeed): ContentFeed {
  const changedIds = new Set(later.places.map((place) => place.id));
  const isUnchanged = (row: { placeId: string }) => !changedIds.has(row.placeId);
  return {
    ...later,
    places: [...earlier.places.filter((place) => !changedIds.has(place.id)), ...later.places],
    openingHours: [...earlier.openingHours.filter(isUnchanged), ...later.openingHours],
    specialHours: [...earlier.specialHours.filter(isUnchanged), ...later.specialHours],
    images: [...earlier.images.filter(isUnchanged), ...later.images],
  };
}

/** An in-memory content server whose first revision is `buildContentFeed(initialContent)`. */
export function createFakeContentApi(initialContent: Partial<ContentFeed> = {}) {
  let revisions = [buildContentFeed(initialContent)];
  let publishCount = 0;
  let failure: TransferFailure | null = null;
  let responseDelay = Promise.resolve();
  const requests: ContentRevision[] = [];

  function buildFeed(since: ContentRevision | null): ContentFeed {
    const knownIndex = revisions.findIndex(
      ({ contentVersion, revisionId }) =>
        contentVersion === since?.contentVersion && revisionId === since.revisionId,
    );
    const emptyDelta = { ...revisions[revisions.length - 1], ...NO_PLACES };
    const feed = revisions.slice(knownIndex + 1).reduce(mergeRevisions, emptyDelta);
    return { ...feed, isFullSnapshot: knownIndex === -1 };
  }

  const fetchContent: ContentApi['fetchContent'] = async (since, onProgress) => {
    requests.push({ contentVersion: since.contentVersion, revisionId: since.revisionId });
    onProgress(0.5);
    await responseDelay;
    if (failure) throw new TransferError(failure, `Simulated failure "${failure}".`);
    return buildFeed(since);
  };

  /** Adds a revision. `changes` holds each changed place with all of its hours and images. */
  function publishChanges(changes: Partial<ContentFeed>) {
    const latest = revisions[revisions.length - 1];
    publishCount += 1;
    const revision = {
      contentVersion: latest.contentVersion + 1,
      revisionId: `published-${publishCount}`,
    };
    revisions = [...revisions, { ...latest, ...NO_PLACES, ...revision, ...changes }];
  }

  return {
    fetchContent,
    requests,
    publishChanges,
    deletePlace: (id: string) =>
      publishChanges({ places: [buildPlace({ id, name: '', deleted: true })] }),
    getFullSnapshot: () => buildFeed(null),
    /** Discards the revisions after `contentVersion`, as restoring a backup does. */
    restoreVersion(contentVersion: number) {
      revisions = revisions.filter((revision) => revision.contentVersion <= contentVersion);
    },
    setFailure(reason: TransferFailure | null) {
      failure = reason;
    },
    /** Holds responses at half of their progress until the returned function is called. */
    pauseResponses() {
      let resumeResponses = () => {};
      responseDelay = new Promise((resolve) => {
        resumeResponses = resolve;
      });
      return resumeResponses;
    },
  };
}
