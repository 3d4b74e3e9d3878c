import { readFile, stat } from 'node:fs/promises';
import { dirname, resolve } from 'node:path';
import { eq } from 'drizzle-orm';
import type { Database } from '../core/database';
import { DomainError, InvalidInputError } from '../core/errors';
import type { ProgressListener } from '../core/progress';
import { places } from '../models/place';
import { writeContent } from './content-transaction';
import { readPhotoList, type PhotoListRow } from './photo-list';
import { assertPhotoSize, processPhoto, type ProcessedPhoto } from './photo-processing';
import { attachPhoto } from './place-images';
import { findTown } from './town-settings';

/** The size of the thread pool in which sharp runs. */
const WORKER_COUNT = 4;

interface RowIssue {
  rowNumber: number;
  message: string;
}

export interface ImageImportResult {
  addedCount: number;
  /** Photos that their place already had. Their captions and credits are updated. */
  existingCount: number;
  /** Rows that name no published place. */
  skippedRows: RowIssue[];
  /** Rows whose file is missing or refused. */
  failedRows: RowIssue[];
}

/** Sets the `placeId` of each row that names a published place, and skips the other rows. */
async function resolvePlaces(
  database: Database,
  rows: PhotoListRow[],
): Promise<{ resolvedRows: PhotoListRow[]; skippedRows: RowIssue[] }> {
  const placeRows = await database
    .select({ id: places.id, osmId: places.osmId })
    .from(places)
    .where(eq(places.deleted, false));
  const placeIdsByReference = new Map<string | null, string>();
  for (const { id, osmId } of placeRows) placeIdsByReference.set(id, id).set(osmId, id);

  const resolvedRows: PhotoListRow[] = [];
  const skippedRows: RowIssue[] = [];
  for (const row of rows) {
    const reference = row.placeId || row.osmId;
    const placeId = placeIdsByReference.get(reference);
    if (placeId) {
      resolvedRows.push({ ...row, placeId });
    } else {
      const reason = reference ? `no place has the id "${reference}"` : 'the row names no place';
      skippedRows.push({
        rowNumber: row.rowNumber,
        message: `"${row.file}" is skipped: ${reason}.`,
      });
    }
  }
  return { resolvedRows, skippedRows };
}

async function readPhoto(directory: string, file: string): Promise<ProcessedPhoto> {
  const filePath = resolve(directory, file);
  const stats = await stat(filePath).catch(() => null);
  if (!stats?.isFile()) throw new InvalidInputError(`"${file}" is not a file in ${directory}.`);
  assertPhotoSize(stats.size, file);
  return processPhoto(await readFile(filePath), file);
}

/**
 * Attaches the photos that the CSV file lists, in its order. Each photo is committed on its own,
 * and a second run adds only those that are still missing.
 */
export async function importImages(
  database: Database,
  csvPath: string,
  onProgress: ProgressListener,
): Promise<ImageImportResult> {
  const town = await findTown(database);
  const listedRows = await readPhotoList(csvPath, town?.countryCode);
  const { resolvedRows, skippedRows } = await resolvePlaces(database, listedRows);
  const result: ImageImportResult = {
    addedCount: 0,
    existingCount: 0,
    skippedRows,
    failedRows: [],
  };
  const totalCount = resolvedRows.length;

  for (let completedCount = 0; completedCount < totalCount; completedCount += WORKER_COUNT) {
    onProgress({ stage: 'Importing photos', completedCount, totalCount });
    const rows = resolvedRows.slice(completedCount, completedCount + WORKER_COUNT);
    const outcomes = await Promise.allSettled(
      rows.map(({ file }) => readPhoto(dirname(csvPath), file)),
    );

    for (const [index, outcome] of outcomes.entries()) {
      const { rowNumber, placeId, texts } = rows[index];
      if (outcome.status === 'fulfilled') {
        const { isNew } = await writeContent(database, (change) =>
          attachPhoto(change, placeId, outcome.value, texts),
        );
        result[isNew ? 'addedCount' : 'existingCount'] += 1;
      } else if (outcome.reason instanceof DomainError) {
        result.failedRows.push({ rowNumber, message: outcome.reason.message });
      } else {
        throw outcome.reason;
      }
    }
  }
  return result;
}
