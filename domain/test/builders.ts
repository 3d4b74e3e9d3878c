import {
  BUILT_IN_CATEGORIES,
  offsetCoordinate,
  type Category,
  type ContentFeed,
  type OpeningHours,
  type Place,
  type PlaceImage,
  type Schedule,
  type SpecialHours,
  type Town,
} from '../src';

export const TOWN_CENTER = { lat: 49.41, lon: 8.71 };

export function buildCategory(overrides: Partial<Category> = {}): Category {
  return {
    id: 'sights',
    name: 'Sights',
    icon: 'castle',
    parentId: null,
    sortOrder: 1,
    ...overrides,
  };
}

export function buildPlace(overrides: Partial<Place> = {}): Place {
  return {
    id: 'place-1',
    categoryId: 'museum',
    name: 'Town Museum',
    description: '',
    descriptionCredit: null,
    ...TOWN_CENTER,
    street: '',
    postcode: '',
    city: '',
    phone: null,
    email: null,
    website: null,
    isBusiness: false,
    wheelchair: null,
    keywords: [],
    hoursText: null,
    imageIds: [],
    updatedAt: '2027-01-01T00:00:00.000Z',
    deleted: false,
    ...overrides,
  };
}

/** Builds a place at a distance and bearing from `TOWN_CENTER`, with `name` as its id. */
export function buildNearbyPlace(
  name: string,
  {
    distanceM = 100,
    bearingDeg = 0,
    ...overrides
  }: Partial<Place> & { distanceM?: number; bearingDeg?: number } = {},
): Place {
  return buildPlace({
    id: name,
    name,
    ...offsetCoordinate(TOWN_CENTER, bearingDeg, distanceM),
    ...overrides,
  });
}

export function buildOpeningHours(overrides: Partial<OpeningHours> = {}): OpeningHours {
  return {
    placeId: 'place-1',
    weekday: 1,
    opens: '09:00',
    closes: '18:00',
    note: null,
    ...overrides,
  };
}

export function buildSpecialHours(overrides: Partial<SpecialHours> = {}): SpecialHours {
  return {
    placeId: 'place-1',
    startDate: '2027-01-11',
    endDate: '2027-01-11',
    opens: null,
    closes: null,
    note: null,
    ...overrides,
  };
}

export function buildSchedule(...weeklyRows: Partial<OpeningHours>[]): Schedule {
  return { openingHours: weeklyRows.map(buildOpeningHours), specialHours: [] };
}

export function buildPlaceImage(overrides: Partial<PlaceImage> = {}): PlaceImage {
  const id = overrides.id ?? 'image-1';
  return {
    id,
    placeId: 'place-1',
    url: `https://guide.example/files/${id}.jpg`,
    byteSize: 1000,
    width: 1024,
    height: 768,
    thumbnailUrl: `https://guide.example/files/${id}-thumbnail.jpg`,
    thumbnailByteSize: 100,
    caption: null,
    credit: null,
    ...overrides,
  };
}

export function buildTown(overrides: Partial<Town> = {}): Town {
  return {
    name: 'Testford',
    timeZone: 'Europe/Berlin',
    utcOffsets: [
      { startsAt: '2026-10-25T01:00:00.000Z', offsetMinutes: 60 },
      { startsAt: '2027-03-28T01:00:00.000Z', offsetMinutes: 120 },
    ],
    bounds: { west: 8.66, south: 49.38, east: 8.76, north: 49.44 },
    center: TOWN_CENTER,
    operator: {
      name: 'Testford Tourist Office',
      address: '',
      phone: null,
      email: null,
      website: null,
    },
    webGuideUrl: 'https://guide.example',
    privacyPolicyUrl: null,
    legalNoticeUrl: null,
    ...overrides,
  };
}

export function buildContentFeed(overrides: Partial<ContentFeed> = {}): ContentFeed {
  return {
    contentVersion: 1,
    revisionId: 'revision-1',
    isFullSnapshot: true,
    town: buildTown(),
    categories: BUILT_IN_CATEGORIES,
    places: [buildPlace()],
    openingHours: [],
    specialHours: [],
    images: [],
    offlinePackage: null,
    ...overrides,
  };
}
