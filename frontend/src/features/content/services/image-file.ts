import type { PlaceImage } from '@lookabout/domain';
import { IMAGE_DIRECTORY } from '../constants';
import type { ImageFile, ImageVariant } from '../types';

/** The last segment of `url` is a content hash. The prefix keeps ".." from being a file name. */
function getLocalPath(url: string): string {
  const lastSegment = url.slice(url.lastIndexOf('/') + 1);
  return `${IMAGE_DIRECTORY}/image-${lastSegment.replace(/[^\w.-]/g, '_')}`;
}

export function getImageFile(image: PlaceImage, variant: ImageVariant): ImageFile {
  const url = variant === 'display' ? image.url : image.thumbnailUrl;
  const byteSize = variant === 'display' ? image.byteSize : image.thumbnailByteSize;
  return { url, byteSize, localPath: getLocalPath(url) };
}
