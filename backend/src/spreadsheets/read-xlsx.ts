import JSZip from 'jszip';
import readWorkbook, { type Sheet } from 'read-excel-file/node';
import { DomainError, InvalidInputError } from '../core/errors';
import { formatCell } from './format-cell';
import {
  countKnownHeaders,
  createTable,
  findHighestScoring,
  type HeaderPredicate,
  type Table,
  type TableRow,
} from './table';
import { applyDigitFormats } from './xlsx-digit-formats';
import { assertWorkbookSize } from './xlsx-limits';

async function readSheets(bytes: Buffer): Promise<Sheet[]> {
  try {
    const workbook = await JSZip.loadAsync(bytes);
    await assertWorkbookSize(workbook);
    await applyDigitFormats(workbook);
    // With their own compression method, unchanged entries are copied without being inflated.
    return await readWorkbook(
      await workbook.generateAsync({
        type: 'nodebuffer',
        compression: 'DEFLATE',
        compressionOptions: { level: 1 },
      }),
    );
  } catch (error) {
    if (error instanceof DomainError) throw error;
    throw new InvalidInputError(
      'The file cannot be read as an Excel workbook. Save it again as .xlsx, without a password.',
    );
  }
}

function listFilledRows({ data }: Sheet): TableRow[] {
  return data
    .map((values, index) => ({ rowNumber: index + 1, cells: values.map(formatCell) }))
    .filter(({ cells }) => cells.some(Boolean));
}

/** Reads the sheet with the most known headers. */
export async function readXlsx(bytes: Buffer, isKnownHeader: HeaderPredicate): Promise<Table> {
  const sheets = (await readSheets(bytes))
    .map((sheet) => ({ name: sheet.sheet, rows: listFilledRows(sheet) }))
    .filter(({ rows }) => rows.length > 0);
  if (sheets.length <= 1) return createTable(sheets.at(0)?.rows ?? [], isKnownHeader);

  const sheet = findHighestScoring(sheets, ({ rows }) => countKnownHeaders(rows, isKnownHeader));
  return { ...createTable(sheet.rows, isKnownHeader), sheetName: sheet.name };
}
