import { getImageFile, type ImageFile, type StoredPlace } from '@/features/content';
import { MAX_IMAGE_CACHE_BYTE_SIZE } from '../../constants';

type PlaceImages = Pick<StoredPlace, 'id' | 'images'>;

function listFilesByPriority(places: PlaceImages[], favouriteIds: Set<string>): ImageFile[] {
  const allImages = places.flatMap((place) => place.images);
  const favouriteImages = allImages.filter((image) => favouriteIds.has(image.placeId));
  const firstImages = places.flatMap((place) => place.images.slice(0, 1));
  return [
    ...[...firstImages, ...allImages].map((image) => getImageFile(image, 'thumbnail')),
    ...[...favouriteImages, ...firstImages, ...allImages].map((image) =>
      getImageFile(image, 'display'),
    ),
  ];
}

/** Returns the distinct files that fit into the cache, in download order. */
export function selectImageFiles(places: PlaceImages[], favouriteIds: Set<string>): ImageFile[] {
  const filesByPath = new Map<string, ImageFile>();
  let remainingByteCount = MAX_IMAGE_CACHE_BYTE_SIZE;
  for (const file of listFilesByPriority(places, favouriteIds)) {
    if (filesByPath.has(file.localPath) || file.byteSize > remainingByteCount) continue;
    filesByPath.set(file.localPath, file);
    remainingByteCount -= file.byteSize;
  }
  return [...filesByPath.values()];
}
