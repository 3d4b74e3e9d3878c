import { GRAPH_ENTRY_NAME, type ThemeName } from '@lookabout/domain';
import { useAdapters } from '@/contexts/adapters-context';
import { useDownloads } from '../store';
import type { PartName } from '../types';

function usePartDirectory(partName: PartName): string | undefined {
  return useDownloads(
    ({ installedParts }) => installedParts.find((part) => part.name === partName)?.directoryPath,
  );
}

/** The URI template of a complete local tile set: that of `themeName`, else the other theme's. */
export function useTileUrlTemplate(themeName: ThemeName): string | null {
  const { files } = useAdapters();
  const themeDirectory = usePartDirectory(themeName);
  const fallbackDirectory = usePartDirectory(themeName === 'dark' ? 'light' : 'dark');
  const directoryPath = themeDirectory ?? fallbackDirectory;
  // The placeholders are appended last, because `getUri` would percent-encode their braces.
  return directoryPath ? `${files.getUri(directoryPath)}/{z}/{x}/{y}.png` : null;
}

/** The `FileStore` path of the installed walking graph. It changes when the graph does. */
export function useWalkingGraphPath(): string | null {
  const directoryPath = usePartDirectory('graph');
  return directoryPath ? `${directoryPath}/${GRAPH_ENTRY_NAME}` : null;
}
