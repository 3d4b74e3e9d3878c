import { z } from 'zod';
import { THEME_NAMES } from '../design/tokens';

export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);

export const coordinateSchema = z.object({ lat: latitudeSchema, lon: longitudeSchema });
export type Coordinate = z.infer<typeof coordinateSchema>;

const boundsSchema = z.object({
  west: longitudeSchema,
  south: latitudeSchema,
  east: longitudeSchema,
  north: latitudeSchema,
});
export type Bounds = z.infer<typeof boundsSchema>;

export const openingTimeSchema = z
  .string()
  .regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'Enter a time from 00:00 to 23:59');
export const closingTimeSchema = z
  .string()
  .regex(/^(([01]\d|2[0-3]):[0-5]\d|24:00)$/, 'Enter a time from 00:00 to 24:00');

export const wheelchairAccessSchema = z.enum(['yes', 'limited', 'no']);
export type WheelchairAccess = z.infer<typeof wheelchairAccessSchema>;

const categorySchema = z.object({
  id: z.string(),
  name: z.string(),
  icon: z.string().describe('Material Community Icons name'),
  parentId: z.string().nullable(),
  sortOrder: z.int(),
});
export type Category = z.infer<typeof categorySchema>;

export const placeSchema = z.object({
  id: z.string(),
  categoryId: z.string(),
  name: z.string().describe('Empty when the place has no name of its own'),
  description: z.string(),
  descriptionCredit: z.string().nullable(),
  lat: latitudeSchema,
  lon: longitudeSchema,
  street: z.string(),
  postcode: z.string(),
  city: z.string(),
  phone: z.string().nullable(),
  email: z.string().nullable(),
  website: z.string().nullable(),
  isBusiness: z.boolean(),
  wheelchair: wheelchairAccessSchema.nullable(),
  keywords: z.array(z.string()),
  hoursText: z
    .string()
    .nullable()
    .describe('Hours as written, where intervals cannot express them'),
  imageIds: z.array(z.string()),
  updatedAt: z.string(),
  deleted: z.boolean(),
});
export type Place = z.infer<typeof placeSchema>;

const openingHoursSchema = z.object({
  placeId: z.string(),
  weekday: z.int().min(1).max(7).describe('1 is Monday'),
  opens: openingTimeSchema,
  closes: closingTimeSchema,
  note: z.string().nullable(),
});
export type OpeningHours = z.infer<typeof openingHoursSchema>;

const specialHoursSchema = z.object({
  placeId: z.string(),
  startDate: z.iso.date(),
  endDate: z.iso.date().describe('Inclusive'),
  opens: openingTimeSchema.nullable().describe('Null when closed'),
  closes: closingTimeSchema.nullable(),
  note: z.string().nullable(),
});
export type SpecialHours = z.infer<typeof specialHoursSchema>;

const placeImageSchema = z.object({
  id: z.string(),
  placeId: z.string(),
  url: z.string().describe('Immutable; the last path segment is the content hash'),
  byteSize: z.int(),
  width: z.int(),
  height: z.int(),
  thumbnailUrl: z.string(),
  thumbnailByteSize: z.int(),
  caption: z.string().nullable(),
  credit: z.string().nullable(),
});
export type PlaceImage = z.infer<typeof placeImageSchema>;

const utcOffsetSchema = z.object({ startsAt: z.iso.datetime(), offsetMinutes: z.int() });
export type UtcOffset = z.infer<typeof utcOffsetSchema>;

const townSchema = z.object({
  name: z.string(),
  timeZone: z.string(),
  utcOffsets: z.array(utcOffsetSchema).min(1).describe('Offsets of timeZone, in ascending order'),
  bounds: boundsSchema.nullable(),
  center: coordinateSchema.nullable().describe('Where the map opens'),
  operator: z.object({
    name: z.string(),
    address: z.string(),
    phone: z.string().nullable(),
    email: z.string().nullable(),
    website: z.string().nullable(),
  }),
  webGuideUrl: z.string().describe('A place has its page at {webGuideUrl}/places/{id}'),
  privacyPolicyUrl: z.string().nullable(),
  legalNoticeUrl: z.string().nullable(),
});
export type Town = z.infer<typeof townSchema>;

/** Name of the only entry of a `graph` archive. A `tiles` archive holds `{z}/{x}/{y}.png` entries. */
export const GRAPH_ENTRY_NAME = 'graph.bin';

const packageArchiveSchema = z.object({
  kind: z.enum(['tiles', 'graph']),
  theme: z.enum(THEME_NAMES).nullable(),
  url: z.string(),
  byteSize: z.int(),
  sha256: z.string().regex(/^[0-9a-f]{64}$/),
});
export type PackageArchive = z.infer<typeof packageArchiveSchema>;

const offlinePackageSchema = z.object({ archives: z.array(packageArchiveSchema) });
export type OfflinePackage = z.infer<typeof offlinePackageSchema>;

export const contentFeedSchema = z.object({
  contentVersion: z.int().min(0),
  revisionId: z.string().nullable().describe('Null at contentVersion 0'),
  isFullSnapshot: z.boolean(),
  town: townSchema.nullable(),
  categories: z.array(categorySchema),
  places: z.array(placeSchema),
  openingHours: z.array(openingHoursSchema),
  specialHours: z.array(specialHoursSchema),
  images: z.array(placeImageSchema),
  offlinePackage: offlinePackageSchema.nullable(),
});
export type ContentFeed = z.infer<typeof contentFeedSchema>;
