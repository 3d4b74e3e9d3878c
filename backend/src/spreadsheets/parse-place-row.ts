import type { Bounds } from '@lookabout/domain';
import type { HoursConverter } from '../osm/hours/hours-converter';
import type { CategoryLookup } from './category-lookup';
import { parseOsmId, restorePostcode } from './cell-values';
import { parseCell, type ValueField } from './parse-cell';
import { parseCoordinateCells } from './parse-coordinate-cells';
import { parseHoursCells } from './parse-hours-cells';
import { createExcerpt, mergeParsedCells, type ParsedCells } from './parsed-cells';
import {
  EXPORT_FIELDS,
  formatPlaceCells,
  type ExportablePlace,
  type ExportField,
  type PlaceCells,
} from './place-cells';
import type { PlaceRow } from './place-rows';

/** The fields whose value depends on no other cell. */
const INDEPENDENT_FIELDS: ValueField[] = [
  'name',
  'description',
  'descriptionCredit',
  'street',
  'postcode',
  'city',
  'phone',
  'email',
  'website',
  'isBusiness',
  'wheelchair',
  'keywords',
];

/** An empty cell removes the value of any other field. */
const REQUIRED_FIELDS: ExportField[] = ['name', 'category', 'isBusiness'];

export interface RowContext {
  bounds: Bounds | null;
  countryCode: string | null;
  findCategoryId: CategoryLookup;
  convertHours: HoursConverter;
}

/** A cell that holds the stored value is not validated, so it can never reject its row. */
function selectChangedCells(cells: PlaceCells, storedPlace: ExportablePlace | null): PlaceCells {
  const storedCells = storedPlace && formatPlaceCells(storedPlace);
  const changedCells: PlaceCells = {};
  for (const field of EXPORT_FIELDS) {
    const isSkipped = cells[field] === '' && REQUIRED_FIELDS.includes(field);
    if (!isSkipped && cells[field] !== (storedCells?.[field] ?? ''))
      changedCells[field] = cells[field];
  }
  return changedCells;
}

function parseCategoryCell({ category }: PlaceCells, findCategoryId: CategoryLookup): ParsedCells {
  const categoryId = category && findCategoryId(category);
  return categoryId ? { edit: { categoryId } } : {};
}

function checkOsmId({ osmId }: PlaceCells): ParsedCells {
  if (!osmId || parseOsmId(osmId)) return {};
  const message = `"${createExcerpt(osmId)}" is left out. Enter the type and the number, such as way/123456.`;
  return { warnings: [{ field: 'osmId', message }] };
}

/** An export also holds the places that have no name of their own, such as toilets. */
function checkNewPlaceName({ cells, isExported }: PlaceRow): ParsedCells {
  return cells.name || isExported
    ? {}
    : { errors: [{ field: 'name', message: 'A new place needs a name.' }] };
}

/** Returns the edit that `row` makes to `storedPlace`, which is null for a new place. */
export function parsePlaceRow(
  row: PlaceRow,
  storedPlace: ExportablePlace | null,
  { bounds, countryCode, findCategoryId, convertHours }: RowContext,
): Required<ParsedCells> {
  const cells = selectChangedCells(row.cells, storedPlace);
  cells.postcode &&= restorePostcode(cells.postcode, countryCode);

  return mergeParsedCells([
    storedPlace ? {} : checkNewPlaceName(row),
    checkOsmId(cells),
    parseCategoryCell(cells, findCategoryId),
    parseCoordinateCells(row.cells, storedPlace, bounds),
    ...INDEPENDENT_FIELDS.map((field) =>
      cells[field] === undefined ? {} : parseCell(field, cells[field]),
    ),
    parseHoursCells(row, cells, storedPlace, convertHours),
  ]);
}
