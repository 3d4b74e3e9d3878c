import type { Coordinate } from '@lookabout/domain';
import { useMemo } from 'react';
import type { CatalogPlace } from '@/features/places';
import { layOutMarkers } from '../services/layout-markers';
import type { OverlayMetrics } from '../services/overlay-geometry';
import { createViewSelector } from '../services/select-view';
import type { Marker, OverlayView, SharedPose } from '../types';
import { usePoseSelector } from './use-pose-selector';

export interface OverlayInput {
  pose: SharedPose;
  /** Null shows no markers. */
  origin: Coordinate | null;
  places: CatalogPlace[];
  radiusM: number;
}

/** Returns all markers within the radius, and the view of them at the current pose. */
export function useOverlayView(
  { pose, origin, places, radiusM }: OverlayInput,
  { rowCount, labelSpacingDeg }: OverlayMetrics,
): { markers: Marker[]; view: OverlayView } {
  const markers = useMemo(
    () => (origin ? layOutMarkers(places, origin, radiusM, { rowCount, labelSpacingDeg }) : []),
    [places, origin, radiusM, rowCount, labelSpacingDeg],
  );
  const selectView = useMemo(() => createViewSelector(markers), [markers]);
  return { markers, view: usePoseSelector(pose, selectView) };
}
