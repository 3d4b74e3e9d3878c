import type { ThemeName } from '@lookabout/domain';
import { act } from '@testing-library/react-native';
import type { FakeAdapters } from '../../../../test/fakes/adapters';
import { renderHookWithAdapters } from '../../../../test/render-hook';
import { buildArchive, createLoadedAdapters, syncArchives } from '../../../../test/sync-builders';
import { useTileUrlTemplate, useWalkingGraphPath } from './use-offline-package';

async function installTiles(
  adapters: FakeAdapters,
  themeNames: ThemeName[],
  entryPath = '12/1/2.png',
) {
  const archives = await Promise.all(
    themeNames.map((name) => buildArchive(adapters, name, entryPath)),
  );
  await act(() => syncArchives(adapters, archives));
}

async function readText({ files }: FakeAdapters, path: string | null | undefined) {
  return Buffer.from(await files.readBytes(path ?? '')).toString();
}

describe('useTileUrlTemplate', () => {
  it('is null without tiles', async () => {
    const { result } = renderHookWithAdapters(await createLoadedAdapters(), () =>
      useTileUrlTemplate('dark'),
    );

    expect(result.current).toBeNull();
  });

  it.each<[ThemeName[], string]>([
    [['light', 'dark'], 'dark 12/1/2.png'],
    [['light'], 'light 12/1/2.png'],
  ])('for "dark" with %j installed leads to the tile "%s"', async (themeNames, expectedText) => {
    const adapters = await createLoadedAdapters();
    await installTiles(adapters, themeNames);

    const { result } = renderHookWithAdapters(adapters, () => useTileUrlTemplate('dark'));

    const tilePath = result.current
      ?.replace('file:///documents/', '')
      .replace('{z}/{x}/{y}', '12/1/2');
    expect(await readText(adapters, tilePath)).toBe(expectedText);
  });

  it('changes with the package', async () => {
    const adapters = await createLoadedAdapters();
    await installTiles(adapters, ['dark']);
    const { result } = renderHookWithAdapters(adapters, () => useTileUrlTemplate('dark'));
    const firstTemplate = result.current;

    await installTiles(adapters, ['dark'], '13/1/2.png');

    expect(result.current).not.toBe(firstTemplate);
  });
});

describe('useWalkingGraphPath', () => {
  it('is null without a graph', async () => {
    const { result } = renderHookWithAdapters(await createLoadedAdapters(), useWalkingGraphPath);

    expect(result.current).toBeNull();
  });

  it('leads to the unpacked graph', async () => {
    const adapters = await createLoadedAdapters();
    await syncArchives(adapters, [await buildArchive(adapters, null, 'graph.bin')]);

    const { result } = renderHookWithAdapters(adapters, useWalkingGraphPath);

    expect(await readText(adapters, result.current)).toContain('graph.bin');
  });
});
