export type { StoredPlace } from '@lookabout/domain';
export { IMAGE_DIRECTORY, OFFLINE_DIRECTORY } from './constants';
export { useImageUri } from './hooks/use-image-uri';
export { useTownTime } from './hooks/use-town-time';
export { getImageFile } from './services/image-file';
export { loadContent } from './services/load-content';
export { toPhoneDateTime } from './services/phone-time';
export { useContent, useImageCache } from './store';
export type { ImageFile } from './types';
