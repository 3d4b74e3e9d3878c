export { CatalogProvider, useCatalog, usePlace } from './catalog-context';
export { CategoryIcon } from './components/CategoryIcon';
export { FilterChips } from './components/FilterChips';
export { OpenBadge } from './components/OpenBadge';
export { PlaceCaption } from './components/PlaceCaption';
export { PlaceListSheet } from './components/PlaceListSheet';
export { PlaceRow } from './components/PlaceRow';
export { PlaceThumbnail } from './components/PlaceThumbnail';
export { RemovedPlaceState } from './components/RemovedPlaceState';
export { useDistanceLabel } from './hooks/use-distance-label';
export {
  useFilteredPlaces,
  useHasActiveFilter,
  type PlaceSearchResult,
} from './hooks/use-place-search';
export { useSearchPlaceholder } from './hooks/use-search-placeholder';
export { clearFilters } from './store';
export type { CatalogPlace } from './types';
