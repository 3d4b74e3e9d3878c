export { ApproximatePositionPill } from './components/ApproximatePositionPill';
export { LocationBanner } from './components/LocationBanner';
export { useHighAccuracyLocation } from './hooks/use-high-accuracy-location';
export { useLocationAction } from './hooks/use-location-action';
export { useLocationTracking } from './hooks/use-location-tracking';
export { useFilteredPosition } from './hooks/use-filtered-position';
export { useUserPosition } from './hooks/use-user-position';
export { refreshLocationAccess } from './services/location-access';
export { useIsPositionApproximate, useLocationStatus, type LocationStatus } from './store';
