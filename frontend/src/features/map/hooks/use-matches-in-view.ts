import { projectCoordinate, sortByDistance } from '@lookabout/domain';
import { useEffect, useEffectEvent, type RefObject } from 'react';
import { useSharedFilter, type CatalogPlace } from '@/features/places';
import { computePaddedViewport, computeViewportBox, containsPoint } from '../services/viewport';
import type { MapPadding, MapViewport, TownMapHandle } from '../types';

/** The map holds still while the user types. */
const DEBOUNCE_MS = 400;
/** Fitting more matches than this would zoom out until they merge into clusters. */
const MAX_FITTED_COUNT = 12;

interface MatchesOptions {
  places: CatalogPlace[];
  query: string;
  hasSelection: boolean;
  viewport: MapViewport | null;
  padding: MapPadding;
}

/** Fits the nearest matches after a search, and after a change of filter that leaves none in view. */
export function useMatchesInView(
  mapRef: RefObject<TownMapHandle | null>,
  { places, query, hasSelection, viewport, padding }: MatchesOptions,
): void {
  const fitMatches = useEffectEvent(() => {
    if (!viewport || hasSelection || places.length === 0) return;
    const paddedViewport = computePaddedViewport(viewport, padding);
    const box = computeViewportBox(paddedViewport, 0);
    const isInView = (place: CatalogPlace): boolean => containsPoint(box, projectCoordinate(place));
    if (query === '' && places.some(isInView)) return;
    const nearestPlaces = sortByDistance(places, paddedViewport.center).slice(0, MAX_FITTED_COUNT);
    mapRef.current?.fitCoordinates(nearestPlaces);
  });

  const { categoryIds, isOpenNowOnly } = useSharedFilter();
  useEffect(() => {
    if (query === '' && categoryIds.length === 0 && !isOpenNowOnly) return;
    const timer = setTimeout(() => fitMatches(), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [query, categoryIds, isOpenNowOnly]);
}
