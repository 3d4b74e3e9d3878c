import { latitudeSchema, longitudeSchema } from '@lookabout/domain';
import { IANAZone } from 'luxon';
import { z } from 'zod';

const COUNTRY_NAMES = new Intl.DisplayNames('en', { type: 'region', fallback: 'none' });
const MAX_NAME_LENGTH = 100;

export const townNameSchema = z
  .string()
  .trim()
  .min(1, 'Enter the name of the town')
  .max(MAX_NAME_LENGTH, `Use at most ${MAX_NAME_LENGTH} characters`);

export const timeZoneSchema = z
  .string()
  .trim()
  .refine((timeZone) => IANAZone.isValidZone(timeZone), 'Enter a time zone such as Europe/Berlin');

export const countryCodeSchema = z
  .string()
  .trim()
  .toUpperCase()
  .refine(
    (code) => /^[A-Z]{2}$/.test(code) && COUNTRY_NAMES.of(code) !== undefined,
    'Enter a two-letter country code such as DE',
  );

const boundsEdgesSchema = z
  .tuple([longitudeSchema, latitudeSchema, longitudeSchema, latitudeSchema])
  .refine(([west, south, east, north]) => west < east && south < north);

/** Parses "W,S,E,N". */
export const boundsTextSchema = z
  .string()
  .transform((text) => text.split(',').map((edge) => Number(edge.trim() || NaN)))
  .refine(
    (edges) => boundsEdgesSchema.safeParse(edges).success,
    'Enter west, south, east and north in degrees, such as 8.66,49.39,8.73,49.43',
  )
  .transform(([west, south, east, north]) => ({ west, south, east, north }));
