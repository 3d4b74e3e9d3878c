import type { ContentFeed } from '@lookabout/domain';
import {
  buildOpeningHours,
  buildPlace,
  buildPlaceImage,
  buildSpecialHours,
} from '@lookabout/domain/test';
import fc from 'fast-check';
import { getImageFile, useContent } from '@/features/content';
import { saveNote } from '@/features/favourites/services/favourites-repository';
import { selectRows } from '@/services/database/transaction';
import type { FakeAdapters } from '../../../../../test/fakes/adapters';
import { createLoadedAdapters, getPlaceIds, reloadStores } from '../../../../../test/sync-builders';
import { startDownloads } from '../downloads/download-runner';
import { syncContent } from './sync-content';

const PROPERTY_OPTIONS = { seed: 20_270_111, numRuns: 150 };

interface Simulation {
  adapters: FakeAdapters;
  expectedNotesByPlaceId: Record<string, string>;
}

interface StepInput {
  placeId: string;
  variant: number;
}

const STEPS = {
  editPlace({ adapters }: Simulation, { placeId, variant }: StepInput) {
    const rowIndexes = Array.from({ length: variant % 3 }, (_, index) => index);
    adapters.contentApi.publishChanges({
      places: [buildPlace({ id: placeId, name: `Name ${variant}` })],
      openingHours: rowIndexes.map((index) =>
        buildOpeningHours({ placeId, weekday: variant + index }),
      ),
      specialHours: rowIndexes.map((index) =>
        buildSpecialHours({ placeId, note: `${variant + index}` }),
      ),
      images: rowIndexes.map((index) =>
        buildPlaceImage({ placeId, id: `image-${variant + index}` }),
      ),
    });
  },
  deletePlace: ({ adapters }: Simulation, { placeId }: StepInput) =>
    adapters.contentApi.deletePlace(placeId),
  restoreServer: ({ adapters }: Simulation, { variant }: StepInput) =>
    adapters.contentApi.restoreVersion(variant),
  async writeNote({ adapters, expectedNotesByPlaceId }: Simulation, { variant }: StepInput) {
    const placeIds = getPlaceIds();
    if (placeIds.length === 0) return;
    const placeId = placeIds[variant % placeIds.length];
    expectedNotesByPlaceId[placeId] = `Note ${variant}`;
    await saveNote(adapters, placeId, `Note ${variant}`);
  },
  async completeSync({ adapters, expectedNotesByPlaceId }: Simulation) {
    const tombstones = adapters.contentApi
      .getFullSnapshot()
      .places.filter((place) => place.deleted);
    tombstones.forEach(({ id }) => delete expectedNotesByPlaceId[id]);
    await syncContent(adapters);
    await startDownloads(adapters);
  },
  async failRequest({ adapters }: Simulation) {
    adapters.contentApi.setFailure('timeout');
    await syncContent(adapters);
    adapters.contentApi.setFailure(null);
  },
  async interruptWrite({ adapters }: Simulation, { variant }: StepInput) {
    let remainingWriteCount = variant * 2 - 2;
    const runAsync: typeof adapters.sqlite.runAsync = (...parameters) =>
      remainingWriteCount-- > 0
        ? adapters.sqlite.runAsync(...parameters)
        : Promise.reject(new Error('Process ended.'));
    await syncContent({ ...adapters, sqlite: { ...adapters.sqlite, runAsync } });
    await reloadStores(adapters);
  },
};

const historyArbitrary = fc.array(
  fc.record({
    stepName: fc.constantFrom(...(Object.keys(STEPS) as (keyof typeof STEPS)[])),
    placeId: fc.constantFrom('place-1', 'place-2', 'place-3', 'place-4'),
    variant: fc.integer({ min: 1, max: 6 }),
  }),
  { maxLength: 40, size: 'max' },
);

function assertAfterAnyHistory(assertOutcome: (simulation: Simulation) => void | Promise<void>) {
  const property = fc.asyncProperty(historyArbitrary, async (history) => {
    const simulation = { adapters: await createLoadedAdapters(), expectedNotesByPlaceId: {} };
    for (const { stepName, ...input } of history) await STEPS[stepName](simulation, input);
    await STEPS.completeSync(simulation);
    await assertOutcome(simulation);
  });
  return fc.assert(property, PROPERTY_OPTIONS);
}

function listExpectedPlaces(feed: ContentFeed) {
  const selectIntervals = (rows: { placeId: string }[], id: string) =>
    rows.flatMap(({ placeId, ...interval }) => (placeId === id ? interval : []));
  return feed.places
    .filter((place) => !place.deleted)
    .map(({ imageIds, updatedAt, deleted, ...place }) => ({
      ...place,
      openingHours: selectIntervals(feed.openingHours, place.id),
      specialHours: selectIntervals(feed.specialHours, place.id),
      images: feed.images.filter((image) => image.placeId === place.id),
    }));
}

describe('one good sync after any edits, deletions, restores and failed syncs', () => {
  it("makes the phone's places equal to the server's", () =>
    assertAfterAnyHistory(({ adapters }) => {
      const expectedPlaces = listExpectedPlaces(adapters.contentApi.getFullSnapshot());

      expect(new Set(useContent.getState().places)).toEqual(new Set(expectedPlaces));
    }));

  it("leaves exactly the server's images on the phone", () =>
    assertAfterAnyHistory(({ adapters }) => {
      const expectedPaths = adapters.contentApi
        .getFullSnapshot()
        .images.flatMap((image) => [
          getImageFile(image, 'thumbnail'),
          getImageFile(image, 'display'),
        ])
        .map((file) => file.localPath);

      expect(new Set(adapters.files.contentsByPath.keys())).toEqual(new Set(expectedPaths));
    }));

  it('keeps each favourite and note unless a tombstone arrived for its place', () =>
    assertAfterAnyHistory(async ({ adapters, expectedNotesByPlaceId }) => {
      const rows = await selectRows<{ placeId: string; text: string }>(
        adapters.sqlite,
        'SELECT favourites.place_id AS placeId, text FROM favourites FULL JOIN notes USING (place_id)',
      );

      expect(Object.fromEntries(rows.map((row) => [row.placeId, row.text]))).toEqual(
        expectedNotesByPlaceId,
      );
    }));
});
