import type {
  ColumnMapping,
  ImportIssue,
  ImportRow,
  ImportRowStatus,
  PlaceImportReport,
} from '@lookabout/domain';
import { DEFAULT_CODE_PAGE } from '../core/country-conventions';
import type { Column } from '../spreadsheets/column-mapping';
import { createExcerpt, type CellIssue } from '../spreadsheets/parsed-cells';
import { EXPORT_FIELDS, formatPlaceCells } from '../spreadsheets/place-cells';
import type { Table } from '../spreadsheets/table';
import type { ImportContext, PlannedRow } from './place-import-plan';

const SAMPLE_VALUE_COUNT = 3;
const MAX_LISTED_CATEGORY_COUNT = 10;

/** The replacement character, or UTF-8 that was once read as Windows-1252 ("Ã¼"). */
const DAMAGED_TEXT_PATTERN = /\ufffd|Ã[\u00a1-\u00bfŸ]/;

export interface PlaceFile {
  table: Table;
  columns: Column[];
  mapping: ColumnMapping;
}

function listChanges({ storedRecord, record }: PlannedRow): ImportRow['changes'] {
  if (!storedRecord || !record || record === storedRecord) return [];
  const storedCells = formatPlaceCells(storedRecord);
  const cells = formatPlaceCells(record);
  return EXPORT_FIELDS.filter((field) => storedCells[field] !== cells[field]).map((field) => ({
    field,
    before: storedCells[field],
    after: cells[field],
  }));
}

function getRowStatus({ storedRecord, record }: PlannedRow, hasChanges: boolean): ImportRowStatus {
  if (!record) return 'rejected';
  if (!storedRecord) return 'new';
  return hasChanges ? 'changed' : 'unchanged';
}

function summarizeRow(plannedRow: PlannedRow): ImportRow {
  const { rowNumber, cells, record } = plannedRow;
  const changes = listChanges(plannedRow);
  return {
    row: rowNumber,
    status: getRowStatus(plannedRow, changes.length > 0),
    name: record?.name ?? createExcerpt(cells.name ?? ''),
    placeId: record?.id ?? null,
    categoryId: record?.categoryId ?? null,
    changes,
  };
}

function describeRows(rowNumbers: number[]): string {
  const [first] = rowNumbers;
  return rowNumbers.length === 1
    ? `row ${first}`
    : `${rowNumbers.length} rows, first in row ${first}`;
}

function checkSheets({ sheetName }: Table): CellIssue[] {
  if (sheetName === undefined) return [];
  return [
    { field: null, message: `The workbook has several sheets. Only "${sheetName}" is read.` },
  ];
}

function checkEncoding({ encoding, rows }: Table, { countryCode }: ImportContext): CellIssue[] {
  if (countryCode || encoding !== DEFAULT_CODE_PAGE) return [];
  const sampleCell = rows.flatMap(({ cells }) => cells).find((cell) => /\P{ASCII}/u.test(cell));
  if (!sampleCell) return [];
  const message = `The file is read as Western European text: "${createExcerpt(sampleCell)}". If these letters are wrong, set the town's country first, or save the file as "CSV UTF-8".`;
  return [{ field: null, message }];
}

function checkDamagedText(rows: PlannedRow[]): CellIssue[] {
  const rowNumbers = rows
    .filter(({ cells }) => Object.values(cells).some((cell) => DAMAGED_TEXT_PATTERN.test(cell)))
    .map((row) => row.rowNumber);
  if (rowNumbers.length === 0) return [];
  const message = `Umlauts or accents are damaged in the file itself (${describeRows(rowNumbers)}): it was once saved with the wrong encoding. Get a fresh copy, or correct the texts.`;
  return [{ field: null, message }];
}

function checkCategories(rows: PlannedRow[], context: ImportContext): CellIssue[] {
  const names = new Set(rows.map(({ cells }) => cells.category ?? ''));
  const unknownNames = [...names].filter((name) => name && !context.findCategoryId(name));
  if (unknownNames.length === 0) return [];
  const list = unknownNames
    .slice(0, MAX_LISTED_CATEGORY_COUNT)
    .map((name) => `"${createExcerpt(name)}"`);
  if (unknownNames.length > list.length) list.push(`and ${unknownNames.length - list.length} more`);
  const message = `The guide has no category ${list.join(', ')}. New places get "${context.defaultCategory.name}" instead; existing places keep their category.`;
  return [{ field: 'category', message }];
}

function checkTakenIds(rows: PlannedRow[]): CellIssue[] {
  const rowNumbers = rows
    .filter(({ cells }) => /^\d+$/.test(cells.id ?? ''))
    .filter(({ cells, storedRecord, record }) => !storedRecord && record && record.id !== cells.id)
    .map((row) => row.rowNumber);
  if (rowNumbers.length === 0) return [];
  const message = `Other places in the guide already have these ID numbers (${describeRows(rowNumbers)}). They stay as they are, and the rows add new places.`;
  return [{ field: 'id', message }];
}

function checkRemovedValues(rows: ImportRow[]): CellIssue[] {
  const rowNumbers = rows
    .filter(({ changes }) => changes.some(({ after }) => after === ''))
    .map(({ row }) => row);
  if (rowNumbers.length === 0) return [];
  const message = `The file removes details that the guide has (${describeRows(rowNumbers)}). To keep them, fill in the cells or leave their column out.`;
  return [{ field: null, message }];
}

function listRowIssues(rows: PlannedRow[], kind: 'errors' | 'warnings'): ImportIssue[] {
  return rows.flatMap((row) => row[kind].map((issue) => ({ row: row.rowNumber, ...issue })));
}

export function createImportReport(
  { table, columns, mapping }: PlaceFile,
  plannedRows: PlannedRow[],
  context: ImportContext,
): PlaceImportReport {
  const rows = plannedRows.map(summarizeRow);
  const counts = { new: 0, changed: 0, unchanged: 0, rejected: 0 };
  for (const { status } of rows) counts[status] += 1;

  const fileWarnings = [
    ...checkSheets(table),
    ...checkEncoding(table, context),
    ...checkDamagedText(plannedRows),
    ...checkCategories(plannedRows, context),
    ...checkTakenIds(plannedRows),
    ...checkRemovedValues(rows),
  ].map((issue) => ({ row: null, ...issue }));

  return {
    columns: columns.map(({ header, values }) => ({
      header,
      sampleValues: [...new Set(values)].slice(0, SAMPLE_VALUE_COUNT).map(createExcerpt),
    })),
    mapping,
    defaultCategoryId: context.defaultCategory.id,
    counts,
    rows,
    errors: listRowIssues(plannedRows, 'errors'),
    warnings: [...fileWarnings, ...listRowIssues(plannedRows, 'warnings')],
  };
}
