import type { PlaceImportOptions, PlaceImportReport } from '@lookabout/domain';
import type { Database, QueryExecutor } from '../core/database';
import { InvalidInputError } from '../core/errors';
import { listColumns, suggestMapping } from '../spreadsheets/column-mapping';
import { isPlaceHeader } from '../spreadsheets/header-matching';
import { readPlaceRows } from '../spreadsheets/place-rows';
import { readTable, type ImportFile } from '../spreadsheets/read-table';
import { ensureBuiltInCategories } from './category-records';
import { writeContent } from './content-transaction';
import { loadImportContext, planRows } from './place-import-plan';
import { createImportReport, type PlaceFile } from './place-import-report';
import { savePlaceRecords, type PlaceRecord } from './place-records';
import { findTown } from './town-settings';

export interface PlaceImportResult {
  report: PlaceImportReport;
  /** The places of the accepted rows, in file order. */
  records: PlaceRecord[];
}

async function readPlaceFile(
  database: Database,
  file: ImportFile,
  options: PlaceImportOptions,
): Promise<PlaceFile> {
  const town = await findTown(database);
  const table = await readTable(file, isPlaceHeader, town?.countryCode);
  const columns = listColumns(table);
  const mapping = suggestMapping(columns, options.mapping);
  if (table.rows.length === 0) throw new InvalidInputError('The file has no rows with places.');
  return { columns, mapping, table };
}

async function planImport(
  executor: QueryExecutor,
  placeFile: PlaceFile,
  options: PlaceImportOptions,
): Promise<PlaceImportResult> {
  const context = await loadImportContext(executor, options.defaultCategoryId);
  const rows = readPlaceRows(placeFile.table, placeFile.mapping, context.countryCode);
  const plannedRows = await planRows(rows, context);
  return {
    report: createImportReport(placeFile, plannedRows, context),
    records: [...new Set(plannedRows.flatMap(({ record }) => record ?? []))],
  };
}

/** Returns what `importPlaces` would do with the same arguments, and stores nothing. */
export async function previewPlaceImport(
  database: Database,
  file: ImportFile,
  options: PlaceImportOptions = {},
): Promise<PlaceImportResult> {
  return planImport(database, await readPlaceFile(database, file, options), options);
}

/** Stores the accepted rows of `file` in one content version. Rejected rows do not prevent that. */
export async function importPlaces(
  database: Database,
  file: ImportFile,
  options: PlaceImportOptions = {},
): Promise<PlaceImportResult> {
  const placeFile = await readPlaceFile(database, file, options);
  return writeContent(database, async (change) => {
    const { report, records } = await planImport(change.transaction, placeFile, options);
    const changedIds = new Set(
      report.rows
        .filter(({ status }) => status === 'new' || status === 'changed')
        .map(({ placeId }) => placeId),
    );
    const changedRecords = records.filter(({ id }) => changedIds.has(id));
    if (changedRecords.length === 0) return { report, records };

    await ensureBuiltInCategories(
      change,
      changedRecords.map((record) => record.categoryId),
    );
    const savedRecords = await savePlaceRecords(change, changedRecords);
    const savedRecordsById = new Map(savedRecords.map((record) => [record.id, record]));
    return { report, records: records.map((record) => savedRecordsById.get(record.id) ?? record) };
  });
}
