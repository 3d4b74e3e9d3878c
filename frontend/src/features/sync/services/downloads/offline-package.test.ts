import type { PackageArchive } from '@lookabout/domain';
import { buildPlaceImage } from '@lookabout/domain/test';
import type { FakeAdapters } from '../../../../../test/fakes/adapters';
import type { FakeFileStore } from '../../../../../test/fakes/file-store';
import {
  buildArchive,
  createLoadedAdapters,
  reloadStores,
  serveArchive,
  syncArchives,
} from '../../../../../test/sync-builders';
import { useDownloads } from '../../store';
import { startDownloads } from './download-runner';

/** Returns the text of each file of the installed parts, by entry path. */
function readInstalledEntries({ files }: FakeAdapters) {
  const entries = useDownloads
    .getState()
    .installedParts.flatMap(({ directoryPath }) =>
      [...files.contentsByPath]
        .filter(([path]) => path.startsWith(directoryPath))
        .map(([path, bytes]) => [
          path.slice(directoryPath.length + 1),
          Buffer.from(bytes).toString(),
        ]),
    );
  return Object.fromEntries(entries);
}

describe('the offline package', () => {
  let adapters: FakeAdapters;
  let firstArchive: PackageArchive;
  let secondArchive: PackageArchive;
  const firstEntry = { '12/1/1.png': 'dark 12/1/1.png' };
  const secondEntry = { '17/2/2.png': 'dark 17/2/2.png' };

  beforeEach(async () => {
    adapters = await createLoadedAdapters();
    firstArchive = await buildArchive(adapters, 'dark', '12/1/1.png');
    secondArchive = await buildArchive(adapters, 'dark', '17/2/2.png');
  });

  it("unpacks a theme's archives into one directory that the next launch finds", async () => {
    await syncArchives(adapters, [firstArchive, secondArchive]);

    await reloadStores(adapters);

    expect(readInstalledEntries(adapters)).toEqual({ ...firstEntry, ...secondEntry });
  });

  it('downloads the graph, the active theme, the images and then the other theme', async () => {
    const image = buildPlaceImage();
    adapters = await createLoadedAdapters({ content: { images: [image] } });
    const light = await buildArchive(adapters, 'light', '12/1/1.png');
    const dark = await buildArchive(adapters, 'dark', '12/1/1.png');
    const graph = await buildArchive(adapters, null, 'graph.bin');
    useDownloads.setState({ activeThemeName: 'dark' });

    await syncArchives(adapters, [light, dark, graph]);

    expect(adapters.files.requestedUrls).toEqual([
      graph.url,
      dark.url,
      image.thumbnailUrl,
      image.url,
      light.url,
    ]);
  });

  it('installs no part that lacks an archive', async () => {
    adapters.files.setResponse(secondArchive.url, 'failure');

    await syncArchives(adapters, [firstArchive, secondArchive]);

    expect(useDownloads.getState().installedParts).toHaveLength(0);
  });

  it('resumes after the last complete archive', async () => {
    jest
      .spyOn(adapters.files, 'getFreeByteCount')
      .mockResolvedValueOnce(Infinity)
      .mockResolvedValueOnce(0);
    await syncArchives(adapters, [firstArchive, secondArchive]);
    await reloadStores(adapters);

    await startDownloads(adapters);

    expect(adapters.files.requestedUrls).toEqual([firstArchive.url, secondArchive.url]);
    expect(readInstalledEntries(adapters)).toEqual({ ...firstEntry, ...secondEntry });
  });

  it('downloads only the changed archive of an update', async () => {
    await syncArchives(adapters, [firstArchive]);

    await syncArchives(adapters, [firstArchive, secondArchive]);

    expect(adapters.files.requestedUrls).toEqual([firstArchive.url, secondArchive.url]);
    expect(readInstalledEntries(adapters)).toEqual({ ...firstEntry, ...secondEntry });
  });

  it('keeps neither the archives nor the previous version', async () => {
    await syncArchives(adapters, [firstArchive]);

    await syncArchives(adapters, [secondArchive]);

    expect([...adapters.files.contentsByPath.keys()]).toEqual([
      expect.stringMatching(/17\/2\/2\.png$/),
    ]);
  });

  it('deletes a part that the feed no longer lists', async () => {
    await syncArchives(adapters, [firstArchive]);

    await syncArchives(adapters, []);

    expect(adapters.files.contentsByPath.size).toBe(0);
  });

  it('is downloaded again when a restored phone backup lacks it', async () => {
    await syncArchives(adapters, [firstArchive]);
    adapters.files.contentsByPath.clear();
    await reloadStores(adapters);

    await startDownloads(adapters);

    expect(readInstalledEntries(adapters)).toEqual(firstEntry);
  });

  it.each([
    {
      fault: 'an interrupted download',
      reason: 'unreachable',
      injectFault: (files: FakeFileStore) => files.setResponse(secondArchive.url, 'failure'),
    },
    {
      fault: 'a corrupt archive',
      reason: 'invalidResponse',
      injectFault: (files: FakeFileStore) =>
        files.setResponse(secondArchive.url, new Uint8Array(secondArchive.byteSize)),
    },
    {
      fault: 'a full disk',
      reason: 'storage',
      injectFault: (files: FakeFileStore) => files.setFreeByteCount(0),
    },
    {
      fault: 'a disk that fills up while unpacking',
      reason: 'storage',
      injectFault: (files: FakeFileStore) =>
        jest.spyOn(files, 'writeBytes').mockRejectedValue(new Error('ENOSPC')),
    },
  ])('keeps the installed tiles after $fault', async ({ reason, injectFault }) => {
    await syncArchives(adapters, [firstArchive]);
    injectFault(adapters.files);

    await syncArchives(adapters, [secondArchive]);

    expect(useDownloads.getState().status).toEqual({ phase: 'failed', reason });
    expect(readInstalledEntries(adapters)).toEqual(firstEntry);
  });

  it('rejects a file that matches its hash but is no ZIP archive', async () => {
    await syncArchives(adapters, [await serveArchive(adapters, 'dark', new Uint8Array(100))]);

    expect(useDownloads.getState().status).toEqual({ phase: 'failed', reason: 'invalidResponse' });
  });

  it.each(['../../SQLite/lookabout.db', '/12/1/1.png', '..\\12\\1\\1.png', 'readme.txt'])(
    'writes no file for the entry "%s"',
    async (entryPath) => {
      await syncArchives(adapters, [await buildArchive(adapters, 'dark', entryPath)]);

      expect(adapters.files.contentsByPath.size).toBe(0);
    },
  );
});
