import { z } from 'zod';

export * from './place-input';

export const MAX_IMPORT_SIZE_MB = 20;
export const MAX_IMPORT_BYTE_SIZE = MAX_IMPORT_SIZE_MB * 1024 * 1024;
export const MAX_IMPORT_ROW_COUNT = 50_000;

export const EXPORT_FORMATS = ['csv', 'geojson'] as const;
export type ExportFormat = (typeof EXPORT_FORMATS)[number];

/** The fields to which a column can be mapped, in display order. */
export const IMPORT_FIELD_LABELS = {
  id: 'ID',
  osmId: 'OpenStreetMap ID',
  name: 'Name',
  category: 'Category',
  lat: 'Latitude',
  lon: 'Longitude',
  coordinates: 'Latitude and longitude',
  description: 'Description',
  descriptionCredit: 'Source of the description',
  descriptionLicence: 'Licence of the description',
  streetType: 'Street type',
  street: 'Street',
  houseNumber: 'House number',
  postcode: 'Postcode',
  city: 'City',
  phone: 'Phone',
  email: 'E-mail',
  website: 'Website',
  isBusiness: 'Business',
  wheelchair: 'Wheelchair access',
  keywords: 'Keywords',
  hours: 'Opening hours',
  openDays: 'Open days',
  opens: 'Opening time',
  closes: 'Closing time',
  weeklyHours: 'Weekly hours',
  specialHours: 'Special hours',
  hoursText: 'Hours as text',
} as const;
export type ImportField = keyof typeof IMPORT_FIELD_LABELS;

export const IMPORT_FIELDS = Object.keys(IMPORT_FIELD_LABELS) as ImportField[];
export const importFieldSchema = z.enum(IMPORT_FIELDS);

/** The header of each field's column. Null leaves a field without a column. */
export const columnMappingSchema = z.partialRecord(importFieldSchema, z.string().nullable());
export type ColumnMapping = z.infer<typeof columnMappingSchema>;

export const placeImportOptionsSchema = z.object({
  mapping: columnMappingSchema.optional().describe('Absent fields keep their suggested column'),
  defaultCategoryId: z.string().optional().describe('For new places without a known category'),
});
export type PlaceImportOptions = z.infer<typeof placeImportOptionsSchema>;

const rowNumberSchema = z.int().describe('Spreadsheet row, or GeoJSON feature, counted from 1');

const importIssueSchema = z.object({
  row: rowNumberSchema.nullable().describe('Null when the issue concerns the whole file'),
  field: importFieldSchema.nullable(),
  message: z.string(),
});
export type ImportIssue = z.infer<typeof importIssueSchema>;

const importRowStatusSchema = z.enum(['new', 'changed', 'unchanged', 'rejected']);
export type ImportRowStatus = z.infer<typeof importRowStatusSchema>;

const importRowSchema = z.object({
  row: rowNumberSchema,
  status: importRowStatusSchema,
  name: z.string(),
  placeId: z.string().nullable().describe('Null for a rejected row'),
  categoryId: z.string().nullable(),
  changes: z.array(z.object({ field: importFieldSchema, before: z.string(), after: z.string() })),
});
export type ImportRow = z.infer<typeof importRowSchema>;

/** What an import would do (preview) or has done (result). */
export const placeImportReportSchema = z.object({
  columns: z.array(z.object({ header: z.string(), sampleValues: z.array(z.string()) })),
  mapping: columnMappingSchema.describe('The suggested mapping with the corrections applied'),
  defaultCategoryId: z.string(),
  counts: z.record(importRowStatusSchema, z.int()),
  rows: z.array(importRowSchema),
  errors: z.array(importIssueSchema).describe('Why rows are rejected'),
  warnings: z.array(importIssueSchema),
});
export type PlaceImportReport = z.infer<typeof placeImportReportSchema>;
