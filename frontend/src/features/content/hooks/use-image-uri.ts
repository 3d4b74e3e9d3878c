import type { PlaceImage } from '@lookabout/domain';
import { useAdapters } from '@/contexts/adapters-context';
import { useDeviceState } from '@/services/device-state';
import { getImageFile } from '../services/image-file';
import { useImageCache } from '../store';
import type { ImageVariant } from '../types';

function useCachedUri(image: PlaceImage | undefined, variant: ImageVariant): string | null {
  const { files } = useAdapters();
  const localPath = image && getImageFile(image, variant).localPath;
  const cachedPath = useImageCache(({ localPaths }) =>
    localPath && localPaths.has(localPath) ? localPath : null,
  );
  return cachedPath && files.getUri(cachedPath);
}

/** The cached file. A display image falls back to its URL while online, then to its thumbnail. */
export function useImageUri(image: PlaceImage | undefined, variant: ImageVariant): string | null {
  const cachedUri = useCachedUri(image, variant);
  const thumbnailUri = useCachedUri(image, 'thumbnail');
  const remoteUrl = useDeviceState(({ isOnline }) =>
    isOnline && variant === 'display' ? image?.url : null,
  );
  return cachedUri ?? remoteUrl ?? thumbnailUri;
}
