import { placeInputSchema, type Coordinate } from '@lookabout/domain';
import { z } from 'zod';
import type { PlaceFormValues } from '../types';

export const NEW_PLACE_VALUES: PlaceFormValues = {
  categoryId: null,
  name: '',
  description: '',
  descriptionCredit: null,
  lat: '',
  lon: '',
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
  openingHours: [],
  specialHours: [],
};

/** Accepts a decimal comma. Blank text gives NaN. */
function parseDegrees(value: number | string): number {
  return Number(String(value).trim().replace(',', '.') || NaN);
}

const positionSchema = z.object({
  lat: z.preprocess(parseDegrees, placeInputSchema.shape.lat),
  lon: z.preprocess(parseDegrees, placeInputSchema.shape.lon),
});

export const placeFormSchema = placeInputSchema.extend(positionSchema.shape);

/** Returns null while either coordinate is invalid. */
export function parsePosition(values: Pick<PlaceFormValues, 'lat' | 'lon'>): Coordinate | null {
  return positionSchema.safeParse(values).data ?? null;
}
