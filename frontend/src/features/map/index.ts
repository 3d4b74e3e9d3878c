export { TownMap } from './components/TownMap';
export { ZOOMS } from './constants';
export { buildPlaceMarker } from './services/build-markers';
export type { TownMapHandle } from './types';
