import { z } from 'zod';
import { placeInputSchema, type PlaceInput } from '../place-input';
import { pageNumberSchema } from './paging';
import type { EditablePhoto } from './photos';

/** A place to review is published, but absent from the latest OpenStreetMap extract. */
export const PLACE_STATUSES = ['published', 'review', 'deleted'] as const;
export type PlaceStatus = (typeof PLACE_STATUSES)[number];

export const MISSING_DETAILS = ['photo', 'hours', 'description'] as const;
export type MissingDetail = (typeof MISSING_DETAILS)[number];

/** Also parses the query string of the console's own URL, so an invalid value becomes the default. */
export const placeTableQuerySchema = z.object({
  status: z.enum(PLACE_STATUSES).catch('published'),
  search: z.string().catch(''),
  categoryId: z.string().optional(),
  missing: z.enum(MISSING_DETAILS).optional().catch(undefined),
  sort: z.enum(['name', 'updatedAt']).catch('name'),
  page: pageNumberSchema,
});
export type PlaceTableQuery = z.infer<typeof placeTableQuerySchema>;

export interface PlaceTableRow extends Pick<
  PlaceInput,
  'categoryId' | 'street' | 'postcode' | 'city' | 'keywords'
> {
  id: string;
  /** The name, or the category's name for an unnamed place. */
  title: string;
  statuses: PlaceStatus[];
  missingDetails: MissingDetail[];
  thumbnailUrl: string | null;
  updatedAt: string;
}

export type PlaceCounts = Record<PlaceStatus | MissingDetail, number>;

export interface GuideOverview {
  /** The count for a missing detail is that of published places. */
  placeCounts: PlaceCounts;
  undeliveredMessageCount: number;
}

export interface EditablePlace {
  id: string;
  fields: PlaceInput;
  /** Changes when `fields` change, but not when `photos` do. */
  fieldsHash: string;
  photos: EditablePhoto[];
  deleted: boolean;
  isMissingFromExtract: boolean;
  /** Whether the hours are generated from an imported rule and renewed. An edit ends that. */
  hasGeneratedHours: boolean;
}

export const placeUpdateSchema = placeInputSchema.extend({
  /** The `fieldsHash` of the version that was edited. */
  baseFieldsHash: z.string(),
});
export type PlaceUpdate = z.infer<typeof placeUpdateSchema>;

export const bulkPlaceUpdateSchema = z.object({
  placeIds: z.array(z.string()).min(1),
  changes: z
    .object({
      deleted: z.boolean(),
      isMissingFromExtract: z.literal(false),
      categoryId: placeInputSchema.shape.categoryId,
    })
    .partial(),
});
export type BulkPlaceUpdate = z.infer<typeof bulkPlaceUpdateSchema>;
