import { z } from 'zod';
import { latitudeSchema, longitudeSchema } from '../content';

export const MAX_EXTRACT_UPLOAD_SIZE_MB = 60;
export const MAX_EXTRACT_UPLOAD_BYTE_SIZE = MAX_EXTRACT_UPLOAD_SIZE_MB * 1_000_000;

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

export interface Progress {
  /** What is being done, in the operator's words: "Drawing the map". */
  stage: string;
  completedCount: number;
  totalCount: number;
}

export interface OsmPlaceCounts {
  createdCount: number;
  updatedCount: number;
  unchangedCount: number;
  /** Places of the extract that the operator has deleted. They stay deleted. */
  skippedCount: number;
  /** Stored places that the extract does not hold. They stay published, listed for review. */
  missingCount: number;
}

export interface OsmImportResult extends OsmPlaceCounts {
  holidayWarning: string | null;
}

export type MapImportStatus =
  | { state: 'running'; progress: Progress }
  | { state: 'succeeded'; result: OsmImportResult }
  | { state: 'failed'; message: string };

/** The import of the latest uploaded OpenStreetMap extract. */
export interface MapImport {
  fileName: string;
  updatedAt: string;
  status: MapImportStatus;
}
