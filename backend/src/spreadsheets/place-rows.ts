import {
  IMPORT_FIELDS,
  normalizeSearchText,
  type ColumnMapping,
  type ImportField,
} from '@lookabout/domain';
import { isHouseNumberFirst } from '../core/country-conventions';
import { cleanText } from './clean-text';
import { isLongitudeFirst, splitCoordinatePair } from './coordinates';
import { hasExportHeaders, type PlaceCells } from './place-cells';
import type { Table } from './table';

const MULTILINE_FIELDS: ImportField[] = ['description', 'keywords', 'hours', 'hoursText'];

type MappedCells = Partial<Record<ImportField, string>>;

export interface PlaceRow {
  rowNumber: number;
  cells: PlaceCells;
  /** An export wrote the row, so its cells are taken literally. */
  isExported: boolean;
  /** Usually caused by an unquoted delimiter, which shifts the cells after it. */
  hasSurplusCells: boolean;
}

function joinCells(cells: (string | undefined)[], separator: string): string {
  return [...new Set(cells)].filter(Boolean).join(separator);
}

function startsOrEndsWithWords(text: string, words: string): boolean {
  const [paddedText, paddedWords] = [text, words].map((part) => ` ${normalizeSearchText(part)} `);
  return paddedText.startsWith(paddedWords) || paddedText.endsWith(paddedWords);
}

/** Adds the street type and the house number, unless the street cell already has them. */
function composeStreet(
  { streetType = '', street, houseNumber = '' }: MappedCells,
  isNumberFirst: boolean,
): PlaceCells {
  if (!street) return {};
  const [type, number] = [streetType, houseNumber.replace(/\.0$/, '')].map((part) =>
    part && startsOrEndsWithWords(street, part) ? '' : part,
  );
  return {
    street: joinCells(isNumberFirst ? [number, type, street] : [type, street, number], ' '),
  };
}

/** Overpass writes "way/123" as the id of a feature. */
function composeIds({ id, osmId }: MappedCells): PlaceCells {
  return !osmId && /^(node|way|relation)\/\d+$/.test(id ?? '') ? { id: undefined, osmId: id } : {};
}

function composeCoordinate(
  { lat, lon, coordinates }: MappedCells,
  isLonFirst: boolean,
): PlaceCells {
  if (coordinates === undefined || (lat && lon)) return {};
  return splitCoordinatePair(coordinates, isLonFirst) ?? { lat: coordinates, lon: '' };
}

/** A credit applies only to the description in the same row. */
function composeCredit({
  description,
  descriptionCredit,
  descriptionLicence,
}: MappedCells): PlaceCells {
  if (descriptionCredit === undefined && descriptionLicence === undefined) return {};
  const credit = joinCells([descriptionCredit, descriptionLicence], ', ');
  return { descriptionCredit: description && credit };
}

/** Times without days, or with a note that qualifies them, are never read as exact hours. */
function composeHours(cells: MappedCells): PlaceCells {
  const { hours, openDays, opens, closes, hoursText, weeklyHours } = cells;
  const hasHoursColumn = [hours, openDays, opens, closes].some((cell) => cell !== undefined);
  if (!hasHoursColumn || weeklyHours !== undefined) return {};

  const times = opens || closes ? `${opens ?? ''}-${closes ?? ''}` : '';
  const dailyHours = joinCells([openDays, times], ' ');
  const text = joinCells([dailyHours, hours, hoursText], '\n');
  const isComplete = text === hours || (text === dailyHours && openDays && opens && closes);
  return text && isComplete
    ? { hours: text, hoursText: undefined }
    : { hours: '', weeklyHours: '', hoursText: text };
}

function cleanCell(field: ImportField, cell: string): string {
  const text = cleanText(cell);
  return MULTILINE_FIELDS.includes(field) ? text : text.replace(/\n+/g, ' ');
}

/** Rewrites each row of `table` in the columns of an export. */
export function readPlaceRows(
  { headers, rows }: Table,
  mapping: ColumnMapping,
  countryCode: string | null,
): PlaceRow[] {
  const getColumnIndex = (field: ImportField): number => headers.indexOf(mapping[field] ?? '');
  const columns = IMPORT_FIELDS.map((field) => ({ field, index: getColumnIndex(field) })).filter(
    ({ index }) => index >= 0,
  );
  const isExport = hasExportHeaders(headers);
  const isNumberFirst = countryCode
    ? isHouseNumberFirst(countryCode)
    : getColumnIndex('houseNumber') < getColumnIndex('street');
  const isLonFirst = isLongitudeFirst(mapping.coordinates ?? '');

  const composeCells = (cells: MappedCells): PlaceCells => ({
    ...cells,
    ...composeIds(cells),
    ...composeCoordinate(cells, isLonFirst),
    ...composeStreet(cells, isNumberFirst),
    ...composeCredit(cells),
    ...composeHours(cells),
    keywords: cells.keywords?.replace(/[,|、]/g, ';'),
  });

  return rows.map((row) => {
    const isExported = isExport && Boolean(row.cells[getColumnIndex('id')]);
    const cells: MappedCells = {};
    for (const { field, index } of columns) {
      const cell = row.cells[index] ?? '';
      cells[field] = isExported ? cell : cleanCell(field, cell);
    }
    return {
      rowNumber: row.rowNumber,
      cells: isExported ? cells : composeCells(cells),
      isExported,
      hasSurplusCells: row.cells.slice(headers.length).some(Boolean),
    };
  });
}
