export { SelectionSheet } from './components/card/SelectionSheet';
export { MapHeader } from './components/MapHeader';
export { PlacesMap } from './components/PlacesMap';
export { TownMap } from './components/TownMap';
export { ZOOMS } from './constants';
export { useMapSearch } from './hooks/use-map-search';
export { useMapSelection } from './hooks/use-map-selection';
export { buildPlaceMarker } from './services/build-markers';
export type { TownMapHandle } from './types';
