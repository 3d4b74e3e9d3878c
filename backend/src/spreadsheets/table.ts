import { InvalidInputError } from '../core/errors';
import { assertColumnCount, assertRowCount } from './limits';

/** The header is searched among this many non-empty rows. */
export const HEADER_SEARCH_ROW_COUNT = 30;

export interface TableRow {
  /** Counted from 1 as a spreadsheet program does, including title rows and empty rows. */
  rowNumber: number;
  /** Trimmed. A row can have fewer or more cells than the table has headers. */
  cells: string[];
}

export interface Table {
  /** Unique and not empty. */
  headers: string[];
  /** The non-empty rows below the header. */
  rows: TableRow[];
  /** Set when the table is one of several in a workbook. */
  sheetName?: string;
  /** Set for a text file. */
  encoding?: string;
}

export type HeaderPredicate = (cell: string) => boolean;

/** Returns the first of `items` with the highest score. `items` must not be empty. */
export function findHighestScoring<Item>(items: Item[], getScore: (item: Item) => number): Item {
  const scores = items.map(getScore);
  return items[scores.indexOf(Math.max(...scores))];
}

/** Returns the highest number of known headers that one of the first `rows` holds. */
export function countKnownHeaders(rows: TableRow[], isKnownHeader: HeaderPredicate): number {
  const counts = rows
    .slice(0, HEADER_SEARCH_ROW_COUNT)
    .map(({ cells }) => [...new Set(cells)].filter(isKnownHeader).length);
  return Math.max(0, ...counts);
}

/** A title can equal one known header by chance, so a single match loses to a wider row. */
function findHeaderRow(rows: TableRow[], isKnownHeader: HeaderPredicate): TableRow {
  if (countKnownHeaders(rows, isKnownHeader) > 1) {
    return findHighestScoring(rows, (row) => countKnownHeaders([row], isKnownHeader));
  }
  const widths = rows.map(({ cells }) => cells.filter(Boolean).length);
  return rows[widths.findIndex((width) => width > Math.max(...widths) / 2)];
}

export function createUniqueHeaders(cells: string[]): string[] {
  return cells.map((cell, index) => {
    if (cell === '') return `Column ${index + 1}`;
    return cells.indexOf(cell) === index ? cell : `${cell} (column ${index + 1})`;
  });
}

/** Splits non-empty `rows` into header and data, and drops the title rows above the header. */
export function createTable(rows: TableRow[], isKnownHeader: HeaderPredicate): Table {
  if (rows.length === 0) throw new InvalidInputError('The file is empty.');

  const headerRow = findHeaderRow(rows.slice(0, HEADER_SEARCH_ROW_COUNT), isKnownHeader);
  const dataRows = rows.slice(rows.indexOf(headerRow) + 1);
  assertColumnCount(headerRow.cells.length);
  assertRowCount(dataRows.length);
  return { headers: createUniqueHeaders(headerRow.cells), rows: dataRows };
}
