import type { HoursConverter, PlaceHours } from '../osm/hours/hours-converter';
import { parseCell } from './parse-cell';
import { mergeParsedCells, type ParsedCells } from './parsed-cells';
import { EXPORT_HEADERS, type PlaceCells } from './place-cells';
import type { PlaceRow } from './place-rows';

const SCHEDULE_FIELDS = ['weeklyHours', 'specialHours', 'hoursText'] as const;
const UNUSED_CELL_MESSAGE = `This cell is not used while ${EXPORT_HEADERS.hours} is filled in. Change or empty that cell.`;

/** In OSM syntax "10:00-18:00" includes Sundays; in a list typed by hand it rarely does. */
const TIMES_WITHOUT_DAYS_PATTERN = /^([^\p{L}/]|h|uhr|[ap]m|and|und|et|y|to|bis|[aà])+$/iu;

function convertExpression(
  expression: string,
  storedHours: PlaceHours | null,
  convertHours: HoursConverter,
): PlaceHours {
  const hours = TIMES_WITHOUT_DAYS_PATTERN.test(expression)
    ? { ...convertHours(''), hoursText: expression }
    : convertHours(expression);
  const enteredSpecialHours = storedHours?.hoursExpression === null ? storedHours.specialHours : [];
  if (hours.specialHours.length > 0 || enteredSpecialHours.length === 0) return hours;
  // Without an expression, the renewal of generated hours leaves the operator's special hours alone.
  return { ...hours, specialHours: enteredSpecialHours, hoursExpression: null };
}

function parseScheduleCells(cells: PlaceCells): ParsedCells {
  const results = SCHEDULE_FIELDS.map((field) =>
    cells[field] === undefined ? {} : parseCell(field, cells[field]),
  );
  return mergeParsedCells([...results, { edit: { hoursExpression: cells.hours || null } }]);
}

/**
 * A filled `hours` cell generates the schedule, and the schedule cells apply only without it. The
 * exception is a new place from an export, which keeps the holidays generated for its own town.
 */
export function parseHoursCells(
  { cells, isExported }: PlaceRow,
  changedCells: PlaceCells,
  storedHours: PlaceHours | null,
  convertHours: HoursConverter,
): ParsedCells {
  const changedFields = SCHEDULE_FIELDS.filter((field) => changedCells[field] !== undefined);
  if (changedCells.hours === undefined) {
    if (cells.hours)
      return { warnings: changedFields.map((field) => ({ field, message: UNUSED_CELL_MESSAGE })) };
    return changedFields.length > 0 ? parseScheduleCells(cells) : {};
  }

  const { errors } = parseCell('hoursText', changedCells.hours);
  if (errors) return { errors: errors.map(({ message }) => ({ field: 'hours', message })) };

  const hasSchedule = SCHEDULE_FIELDS.some((field) => cells[field]);
  if (isExported && hasSchedule && !storedHours) return parseScheduleCells(cells);

  const edit = convertExpression(changedCells.hours, storedHours, convertHours);
  return cells.hours ? { edit } : mergeParsedCells([{ edit }, parseScheduleCells(cells)]);
}
