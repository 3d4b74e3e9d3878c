import { buildCategoryTree, type Category } from '@lookabout/domain';
import type { QueryExecutor } from '../core/database';
import { InvalidInputError } from '../core/errors';
import { forEachInTimeSlices } from '../core/time-slices';
import { createHoursConverter } from '../osm/hours/hours-converter';
import { isBusinessCategory } from '../osm/places/place-details';
import { createCategoryLookup } from '../spreadsheets/category-lookup';
import { parseOsmId } from '../spreadsheets/cell-values';
import { parsePlaceRow, type RowContext } from '../spreadsheets/parse-place-row';
import { createExcerpt, type CellIssue } from '../spreadsheets/parsed-cells';
import type { PlaceRow } from '../spreadsheets/place-rows';
import { listAvailableCategories } from './category-records';
import { applyOperatorEdit, type PlaceEdit } from './operator-edits';
import { createPlaceMatcher, type PlaceMatcher } from './place-import-matcher';
import {
  createPlaceRecord,
  listChangedFields,
  loadPlaceRecords,
  normalizeSchedule,
  type PlaceRecord,
} from './place-records';
import { findTown } from './town-settings';

const DEFAULT_CATEGORY_ID = 'sights';

const SURPLUS_CELLS_MESSAGE =
  'This row has more cells than the header. Put text that contains the separator in quotation marks.';
const DELETED_PLACE_MESSAGE =
  'This place was deleted. Restore it in the console first, or remove the row.';

export interface ImportContext extends RowContext {
  storedRecords: PlaceRecord[];
  defaultCategory: Category;
  businessCategoryIds: Set<string>;
}

type PlanningContext = ImportContext & Pick<PlaceMatcher, 'createPlaceId'>;

export interface PlannedRow extends PlaceRow {
  /** Null for a new place. */
  storedRecord: PlaceRecord | null;
  /** The place after the import. Null for a rejected row, and `storedRecord` itself without an edit. */
  record: PlaceRecord | null;
  errors: CellIssue[];
  warnings: CellIssue[];
}

export async function loadImportContext(
  executor: QueryExecutor,
  defaultCategoryId = DEFAULT_CATEGORY_ID,
): Promise<ImportContext> {
  const categories = await listAvailableCategories(executor);
  const tree = buildCategoryTree(categories);
  const defaultCategory = tree.nodesById.get(defaultCategoryId);
  if (!defaultCategory) {
    const rootIds = tree.roots.map(({ id }) => id).join(', ');
    throw new InvalidInputError(
      `There is no category "${defaultCategoryId}". The top-level categories are: ${rootIds}.`,
      'defaultCategoryId',
    );
  }

  const businessCategories = [...tree.nodesById.values()].filter(({ id, pathIds }) =>
    isBusinessCategory(id, pathIds[0]),
  );
  const town = await findTown(executor);
  return {
    storedRecords: await loadPlaceRecords(executor),
    defaultCategory,
    businessCategoryIds: new Set(businessCategories.map(({ id }) => id)),
    bounds: town?.bounds ?? null,
    countryCode: town?.countryCode ?? null,
    findCategoryId: createCategoryLookup(categories),
    convertHours: createHoursConverter(town),
  };
}

/** Returns the defaults to which the `edit` of a new place is applied; the edit has the coordinate. */
function createBaseRecord(row: PlaceRow, edit: PlaceEdit, context: PlanningContext): PlaceRecord {
  const categoryId = context.defaultCategory.id;
  return createPlaceRecord({
    id: context.createPlaceId(row),
    osmId: parseOsmId(row.cells.osmId ?? ''),
    categoryId,
    isBusiness: context.businessCategoryIds.has(edit.categoryId ?? categoryId),
    lat: 0,
    lon: 0,
  });
}

function rejectRow(row: PlaceRow, errors: CellIssue[]): PlannedRow {
  return { ...row, storedRecord: null, record: null, errors, warnings: [] };
}

/** A file without positions can only update places, so an id that matches none is the fault. */
function checkUnknownId({ cells }: PlaceRow): CellIssue[] {
  const field = cells.osmId ? 'osmId' : 'id';
  const id = cells[field];
  if (!id || cells.lat !== undefined || cells.lon !== undefined) return [];
  const message = `No place in the guide has the ID "${createExcerpt(id)}". Correct it, or add a latitude and a longitude to create the place.`;
  return [{ field, message }];
}

function planRow(
  row: PlaceRow,
  storedRecord: PlaceRecord | null,
  context: PlanningContext,
): PlannedRow {
  if (row.hasSurplusCells) return rejectRow(row, [{ field: null, message: SURPLUS_CELLS_MESSAGE }]);
  if (storedRecord?.deleted)
    return rejectRow(row, [{ field: 'name', message: DELETED_PLACE_MESSAGE }]);
  const idErrors = storedRecord ? [] : checkUnknownId(row);
  if (idErrors.length > 0) return rejectRow(row, idErrors);

  const { edit, errors, warnings } = parsePlaceRow(row, storedRecord, context);
  if (errors.length > 0) return rejectRow(row, errors);
  if (Object.keys(edit).length === 0)
    return { ...row, storedRecord, record: storedRecord, errors, warnings };

  const record = applyOperatorEdit(storedRecord ?? createBaseRecord(row, edit, context), edit);
  return {
    ...row,
    storedRecord,
    record: { ...record, ...normalizeSchedule(record) },
    errors,
    warnings,
  };
}

/** A second row for the same place is accepted only if it says nothing new. */
function planRepeatedRow(
  row: PlaceRow,
  earlierRow: PlannedRow,
  context: PlanningContext,
): PlannedRow {
  const { storedRecord, record } = planRow(row, earlierRow.record, context);
  const message = `This is the same place as row ${earlierRow.rowNumber}`;
  if (!storedRecord || !record || listChangedFields(storedRecord, record).length > 0) {
    return rejectRow(row, [
      { field: 'name', message: `${message}, with other details. Merge the two.` },
    ]);
  }
  const warnings: CellIssue[] = [{ field: 'name', message: `${message}. It is imported once.` }];
  return { ...row, storedRecord, record: storedRecord, errors: [], warnings };
}

export async function planRows(
  rows: PlaceRow[],
  importContext: ImportContext,
): Promise<PlannedRow[]> {
  const matcher = createPlaceMatcher(importContext.storedRecords, rows);
  const context = { ...importContext, createPlaceId: matcher.createPlaceId };
  const rowsByPlaceId = new Map<string, PlannedRow>();
  const plannedRows: PlannedRow[] = [];

  await forEachInTimeSlices(rows, (row) => {
    const match = matcher.findPlace(row) ?? null;
    const earlierRow = match && rowsByPlaceId.get(match.id);
    const plannedRow = earlierRow
      ? planRepeatedRow(row, earlierRow, context)
      : planRow(row, match, context);

    if (plannedRow.record && !earlierRow) rowsByPlaceId.set(plannedRow.record.id, plannedRow);
    if (plannedRow.record && !match) matcher.addPlace(plannedRow.record);
    plannedRows.push(plannedRow);
  });
  return plannedRows;
}
