import type { ImportIssue } from '@lookabout/domain';
import type { PlaceValues } from './place-cells';

const MAX_EXCERPT_LENGTH = 60;

export type CellIssue = Omit<ImportIssue, 'row'>;

export interface ParsedCells {
  edit?: Partial<PlaceValues>;
  /** Any error rejects the row. */
  errors?: CellIssue[];
  warnings?: CellIssue[];
}

export function mergeParsedCells(results: ParsedCells[]): Required<ParsedCells> {
  const merged: Required<ParsedCells> = { edit: {}, errors: [], warnings: [] };
  for (const { edit, errors = [], warnings = [] } of results) {
    Object.assign(merged.edit, edit);
    merged.errors.push(...errors);
    merged.warnings.push(...warnings);
  }
  return merged;
}

/** Returns the start of `cell` on one line. */
export function createExcerpt(cell: string): string {
  const start = cell.slice(0, MAX_EXCERPT_LENGTH).replace(/[\s\p{Cc}\p{Cs}]+/gu, ' ');
  return cell.length > MAX_EXCERPT_LENGTH ? `${start}…` : start;
}
