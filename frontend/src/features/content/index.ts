export { useImageUri } from './hooks/use-image-uri';
export { useTownTime } from './hooks/use-town-time';
export { useContent } from './store';
export type { Content, ImageVariant, StoredPlace } from './types';
