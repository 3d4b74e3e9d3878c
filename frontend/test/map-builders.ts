import { BUILT_IN_CATEGORIES, buildCategoryTree } from '@lookabout/domain';
import { buildNearbyPlace, buildPlaceImage, TOWN_CENTER } from '@lookabout/domain/test';
import type { GoogleMapProps } from '@/adapters/map';
import { THEMES } from '@/constants/theme';
import type { MapViewport } from '@/features/map/types';
import type { CatalogPlace } from '@/features/places';

const { nodesById } = buildCategoryTree(BUILT_IN_CATEGORIES);

export function buildViewport(overrides: Partial<MapViewport> = {}): MapViewport {
  return { center: TOWN_CENTER, zoom: 16, width: 390, height: 760, ...overrides };
}

export function buildMapPlace(
  title: string,
  { categoryId = 'cafe', photoCount = 0, distanceM = 0, bearingDeg = 90 } = {},
): CatalogPlace {
  return {
    ...buildNearbyPlace(title, { categoryId, distanceM, bearingDeg }),
    title,
    category: nodesById.get(categoryId)!,
    images: Array.from({ length: photoCount }, () => buildPlaceImage()),
    openingHours: [],
    specialHours: [],
  };
}

export function getTitles(places: CatalogPlace[]) {
  return places.map((place) => place.title);
}

export function buildMapProps(overrides: Partial<GoogleMapProps> = {}): GoogleMapProps {
  return {
    camera: { center: TOWN_CENTER, zoom: 16 },
    targetCamera: null,
    maxZoom: 19,
    size: { width: 400, height: 800 },
    bottomPadding: 0,
    theme: THEMES.dark,
    tileUrlTemplate: null,
    markers: [],
    headingCone: null,
    route: null,
    onCameraChange: jest.fn(),
    onUserGesture: jest.fn(),
    onPress: jest.fn(),
    onLongPress: jest.fn(),
    onReady: jest.fn(),
    onLoad: jest.fn(),
    ...overrides,
  };
}
