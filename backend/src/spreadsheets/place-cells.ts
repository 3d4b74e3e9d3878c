import type { ImportField, PlaceInput } from '@lookabout/domain';
import { formatCell } from './format-cell';
import { formatSpecialHours, formatWeeklyHours } from './schedule-cells';

/** The header of each exported field, in column order. */
export const EXPORT_HEADERS = {
  id: 'id',
  name: 'name',
  category: 'category',
  lat: 'lat',
  lon: 'lon',
  street: 'street',
  postcode: 'postcode',
  city: 'city',
  phone: 'phone',
  email: 'email',
  website: 'website',
  description: 'description',
  descriptionCredit: 'description_credit',
  keywords: 'keywords',
  isBusiness: 'is_business',
  wheelchair: 'wheelchair',
  hours: 'opening_hours',
  weeklyHours: 'weekly_hours',
  specialHours: 'special_hours',
  hoursText: 'hours_text',
  osmId: 'osm_id',
} as const satisfies Partial<Record<ImportField, string>>;

export type ExportField = keyof typeof EXPORT_HEADERS;
export const EXPORT_FIELDS = Object.keys(EXPORT_HEADERS) as ExportField[];

/** GeoJSON has the coordinate in the geometry. */
export const PROPERTY_FIELDS = EXPORT_FIELDS.filter((field) => field !== 'lat' && field !== 'lon');

export type PlaceValues = PlaceInput & { hoursExpression: string | null };
export type ExportablePlace = PlaceValues & { id: string; osmId: string | null };

/** A row in the columns of an export. A field without a column is undefined. */
export type PlaceCells = Partial<Record<ExportField, string>>;

export function getExportValues(
  place: ExportablePlace,
): Record<ExportField, string | number | boolean | null> {
  return {
    ...place,
    category: place.categoryId,
    keywords: formatCell(place.keywords),
    hours: place.hoursExpression,
    weeklyHours: formatWeeklyHours(place.openingHours),
    specialHours: formatSpecialHours(place.specialHours),
  };
}

export function formatPlaceCells(place: ExportablePlace): Required<PlaceCells> {
  const values = getExportValues(place);
  const entries = EXPORT_FIELDS.map((field) => [field, formatCell(values[field])]);
  return Object.fromEntries(entries) as Required<PlaceCells>;
}

export function hasExportHeaders(headers: string[]): boolean {
  return PROPERTY_FIELDS.every((field) => headers.includes(EXPORT_HEADERS[field]));
}
