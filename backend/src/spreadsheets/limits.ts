import { MAX_IMPORT_BYTE_SIZE, MAX_IMPORT_ROW_COUNT, MAX_IMPORT_SIZE_MB } from '@lookabout/domain';
import { LimitExceededError } from '../core/errors';

const MAX_COLUMN_COUNT = 500;

export function assertFileSize(byteSize: number): void {
  if (byteSize <= MAX_IMPORT_BYTE_SIZE) return;
  throw new LimitExceededError(
    `The file is larger than ${MAX_IMPORT_SIZE_MB} MB. Split it into smaller files.`,
  );
}

export function assertRowCount(rowCount: number): void {
  if (rowCount <= MAX_IMPORT_ROW_COUNT) return;
  throw new LimitExceededError(
    `The file has more than ${MAX_IMPORT_ROW_COUNT.toLocaleString('en')} rows. Split it into smaller files.`,
  );
}

export function assertColumnCount(columnCount: number): void {
  if (columnCount <= MAX_COLUMN_COUNT) return;
  throw new LimitExceededError(
    `The file has more than ${MAX_COLUMN_COUNT} columns. Remove those that the guide does not need.`,
  );
}
