import { Readable } from 'node:stream';
import type JSZip from 'jszip';
import { LimitExceededError } from '../core/errors';
import { assertColumnCount, assertRowCount } from './limits';
import { HEADER_SEARCH_ROW_COUNT } from './table';

const MAX_INFLATED_SIZE_MB = 100;
const MAX_EXCEL_ROW_NUMBER = 1_048_576;
const LETTER_COUNT = 26;

/** The `r` attribute of a row ("7") or a cell ("B7"), and the rest of its tag. */
const REFERENCE_PATTERN = /\sr=["']([A-Z]*)(\d+)["']([^<>]*)/g;

async function inflateEntry(entry: JSZip.JSZipObject, maxByteSize: number): Promise<Buffer> {
  const chunks: Buffer[] = [];
  let byteSize = 0;
  for await (const chunk of new Readable().wrap(entry.nodeStream()) as AsyncIterable<Buffer>) {
    chunks.push(chunk);
    byteSize += chunk.length;
    if (byteSize > maxByteSize) {
      throw new LimitExceededError(
        `The workbook holds more than ${MAX_INFLATED_SIZE_MB} MB of data. Copy the places into a new workbook, or split it.`,
      );
    }
  }
  return Buffer.concat(chunks);
}

function parseColumnNumber(letters: string): number {
  return [...letters].reduce(
    (number, letter) => number * LETTER_COUNT + letter.charCodeAt(0) - 'A'.charCodeAt(0) + 1,
    0,
  );
}

/** Rows and cells that are formatted but empty do not count. */
function assertSheetSize(sheetXml: string): void {
  for (const [, letters, digits, tagEnd] of sheetXml.matchAll(REFERENCE_PATTERN)) {
    const rowNumber = Number(digits);
    const hasValue = letters !== '' && !tagEnd.endsWith('/');
    if (!hasValue && rowNumber <= MAX_EXCEL_ROW_NUMBER) continue;
    assertRowCount(rowNumber - HEADER_SEARCH_ROW_COUNT);
    assertColumnCount(parseColumnNumber(letters));
  }
}

/**
 * read-excel-file inflates every XML entry and allocates rows × columns cells, so a small file
 * could exhaust the memory.
 */
export async function assertWorkbookSize(workbook: JSZip): Promise<void> {
  let remainingByteSize = MAX_INFLATED_SIZE_MB * 1024 * 1024;
  for (const entry of workbook.file(/\.(xml|rels)$/)) {
    const content = await inflateEntry(entry, remainingByteSize);
    remainingByteSize -= content.length;
    if (content.includes('sheetData')) assertSheetSize(content.toString('latin1'));
  }
}
