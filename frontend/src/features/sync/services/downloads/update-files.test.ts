import { buildPlace, buildPlaceImage } from '@lookabout/domain/test';
import {
  buildArchive,
  createLoadedAdapters,
  HOUR_MS,
  publishArchives,
} from '../../../../../test/sync-builders';
import { useDownloads } from '../../store';
import { syncContent } from '../feed/sync-content';
import { allowMeteredDownloads, runAutomaticSync } from '../sync-actions';

function createMobileAdapters(totalByteSize: number) {
  const image = buildPlaceImage({ byteSize: totalByteSize - 100, thumbnailByteSize: 100 });
  return createLoadedAdapters({ connection: 'mobile', content: { images: [image] } });
}

describe('on mobile data', () => {
  it('downloads exactly 5 MB', async () => {
    await runAutomaticSync(await createMobileAdapters(5_000_000));

    expect(useDownloads.getState().status).toEqual({ phase: 'complete' });
  });

  it('requests nothing above 5 MB', async () => {
    const adapters = await createMobileAdapters(5_000_001);

    await runAutomaticSync(adapters);

    expect(adapters.files.requestedUrls).toEqual([]);
  });

  it('counts tiles and photos together', async () => {
    const adapters = await createMobileAdapters(5_000_000);
    const archive = await buildArchive(adapters, 'dark', '12/1/1.png');
    publishArchives(adapters, [archive]);

    await runAutomaticSync(adapters);

    expect(useDownloads.getState().status).toEqual({
      phase: 'waitingForWifi',
      byteSize: 5_000_000 + archive.byteSize,
    });
  });

  it('downloads the walking graph while tiles and photos wait', async () => {
    const adapters = await createMobileAdapters(6_000_000);
    const graph = await buildArchive(adapters, null, 'graph.bin');
    publishArchives(adapters, [graph]);

    await runAutomaticSync(adapters);

    expect(adapters.files.requestedUrls).toEqual([graph.url]);
  });

  it('asks again for the update after an allowed download', async () => {
    const adapters = await createMobileAdapters(6_000_000);
    await runAutomaticSync(adapters);
    await allowMeteredDownloads(adapters);
    adapters.contentApi.publishChanges({
      places: [buildPlace()],
      images: [buildPlaceImage({ id: 'new', byteSize: 7_000_000 })],
    });
    adapters.clock.addTime(6 * HOUR_MS);

    await runAutomaticSync(adapters);

    expect(useDownloads.getState().status).toEqual({
      phase: 'waitingForWifi',
      byteSize: 7_000_100,
    });
  });
});

describe('offline', () => {
  it('waits for a connection when files are missing', async () => {
    const adapters = await createMobileAdapters(1000);
    await syncContent(adapters);
    await adapters.network.setConnection('offline');

    await runAutomaticSync(adapters);

    expect(useDownloads.getState().status).toEqual({ phase: 'waitingForConnection' });
  });
});
