import { z } from 'zod';
import { createPhoneUrl, createWebsiteUrl } from '../text/contact-urls';
import { countCodePoints } from '../text/count-code-points';
import { closingTimeSchema, openingTimeSchema, wheelchairAccessSchema } from './content';
import { emailAddressSchema } from './feedback';

/** In code points. */
const MAX_PLACE_TEXT_LENGTHS = {
  name: 255,
  description: 10_000,
  descriptionCredit: 500,
  street: 255,
  postcode: 20,
  city: 100,
  phone: 100,
  website: 2000,
  keyword: 255,
  hoursText: 2000,
  hoursNote: 255,
} as const;

const MAX_KEYWORD_COUNT = 100;
const MAX_WEEKLY_INTERVAL_COUNT = 70;
const MAX_SPECIAL_INTERVAL_COUNT = 2000;

const LATITUDE_MESSAGE = 'Enter a latitude from -90 to 90, such as 49.4106';
const LONGITUDE_MESSAGE = 'Enter a longitude from -180 to 180, such as 8.7153';
const DIALLABLE_URL_PATTERN = /^tel:\+?\d{3}/;

export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string('Enter a text')
    .trim()
    .refine((text) => text.length <= maxLength || countCodePoints(text) <= maxLength, {
      message: `Use at most ${maxLength} characters`,
      abort: true,
    })
    .refine(isStorableText, 'Remove the unreadable characters from this text');
}

/** PostgreSQL stores neither NUL nor an unpaired surrogate. */
export function isStorableText(text: string): boolean {
  return !/[\0\p{Cs}]/u.test(text);
}

/** Parses null and blank text to null, and any other text with `schema`. */
export function allowBlank(schema: z.ZodString): z.ZodType<string | null, string | null> {
  return z
    .string()
    .nullable()
    .transform((text) => text?.trim() || null)
    .pipe(schema.nullable());
}

export const phoneNumberSchema = createTextSchema(MAX_PLACE_TEXT_LENGTHS.phone).refine(
  (phone) => DIALLABLE_URL_PATTERN.test(createPhoneUrl(phone) ?? ''),
  'Enter a phone number such as +49 6221 123456',
);

export const websiteAddressSchema = createTextSchema(MAX_PLACE_TEXT_LENGTHS.website).refine(
  (website) => createWebsiteUrl(website) !== null,
  'Enter a web address such as www.example.org',
);

const hoursNoteSchema = allowBlank(createTextSchema(MAX_PLACE_TEXT_LENGTHS.hoursNote));

const weeklyIntervalInputSchema = z.object({
  weekday: z.int('Choose a day of the week').min(1).max(7),
  opens: openingTimeSchema,
  closes: closingTimeSchema,
  note: hoursNoteSchema,
});

const specialIntervalInputSchema = z
  .object({
    startDate: z.iso.date('Enter the first day as a date that exists'),
    endDate: z.iso.date('Enter the last day as a date that exists'),
    opens: allowBlank(openingTimeSchema),
    closes: allowBlank(closingTimeSchema),
    note: hoursNoteSchema,
  })
  .refine(({ startDate, endDate }) => startDate <= endDate, {
    path: ['endDate'],
    message: 'The last day cannot be before the first day',
  })
  .refine(({ opens, closes }) => (opens === null) === (closes === null), {
    path: ['closes'],
    message: 'Enter both times, or neither if the place is closed',
  });

/** Every field that an operator can edit. Blank optional text parses to null. */
export const placeInputSchema = z.object({
  categoryId: z.string('Choose a category').min(1).refine(isStorableText, 'Choose a category'),
  /** May be empty: the place is then shown under its category's name. */
  name: createTextSchema(MAX_PLACE_TEXT_LENGTHS.name),
  description: createTextSchema(MAX_PLACE_TEXT_LENGTHS.description),
  descriptionCredit: allowBlank(createTextSchema(MAX_PLACE_TEXT_LENGTHS.descriptionCredit)),
  lat: z.number(LATITUDE_MESSAGE).min(-90).max(90),
  lon: z.number(LONGITUDE_MESSAGE).min(-180).max(180),
  street: createTextSchema(MAX_PLACE_TEXT_LENGTHS.street),
  postcode: createTextSchema(MAX_PLACE_TEXT_LENGTHS.postcode),
  city: createTextSchema(MAX_PLACE_TEXT_LENGTHS.city),
  phone: allowBlank(phoneNumberSchema),
  email: allowBlank(emailAddressSchema),
  website: allowBlank(websiteAddressSchema),
  isBusiness: z.boolean('Enter yes or no'),
  wheelchair: z.enum(wheelchairAccessSchema.options, 'Enter yes, limited or no').nullable(),
  keywords: z
    .array(createTextSchema(MAX_PLACE_TEXT_LENGTHS.keyword).min(1, 'Remove the empty keyword'))
    .max(MAX_KEYWORD_COUNT, `Use at most ${MAX_KEYWORD_COUNT} keywords`),
  hoursText: allowBlank(createTextSchema(MAX_PLACE_TEXT_LENGTHS.hoursText)),
  openingHours: z
    .array(weeklyIntervalInputSchema)
    .max(MAX_WEEKLY_INTERVAL_COUNT, `Use at most ${MAX_WEEKLY_INTERVAL_COUNT} times a week`),
  specialHours: z
    .array(specialIntervalInputSchema)
    .max(MAX_SPECIAL_INTERVAL_COUNT, `Use at most ${MAX_SPECIAL_INTERVAL_COUNT} special hours`),
});
export type PlaceInput = z.infer<typeof placeInputSchema>;
