import {
  createPlacePageUrl,
  createWebsiteUrl,
  isAllDay,
  type CatalogPlace,
  type SpecialInterval,
  type TimeInterval,
  type WeeklyInterval,
} from '@lookabout/domain';
import { Info } from 'luxon';
import type { TownRecord } from '../services/town-settings';

// These objects are serialized as JSON-LD, which omits the undefined properties.

const WEEKDAY_NAMES = Info.weekdays('long', { locale: 'en' });
/** Search engines read 00:00–00:00 as closed, and 23:59 as the end of the day. */
const CLOSED_TIMES = { opens: '00:00', closes: '00:00' };
const END_OF_DAY = '23:59';

const TYPES_BY_CATEGORY_ID = new Map(
  Object.entries({
    sights: 'TouristAttraction',
    museum: 'Museum',
    church: 'Church',
    park: 'Park',
    food: 'FoodEstablishment',
    restaurant: 'Restaurant',
    cafe: 'CafeOrCoffeeShop',
    bakery: 'Bakery',
    pub: 'BarOrPub',
    bar: 'BarOrPub',
    retail: 'Store',
    pharmacy: 'Pharmacy',
    hotel: 'Hotel',
    'guest-house': 'LodgingBusiness',
    'tourist-info': 'TouristInformationCenter',
    toilets: 'PublicToilet',
    parking: 'ParkingFacility',
    station: 'TrainStation',
  }),
);

function getPlaceType({ category, isBusiness }: CatalogPlace): string {
  const types = category.pathIds.flatMap((id) => TYPES_BY_CATEGORY_ID.get(id) ?? []);
  return types.at(-1) ?? (isBusiness ? 'LocalBusiness' : 'Place');
}

function describeTimes({ opens, closes }: TimeInterval): TimeInterval {
  return { opens, closes: closes === '24:00' || isAllDay({ opens, closes }) ? END_OF_DAY : closes };
}

function describeWeeklyInterval(interval: WeeklyInterval): object {
  return {
    '@type': 'OpeningHoursSpecification',
    dayOfWeek: WEEKDAY_NAMES[interval.weekday - 1],
    ...describeTimes(interval),
  };
}

function describeSpecialInterval({ startDate, endDate, opens, closes }: SpecialInterval): object {
  return {
    '@type': 'OpeningHoursSpecification',
    validFrom: startDate,
    validThrough: endDate,
    ...(opens && closes ? describeTimes({ opens, closes }) : CLOSED_TIMES),
  };
}

export function describePlace(place: CatalogPlace, town: TownRecord, baseUrl: string): object {
  return {
    '@context': 'https://schema.org',
    '@type': getPlaceType(place),
    name: place.title,
    description: place.description || undefined,
    url: createPlacePageUrl(baseUrl, place.id),
    sameAs: createWebsiteUrl(place.website) ?? undefined,
    telephone: place.phone ?? undefined,
    image: place.images.map((image) => baseUrl + image.url),
    geo: { '@type': 'GeoCoordinates', latitude: place.lat, longitude: place.lon },
    address: {
      '@type': 'PostalAddress',
      streetAddress: place.street || undefined,
      postalCode: place.postcode || undefined,
      addressLocality: place.city || town.name,
      addressCountry: town.countryCode,
    },
    openingHoursSpecification: place.openingHours.map(describeWeeklyInterval),
    specialOpeningHoursSpecification: place.specialHours.map(describeSpecialInterval),
  };
}

export function describeTown(
  town: TownRecord,
  highlights: CatalogPlace[],
  baseUrl: string,
): object {
  return {
    '@context': 'https://schema.org',
    '@type': 'TouristDestination',
    name: town.name,
    url: baseUrl,
    containsPlace: highlights.map((place) => ({
      '@type': getPlaceType(place),
      name: place.title,
      url: createPlacePageUrl(baseUrl, place.id),
    })),
  };
}
