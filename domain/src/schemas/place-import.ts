import { z } from 'zod';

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
const columnMappingSchema = z.partialRecord(importFieldSchema, z.string().nullable());
export type ColumnMapping = z.infer<typeof columnMappingSchema>;

export const placeImportOptionsSchema = z.object({
  mapping: columnMappingSchema.optional().describe('Absent fields keep their suggested column'),
  defaultCategoryId: z.string().optional().describe('For new places without a known category'),
});
export type PlaceImportOptions = z.infer<typeof placeImportOptionsSchema>;

export interface ImportIssue {
  /** Counted as in `ImportRow`. Null when the issue concerns the whole file. */
  row: number | null;
  field: ImportField | null;
  message: string;
}

export type ImportRowStatus = 'new' | 'changed' | 'unchanged' | 'rejected';

export interface ImportRow {
  /** The spreadsheet row or GeoJSON feature, counted from 1. */
  row: number;
  status: ImportRowStatus;
  name: string;
  /** Null for a rejected row. */
  placeId: string | null;
  categoryId: string | null;
  changes: { field: ImportField; before: string; after: string }[];
}

/** What an import would do (preview) or has done (result). */
export interface PlaceImportReport {
  columns: { header: string; sampleValues: string[] }[];
  /** The suggested mapping with the corrections applied. */
  mapping: ColumnMapping;
  defaultCategoryId: string;
  counts: Record<ImportRowStatus, number>;
  rows: ImportRow[];
  /** Why rows are rejected. */
  errors: ImportIssue[];
  warnings: ImportIssue[];
}
