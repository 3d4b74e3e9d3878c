import {
  buildCategory,
  buildContentFeed,
  buildOpeningHours,
  buildPlace,
  buildPlaceImage,
  buildSpecialHours,
  buildTown,
} from '@lookabout/domain/test';
import { useContent } from '@/features/content';
import { saveNote } from '@/features/favourites/services/favourites-repository';
import { useFavouritesStore } from '@/features/favourites/store';
import { selectRows } from '@/services/database/transaction';
import {
  createLoadedAdapters,
  getPlaceIds,
  HOUR_MS,
  reloadStores,
} from '../../../../../test/sync-builders';
import { useSync } from '../../store';
import { syncContent } from './sync-content';

async function createSyncedAdapters(...options: Parameters<typeof createLoadedAdapters>) {
  const adapters = await createLoadedAdapters(...options);
  await syncContent(adapters);
  return adapters;
}

describe('the first sync', () => {
  it('stores every field of a place', async () => {
    const place = buildPlace({
      name: `Joe’s "Café" 🍰'); --`,
      description: '["line 1"]\nline 2 \\',
      descriptionCredit: 'Town archive',
      lat: 49.4141234,
      lon: -8.7095678,
      street: 'Hauptstraße 1',
      postcode: '01067',
      city: 'Łódź',
      phone: '+49 6221 1',
      email: 'joe@example.org',
      website: 'https://example.org',
      isBusiness: true,
      wheelchair: 'limited',
      keywords: ['cake', 'tea'],
      hoursText: 'By appointment',
    });
    const { imageIds, updatedAt, deleted, ...expectedFields } = place;

    await createSyncedAdapters({ content: { places: [place] } });

    expect(useContent.getState().places).toEqual([
      { ...expectedFields, openingHours: [], specialHours: [], images: [] },
    ]);
  });

  it('attaches the hours to their place', async () => {
    const weekly = { weekday: 2, opens: '09:00', closes: '24:00', note: 'Kitchen' };
    const special = {
      startDate: '2027-12-24',
      endDate: '2027-12-26',
      opens: '10:00',
      closes: '12:00',
      note: 'Christmas',
    };

    await createSyncedAdapters({
      content: {
        openingHours: [buildOpeningHours(weekly)],
        specialHours: [buildSpecialHours(special)],
      },
    });

    expect(useContent.getState().places).toMatchObject([
      { openingHours: [weekly], specialHours: [special] },
    ]);
  });

  it('keeps the images in gallery order', async () => {
    const images = ['c', 'a', 'b'].map((id) =>
      buildPlaceImage({ id, caption: 'Hall', credit: 'Ann' }),
    );

    await createSyncedAdapters({ content: { images } });

    expect(useContent.getState().places[0].images).toEqual(images);
  });

  it('stores the version and the time for the next launch', async () => {
    const adapters = await createSyncedAdapters({
      content: { contentVersion: 42 },
      time: '2027-01-11T10:00Z',
    });

    await reloadStores(adapters);

    expect(useSync.getState()).toMatchObject({
      contentVersion: 42,
      lastSyncAt: '2027-01-11T10:00:00.000Z',
      status: 'idle',
    });
  });

  it('sends one request for two concurrent calls', async () => {
    const adapters = await createLoadedAdapters();

    await Promise.all([syncContent(adapters), syncContent(adapters)]);

    expect(adapters.contentApi.requests).toEqual([{ contentVersion: 0, revisionId: null }]);
  });
});

describe('a delta', () => {
  it('is requested with the stored revision', async () => {
    const adapters = await createSyncedAdapters({
      content: { contentVersion: 7, revisionId: 'abc' },
    });

    await syncContent(adapters);

    expect(adapters.contentApi.requests[1]).toEqual({ contentVersion: 7, revisionId: 'abc' });
  });

  it("updates stored image URLs when the server's public address changes", async () => {
    const adapters = await createSyncedAdapters({ content: { images: [buildPlaceImage()] } });
    jest.spyOn(adapters.contentApi, 'fetchContent').mockResolvedValue(
      buildContentFeed({
        isFullSnapshot: false,
        places: [],
        town: buildTown({ webGuideUrl: 'https://new.example' }),
      }),
    );

    await syncContent(adapters);

    expect(useContent.getState().places[0].images[0]).toMatchObject({
      url: 'https://new.example/files/image-1.jpg',
      thumbnailUrl: 'https://new.example/files/image-1-thumbnail.jpg',
    });
  });

  it('keeps the places that it does not mention', async () => {
    const adapters = await createSyncedAdapters();
    adapters.contentApi.publishChanges({ places: [buildPlace({ id: 'place-2' })] });

    await syncContent(adapters);

    expect(getPlaceIds()).toEqual(['place-1', 'place-2']);
  });

  it("replaces a changed place's hours and images", async () => {
    const adapters = await createSyncedAdapters({
      content: {
        openingHours: [buildOpeningHours()],
        specialHours: [buildSpecialHours()],
        images: [buildPlaceImage()],
      },
    });
    adapters.contentApi.publishChanges({
      places: [buildPlace()],
      openingHours: [buildOpeningHours({ weekday: 5 })],
    });

    await syncContent(adapters);

    expect(useContent.getState().places).toMatchObject([
      { openingHours: [{ weekday: 5 }], specialHours: [], images: [] },
    ]);
  });

  it('replaces the categories', async () => {
    const adapters = await createSyncedAdapters();
    const categories = [buildCategory(), buildCategory({ id: 'museum', parentId: 'sights' })];
    adapters.contentApi.publishChanges({ categories });

    await syncContent(adapters);

    expect(useContent.getState().categories).toEqual(categories);
  });

  it('replaces the town', async () => {
    const adapters = await createSyncedAdapters();
    const town = buildTown({ name: 'Newford' });
    adapters.contentApi.publishChanges({ town });

    await syncContent(adapters);

    expect(useContent.getState().town).toEqual(town);
  });

  it('leaves the places in memory untouched when nothing is new', async () => {
    const adapters = await createSyncedAdapters();
    const { places } = useContent.getState();

    await syncContent(adapters);

    expect(useContent.getState().places).toBe(places);
  });

  it('keeps the favourite and note of a changed place', async () => {
    const adapters = await createSyncedAdapters();
    await saveNote(adapters, 'place-1', 'Free on Sundays');
    adapters.contentApi.publishChanges({ places: [buildPlace({ name: 'City Museum' })] });

    await syncContent(adapters);

    expect(useFavouritesStore.getState().favourites).toMatchObject([
      { note: { text: 'Free on Sundays' } },
    ]);
  });

  it('accepts a tombstone that still has hours', async () => {
    const adapters = await createSyncedAdapters();
    adapters.contentApi.publishChanges({
      places: [buildPlace({ deleted: true })],
      openingHours: [buildOpeningHours()],
    });

    await syncContent(adapters);

    expect(getPlaceIds()).toEqual([]);
  });

  it.each(['places', 'opening_hours', 'images', 'favourites', 'notes'])(
    "deletes a tombstone's rows from %s",
    async (tableName) => {
      const adapters = await createSyncedAdapters({
        content: { openingHours: [buildOpeningHours()], images: [buildPlaceImage()] },
      });
      await saveNote(adapters, 'place-1', 'Free on Sundays');
      adapters.contentApi.deletePlace('place-1');

      await syncContent(adapters);

      expect(await selectRows(adapters.sqlite, `SELECT * FROM ${tableName}`)).toHaveLength(0);
    },
  );
});

describe('a server restored from a backup', () => {
  async function createAdaptersAheadOfServer() {
    const adapters = await createLoadedAdapters();
    adapters.contentApi.publishChanges({ places: [buildPlace({ id: 'lost' })] });
    await syncContent(adapters);
    await saveNote(adapters, 'lost', 'Ask for Ann');
    adapters.contentApi.restoreVersion(1);
    return adapters;
  }

  it('removes a place that the snapshot lacks', async () => {
    await syncContent(await createAdaptersAheadOfServer());

    expect(getPlaceIds()).toEqual(['place-1']);
  });

  it("keeps that place's favourite and note", async () => {
    await syncContent(await createAdaptersAheadOfServer());

    expect(useFavouritesStore.getState().favourites).toMatchObject([
      { placeId: 'lost', note: { text: 'Ask for Ann' } },
    ]);
  });

  it("is recognized after new edits have reached the phone's version", async () => {
    const adapters = await createAdaptersAheadOfServer();
    adapters.contentApi.publishChanges({ places: [buildPlace({ id: 'new' })] });

    await syncContent(adapters);

    expect(getPlaceIds()).toEqual(['new', 'place-1']);
  });
});

describe('a failed sync', () => {
  it.each(['unreachable', 'timeout', 'refused', 'invalidResponse'] as const)(
    'stores the reason "%s"',
    async (reason) => {
      const adapters = await createSyncedAdapters();
      adapters.contentApi.setFailure(reason);

      await syncContent(adapters);
      await reloadStores(adapters);

      expect(useSync.getState()).toMatchObject({
        status: 'failed',
        lastError: reason,
        hasContent: true,
      });
    },
  );

  it('keeps the time of the last success', async () => {
    const adapters = await createSyncedAdapters({ time: '2027-01-11T10:00Z' });
    adapters.clock.addTime(HOUR_MS);
    adapters.contentApi.setFailure('refused');

    await syncContent(adapters);

    expect(useSync.getState().lastSyncAt).toBe('2027-01-11T10:00:00.000Z');
  });

  it('reports "offline" without a connection', async () => {
    await createSyncedAdapters({ connection: 'offline' });

    expect(useSync.getState().lastError).toBe('offline');
  });

  it('rolls back content and version together when the disk fills up', async () => {
    const adapters = await createSyncedAdapters();
    await adapters.sqlite.execAsync('PRAGMA max_page_count = 1');
    adapters.contentApi.deletePlace('place-1');
    adapters.contentApi.publishChanges({
      places: [buildPlace({ id: 'large', description: 'x'.repeat(100_000) })],
    });

    await syncContent(adapters);
    await reloadStores(adapters);

    expect(getPlaceIds()).toEqual(['place-1']);
    expect(useSync.getState()).toMatchObject({ contentVersion: 1, lastError: 'storage' });
  });

  it('shows its status also when SQLite can write nothing', async () => {
    const adapters = await createSyncedAdapters();
    await adapters.sqlite.execAsync('PRAGMA query_only = ON');

    await syncContent(adapters);

    expect(useSync.getState()).toMatchObject({ status: 'failed', lastError: 'storage' });
  });
});
