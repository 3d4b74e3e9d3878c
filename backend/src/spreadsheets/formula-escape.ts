/**
 * Matches the cells that a CSV export prefixes with an apostrophe: those that a spreadsheet
 * program would run, and those that already look escaped, so that unescaping is exact.
 */
export const FORMULA_PATTERN = /^'*[=+\-@\t\r]/;

export function unescapeFormula(cell: string): string {
  return cell.startsWith("'") && FORMULA_PATTERN.test(cell) ? cell.slice(1) : cell;
}
