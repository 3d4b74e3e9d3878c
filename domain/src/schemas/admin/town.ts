import { z } from 'zod';
import type { ThemeName } from '../../design/tokens';
import type { Bounds, Coordinate } from '../content';
import { allowBlank, createTextSchema, placeInputSchema } from '../place-input';

const MAX_NAME_LENGTH = 100;
const MAX_ADDRESS_LENGTH = 500;
const MAX_LEGAL_TEXT_LENGTH = 100_000;

function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch {
    return false;
  }
}

/** Returns the English name for an upper-case ISO 3166-1 alpha-2 `countryCode`. */
export function findCountryName(countryCode: string): string | undefined {
  if (!/^[A-Z]{2}$/.test(countryCode)) return undefined;
  return new Intl.DisplayNames('en', { type: 'region', fallback: 'none' }).of(countryCode);
}

export const townNameSchema = createTextSchema(MAX_NAME_LENGTH).min(
  1,
  'Enter the name of the town',
);

export const timeZoneSchema = z
  .string()
  .trim()
  .refine(isTimeZone, 'Enter a time zone such as Europe/Berlin');

export const countryCodeSchema = z
  .string()
  .trim()
  .toUpperCase()
  .refine(findCountryName, 'Enter a two-letter country code such as DE');

export const townBasicsSchema = z.object({
  name: townNameSchema,
  countryCode: countryCodeSchema,
  timeZone: timeZoneSchema,
  region: allowBlank(createTextSchema(MAX_NAME_LENGTH)),
});
export type TownBasics = z.infer<typeof townBasicsSchema>;

export interface TownBasicsResult {
  /** Set when the public holidays of the country or the region are unknown. */
  holidayWarning: string | null;
}

export const operatorDetailsSchema = z.object({
  operatorName: createTextSchema(MAX_NAME_LENGTH).min(1, 'Enter the name of your office'),
  operatorAddress: createTextSchema(MAX_ADDRESS_LENGTH),
  operatorPhone: placeInputSchema.shape.phone,
  operatorEmail: placeInputSchema.shape.email,
  operatorWebsite: placeInputSchema.shape.website,
});
export type OperatorDetails = z.infer<typeof operatorDetailsSchema>;

export const legalTextsSchema = z.object({
  privacyPolicy: createTextSchema(MAX_LEGAL_TEXT_LENGTH).min(1, 'Enter your privacy policy'),
  legalNotice: createTextSchema(MAX_LEGAL_TEXT_LENGTH),
});
export type LegalTexts = z.infer<typeof legalTextsSchema>;

export interface TownSettings extends TownBasics, OperatorDetails, LegalTexts {
  bounds: Bounds | null;
  center: Coordinate | null;
  tileUrlTemplates: Record<ThemeName, string> | null;
}
