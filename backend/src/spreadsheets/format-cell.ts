import { MINUTE_MS } from '@lookabout/domain';

/** A spreadsheet stores a time of day as a date on its epoch, which is in 1899 or 1904. */
const LAST_EPOCH_YEAR = 1904;

function formatDate(date: Date): string {
  const isoText = new Date(Math.round(date.getTime() / MINUTE_MS) * MINUTE_MS).toISOString();
  return date.getUTCFullYear() <= LAST_EPOCH_YEAR ? isoText.slice(11, 16) : isoText.slice(0, 10);
}

/** Returns a typed value of a workbook, a GeoJSON feature or a place as the text of a cell. */
export function formatCell(value: unknown): string {
  if (value === null || value === undefined) return '';
  if (typeof value === 'string') return value.replace(/\r\n?/g, '\n').trim();
  if (value instanceof Date) return formatDate(value);
  if (Array.isArray(value)) return value.map(formatCell).join('; ');
  return JSON.stringify(value);
}
