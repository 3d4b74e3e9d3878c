import { buildPlace, buildPlaceImage } from '@lookabout/domain/test';
import { saveNote } from '@/features/favourites/services/favourites-repository';
import { runStatement, selectRows } from '@/services/database/transaction';
import { resetStores } from '../../../../test/store-registry';
import {
  buildArchive,
  createLoadedAdapters,
  getPlaceIds,
  HOUR_MS,
  publishArchives,
  reloadStores,
} from '../../../../test/sync-builders';
import { startDownloads } from './downloads/download-runner';
import { clearStorage, runAutomaticSync, runBackgroundSync, runManualSync } from './sync-actions';

describe('runBackgroundSync', () => {
  it.each([
    [5, ['place-1']],
    [6, ['place-1', 'place-2']],
  ])('without a running app, %i hours after a sync, leaves %j', async (hourCount, expectedIds) => {
    const adapters = await createLoadedAdapters();
    await runBackgroundSync(adapters);
    adapters.contentApi.publishChanges({ places: [buildPlace({ id: 'place-2' })] });
    adapters.clock.addTime(hourCount * HOUR_MS);
    resetStores();

    await runBackgroundSync(adapters);

    expect(getPlaceIds()).toEqual(expectedIds);
  });

  it("shares a running app's sync", async () => {
    const adapters = await createLoadedAdapters();

    await Promise.all([runManualSync(adapters), runBackgroundSync(adapters)]);

    expect(adapters.contentApi.requests).toHaveLength(1);
  });

  it.each([
    [true, null],
    [false, 'refused'],
  ] as const)('resolves to %s when the failure is %s', async (expected, failure) => {
    const adapters = await createLoadedAdapters();
    adapters.contentApi.setFailure(failure);

    expect(await runBackgroundSync(adapters)).toBe(expected);
  });
});

describe('clearStorage', () => {
  async function createAdaptersWithFiles() {
    const adapters = await createLoadedAdapters({ content: { images: [buildPlaceImage()] } });
    publishArchives(adapters, [await buildArchive(adapters, 'dark', '12/1/1.png')]);
    await runAutomaticSync(adapters);
    return adapters;
  }

  it('removes the images and the offline package', async () => {
    const adapters = await createAdaptersWithFiles();

    await clearStorage(adapters);

    expect(adapters.files.contentsByPath.size).toBe(0);
  });

  it.each(['places', 'favourites', 'notes', 'feedback_messages'])('keeps %s', async (tableName) => {
    const adapters = await createAdaptersWithFiles();
    await saveNote(adapters, 'place-1', 'Free on Sundays');
    await runStatement(
      adapters.sqlite,
      "INSERT INTO feedback_messages (id, topic, body, created_at) VALUES ('1', 'question', 'Where is it?', '2027')",
    );

    await clearStorage(adapters);

    expect(await selectRows(adapters.sqlite, `SELECT * FROM ${tableName}`)).toHaveLength(1);
  });

  it('keeps the automatic sync of a later launch from downloading', async () => {
    const adapters = await createAdaptersWithFiles();
    await clearStorage(adapters);
    adapters.clock.addTime(6 * HOUR_MS);
    await reloadStores(adapters);

    await runAutomaticSync(adapters);

    expect(adapters.files.contentsByPath.size).toBe(0);
  });

  it('is undone by a manual sync', async () => {
    const adapters = await createAdaptersWithFiles();
    await clearStorage(adapters);

    await runManualSync(adapters);
    await startDownloads(adapters);

    expect(adapters.files.contentsByPath.size).toBe(3);
  });
});
