import { useImageCache } from '@/features/content';
import { sumByteSizes } from '../services/byte-size';
import { useDownloads, useSync } from '../store';

/** Bytes on the phone, by kind. */
export function useStorageUsage(): { places: number; map: number; photos: number } {
  const places = useSync((state) => state.databaseByteSize);
  const map = useDownloads((state) => sumByteSizes(state.installedParts));
  const photos = useImageCache((state) => state.byteSize);
  return { places, map, photos };
}
