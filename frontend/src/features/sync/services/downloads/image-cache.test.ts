import { buildPlace, buildPlaceImage } from '@lookabout/domain/test';
import { getImageFile, IMAGE_DIRECTORY, useImageCache } from '@/features/content';
import { addFavourite } from '@/features/favourites/services/favourites-repository';
import { createLoadedAdapters, reloadStores } from '../../../../../test/sync-builders';
import { RESERVED_BYTE_COUNT } from '../../constants';
import { useDownloads } from '../../store';
import { syncContent } from '../feed/sync-content';
import { runAutomaticSync } from '../sync-actions';
import { startDownloads } from './download-runner';

const image = buildPlaceImage({ byteSize: 1000, thumbnailByteSize: 100 });
const thumbnailPath = getImageFile(image, 'thumbnail').localPath;
const displayPath = getImageFile(image, 'display').localPath;
const content = { images: [image] };

describe('the image cache', () => {
  it('knows its files at the next launch', async () => {
    const adapters = await createLoadedAdapters({ content });
    await runAutomaticSync(adapters);

    await reloadStores(adapters);

    expect(useImageCache.getState()).toEqual({
      localPaths: new Set([thumbnailPath, displayPath]),
      byteSize: 1100,
    });
  });

  it("downloads a favourite's photo before other photos", async () => {
    const favouriteImage = buildPlaceImage({ id: 'image-2', placeId: 'place-2' });
    const adapters = await createLoadedAdapters({
      content: {
        places: [buildPlace(), buildPlace({ id: 'place-2' })],
        images: [image, favouriteImage],
      },
    });
    await addFavourite(adapters, 'place-2');

    await runAutomaticSync(adapters);

    expect(adapters.files.requestedUrls.slice(2)).toEqual([favouriteImage.url, image.url]);
  });

  it('continues past a file that fails', async () => {
    const adapters = await createLoadedAdapters({ content });
    adapters.files.setResponse(image.thumbnailUrl, 'failure');

    await runAutomaticSync(adapters);

    expect(useImageCache.getState().localPaths).toEqual(new Set([displayPath]));
  });

  it('requests only the missing files after an interruption', async () => {
    const adapters = await createLoadedAdapters({ content });
    adapters.files.setResponse(image.url, 'failure');
    await runAutomaticSync(adapters);
    await reloadStores(adapters);

    await runAutomaticSync(adapters);

    expect(adapters.files.requestedUrls).toEqual([image.thumbnailUrl, image.url, image.url]);
  });

  it('deletes the files of a removed image', async () => {
    const adapters = await createLoadedAdapters({ content });
    await runAutomaticSync(adapters);
    adapters.contentApi.publishChanges({ places: [buildPlace()], images: [] });
    await syncContent(adapters);

    await startDownloads(adapters);

    expect(adapters.files.contentsByPath.size).toBe(0);
    expect(useImageCache.getState().byteSize).toBe(0);
  });

  it('deletes a partial file that an ended process left', async () => {
    const adapters = await createLoadedAdapters();
    await adapters.files.writeBytes(`${IMAGE_DIRECTORY}/old.jpg.partial`, new Uint8Array(1));

    await runAutomaticSync(adapters);

    expect(adapters.files.contentsByPath.size).toBe(0);
  });

  it('downloads the files again that a restored phone backup lacks', async () => {
    const adapters = await createLoadedAdapters({ content });
    await runAutomaticSync(adapters);
    adapters.files.contentsByPath.clear();
    await reloadStores(adapters);

    await runAutomaticSync(adapters);

    expect([...adapters.files.contentsByPath.keys()]).toEqual([thumbnailPath, displayPath]);
  });

  it('leaves the reserved space free on a full disk', async () => {
    const adapters = await createLoadedAdapters({ content });
    adapters.files.setFreeByteCount(RESERVED_BYTE_COUNT + 500);

    await runAutomaticSync(adapters);

    expect(adapters.files.requestedUrls).toEqual([image.thumbnailUrl]);
    expect(useDownloads.getState().status).toEqual({ phase: 'failed', reason: 'storage' });
  });
});
