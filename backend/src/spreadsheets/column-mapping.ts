import { IMPORT_FIELDS, type ColumnMapping, type ImportField } from '@lookabout/domain';
import { InvalidInputError } from '../core/errors';
import { parseYesOrNo } from './cell-values';
import { parseDegrees, splitCoordinatePair } from './coordinates';
import { matchHeader, type HeaderMatch } from './header-matching';
import type { Table } from './table';

const SAMPLE_ROW_COUNT = 200;
const MAX_SAMPLE_LENGTH = 300;
const MIN_PROSE_WORD_COUNT = 10;
const WEB_PAGE_PATTERN = /^(https?:\/\/|www\.)(?!\S*\.(jpe?g|png|gif|webp|svg)\b)\S+$/i;
const INTERNAL_NOTE_PATTERN = /note|notiz|comment|kommentar|merkung|remar|observa|intern/i;

export interface Column {
  header: string;
  index: number;
  /** The start of each non-empty cell of the first rows. */
  values: string[];
}

interface Candidate extends HeaderMatch {
  column: Column;
  isPlausible: boolean;
}

const isDegrees = (value: string): boolean => Math.abs(parseDegrees(value)) <= 180;

/** Tell apart columns with similar headers, such as projected and geographic coordinates. */
const VALUE_PREDICATES: Partial<Record<ImportField, (value: string) => boolean>> = {
  lat: isDegrees,
  lon: isDegrees,
  coordinates: (value) => splitCoordinatePair(value) !== null,
  website: (value) => /^[^/\s@]+(:\/\/|\.)[^@]*$/.test(value),
  email: (value) => value.includes('@'),
  isBusiness: (value) => parseYesOrNo(value) !== undefined,
};

/** Recognize a column by its values alone, when no header names the field. */
const COLUMN_PREDICATES: Partial<Record<ImportField, (column: Column) => boolean>> = {
  website: (column) => matchesMostValues(column, (value) => WEB_PAGE_PATTERN.test(value)),
  description: (column) =>
    !INTERNAL_NOTE_PATTERN.test(column.header) &&
    matchesMostValues(column, (value) => value.split(/\s+/).length >= MIN_PROSE_WORD_COUNT),
};

function matchesMostValues({ values }: Column, predicate: (value: string) => boolean): boolean {
  return values.length > 0 && values.filter(predicate).length >= values.length / 2;
}

export function listColumns({ headers, rows }: Table): Column[] {
  const sampleRows = rows.slice(0, SAMPLE_ROW_COUNT);
  return headers.map((header, index) => ({
    header,
    index,
    values: sampleRows.map((row) => row.cells[index]?.slice(0, MAX_SAMPLE_LENGTH)).filter(Boolean),
  }));
}

function listCandidates(column: Column): Candidate[] {
  return matchHeader(column.header).map((match) => ({
    ...match,
    column,
    isPlausible: matchesMostValues(column, VALUE_PREDICATES[match.field] ?? Boolean),
  }));
}

/**
 * An exact header keeps its field despite wrong values, so that each row reports its own. Headers
 * such as "Location" and "Business" have other meanings, so their values must agree.
 */
function isUsable({ field, isPlausible, isWholeHeader }: Candidate): boolean {
  return isPlausible || (isWholeHeader && field !== 'coordinates' && field !== 'isBusiness');
}

function compareCandidates(a: Candidate, b: Candidate): number {
  return (
    Number(b.isPlausible) - Number(a.isPlausible) ||
    Number(b.isWholeHeader) - Number(a.isWholeHeader) ||
    a.rank - b.rank
  );
}

/** Whether another description column is filled in more than twice as many rows. */
function isSparseDescription({ field, column }: Candidate, candidates: Candidate[]): boolean {
  return (
    field === 'description' &&
    candidates.some(
      (other) => other.field === field && other.column.values.length > 2 * column.values.length,
    )
  );
}

/** "No." is a house number beside the street, and a row counter in the first column. */
function isRowCounter({ field, column }: Candidate): boolean {
  return field === 'houseNumber' && column.index === 0;
}

function assertHeadersExist(mapping: ColumnMapping, headers: string[]): void {
  for (const [field, header] of Object.entries(mapping)) {
    if (header === null || headers.includes(header)) continue;
    throw new InvalidInputError(
      `The file has no column "${header}". Its columns are: ${headers.join(', ')}.`,
      field,
    );
  }
}

/** Completes `corrections` with a suggested column for every other field that has one. */
export function suggestMapping(columns: Column[], corrections: ColumnMapping = {}): ColumnMapping {
  assertHeadersExist(
    corrections,
    columns.map((column) => column.header),
  );
  const mapping = { ...corrections };
  const assignColumn = (field: ImportField, { header }: Column): void => {
    const isAvailable = mapping[field] === undefined && !Object.values(mapping).includes(header);
    if (isAvailable) mapping[field] = header;
  };

  const candidates = columns.flatMap(listCandidates).filter(isUsable).sort(compareCandidates);
  for (const candidate of candidates) {
    if (isSparseDescription(candidate, candidates) || isRowCounter(candidate)) continue;
    assignColumn(candidate.field, candidate.column);
  }

  const maxValueCount = Math.max(...columns.map(({ values }) => values.length));
  for (const column of columns.filter(({ values }) => values.length >= maxValueCount / 2)) {
    const field = IMPORT_FIELDS.find((key) => COLUMN_PREDICATES[key]?.(column));
    if (field) assignColumn(field, column);
  }
  return mapping;
}
