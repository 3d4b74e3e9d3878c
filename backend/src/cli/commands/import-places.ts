import { readFile, stat } from 'node:fs/promises';
import { basename } from 'node:path';
import {
  groupBy,
  IMPORT_FIELDS,
  importFieldSchema,
  placeSchema,
  type ColumnMapping,
  type ImportIssue,
  type PlaceImportReport,
} from '@lookabout/domain';
import { Command, InvalidArgumentError } from 'commander';
import type { Database } from '../../core/database';
import { loadFeedImages } from '../../services/feed-files';
import {
  importPlaces,
  previewPlaceImport,
  type PlaceImportResult,
} from '../../services/place-import';
import { flattenSchedules } from '../../services/place-records';
import { findTown } from '../../services/town-settings';
import { assertFileSize } from '../../spreadsheets/limits';
import { resolveCallerPath } from '../caller-path';
import { withDatabase } from '../with-database';

const NO_TOWN_NOTICE =
  'There is no town yet, so the web guide shows no places. Name it at /admin, or run import-osm.';

interface CommandOptions {
  dryRun?: boolean;
  json?: boolean;
  category?: string;
  column?: ColumnMapping;
}

function addColumnOption(value: string, mapping: ColumnMapping = {}): ColumnMapping {
  const [name, ...headerParts] = value.split('=');
  const { data: field } = importFieldSchema.safeParse(name);
  if (!field || headerParts.length === 0) {
    throw new InvalidArgumentError(
      `Expected <field>=<header>. Fields: ${IMPORT_FIELDS.join(', ')}.`,
    );
  }
  return { ...mapping, [field]: headerParts.join('=').trim() || null };
}

function formatIssue(label: string, { row, field, message }: ImportIssue): string {
  if (row === null) return `${label}: ${message}`;
  return `${label}, row ${row}${field ? ` (${field})` : ''}: ${message}`;
}

function formatReport(report: PlaceImportReport): string {
  const { columns, mapping, rows, counts } = report;
  const columnLines = columns.map(({ header }) => {
    const field = IMPORT_FIELDS.find((key) => mapping[key] === header);
    return `Column "${header}": ${field ?? 'not used'}`;
  });
  const changeLines = rows
    .filter(({ status }) => status === 'changed')
    .map(
      ({ row, name, changes }) =>
        `Changed, row ${row} (${name}): ${changes.map(({ field }) => field).join(', ')}`,
    );
  return [
    ...columnLines,
    ...changeLines,
    ...report.warnings.map((issue) => formatIssue('Warning', issue)),
    ...report.errors.map((issue) => formatIssue('Rejected', issue)),
    `${counts.new} new, ${counts.changed} changed, ${counts.unchanged} unchanged, ${counts.rejected} rejected.`,
  ].join('\n');
}

async function formatJson(
  database: Database,
  { report, records }: PlaceImportResult,
): Promise<string> {
  // Image URLs are not printed, so they need no base URL.
  const images = await loadFeedImages(
    database,
    records.map(({ id }) => id),
    '',
  );
  const imagesByPlaceId = groupBy(images, (image) => image.placeId);
  const places = records.map((record) =>
    placeSchema.parse({
      ...record,
      imageIds: imagesByPlaceId.get(record.id)?.map(({ id }) => id) ?? [],
      updatedAt: record.updatedAt.toISOString(),
    }),
  );
  const { errors, warnings, counts } = report;
  return JSON.stringify(
    { places, errors, warnings, counts, ...flattenSchedules(records) },
    null,
    2,
  );
}

async function runImport(filePath: string, options: CommandOptions): Promise<void> {
  assertFileSize((await stat(filePath)).size);
  const file = { name: basename(filePath), bytes: await readFile(filePath) };
  const processFile = options.dryRun ? previewPlaceImport : importPlaces;

  await withDatabase(async (database) => {
    const result = await processFile(database, file, {
      mapping: options.column,
      defaultCategoryId: options.category,
    });
    console.log(options.json ? await formatJson(database, result) : formatReport(result.report));
    if (options.dryRun && !options.json) console.log('Dry run: nothing was stored.');
    if (!options.dryRun && !(await findTown(database))) console.error(NO_TOWN_NOTICE);
    if (result.report.errors.length > 0) process.exitCode = 1;
  });
}

export const importPlacesCommand = new Command('import-places')
  .description('add and update places from a CSV, XLSX or GeoJSON file')
  .argument('<file>', 'a .csv, .xlsx or .geojson file', resolveCallerPath)
  .option('--dry-run', 'show what would change, and store nothing')
  .option('--json', 'print the accepted places and the errors as JSON')
  .option('--category <id>', 'category of new places without a known one (default: sights)')
  .option(
    '--column <field=header>',
    'read a field from this column, or from none; repeatable',
    addColumnOption,
  )
  .addHelpText(
    'after',
    '\nValid rows are stored even if others are rejected; the exit code is then 1.',
  )
  .action(runImport);
