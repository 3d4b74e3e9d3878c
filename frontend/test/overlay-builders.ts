import { BUILT_IN_CATEGORIES, buildCategoryTree, type Place } from '@lookabout/domain';
import { buildPlace } from '@lookabout/domain/test';
import { computeOverlayMetrics, type Viewport } from '@/features/camera/services/overlay-geometry';
import type { Marker, ViewPose } from '@/features/camera/types';

const CATEGORY_TREE = buildCategoryTree(BUILT_IN_CATEGORIES);

const PHONE_VIEWPORT: Viewport = {
  width: 390,
  height: 752,
  freeTop: 100,
  freeBottom: 584,
  fontScale: 1,
};

export function buildMetrics(overrides: Partial<Viewport> = {}) {
  return computeOverlayMetrics({ ...PHONE_VIEWPORT, ...overrides });
}

export function buildPose(overrides: Partial<ViewPose> = {}): ViewPose {
  return { headingDeg: 0, pitchDeg: 0, rollDeg: 0, ...overrides };
}

export function toCatalogPlace(place: Place): Marker['place'] {
  const category = CATEGORY_TREE.nodesById.get(place.categoryId)!;
  return { ...place, category, title: place.name, openingHours: [], specialHours: [], images: [] };
}

export function buildMarker(id: string, overrides: Partial<Marker> = {}): Marker {
  const place = toCatalogPlace(buildPlace({ id }));
  return { place, distanceM: 100, bearingDeg: 0, row: null, ...overrides };
}
