import {
  boundsTextSchema,
  countryCodeSchema,
  timeZoneSchema,
  townNameSchema,
  type Bounds,
  type OsmImportResult,
} from '@lookabout/domain';
import { Command } from 'commander';
import { importOsmExtract } from '../../services/osm-import';
import { getTown } from '../../services/town-settings';
import { resolveCallerPath } from '../caller-path';
import { createOptionParser } from '../option-parser';
import { createProgressPrinter } from '../progress-printer';
import { withDatabase } from '../with-database';

interface CommandOptions {
  name: string;
  timeZone: string;
  country: string;
  region?: string;
  bounds?: Bounds;
  skipTiles?: boolean;
}

function printResult(result: OsmImportResult): void {
  const { createdCount, updatedCount, unchangedCount, skippedCount, missingCount } = result;
  console.log(`Places: ${createdCount} new, ${updatedCount} changed, ${unchangedCount} unchanged.`);
  if (skippedCount > 0) console.log(`Deleted earlier and not restored: ${skippedCount}.`);
  if (missingCount > 0)
    console.log(`No longer in the extract, listed for review in the console: ${missingCount}.`);
  if (result.holidayWarning) console.error(result.holidayWarning);
}

function printDefaultBounds({ west, south, east, north }: Bounds): void {
  console.error(
    `The buildings span ${west},${south},${east},${north}. Pass --bounds to include places beyond them.`,
  );
}

function runImport(filePath: string, { country, ...options }: CommandOptions): Promise<void> {
  return withDatabase(async (database) => {
    const importOptions = { filePath, countryCode: country, ...options };
    printResult(await importOsmExtract(database, importOptions, createProgressPrinter()));
    const { bounds } = await getTown(database);
    if (bounds && !options.bounds) printDefaultBounds(bounds);
  });
}

export const importOsmCommand = new Command('import-osm')
  .description('import places, walking routes and the base map from an OpenStreetMap extract')
  .argument('<file>', '.osm.pbf or .osm file', resolveCallerPath)
  .requiredOption('--name <town>', 'name of the town', createOptionParser(townNameSchema))
  .requiredOption('--time-zone <IANA>', 'such as Europe/Berlin', createOptionParser(timeZoneSchema))
  .requiredOption(
    '--country <code>',
    'ISO 3166-1 code, such as DE',
    createOptionParser(countryCodeSchema),
  )
  .option('--region <state>', 'local name or ISO 3166-2 code of the state, for its holidays')
  .option(
    '--bounds <W,S,E,N>',
    'area to import (default: the extent of the buildings)',
    createOptionParser(boundsTextSchema),
  )
  .option('--skip-tiles', 'keep the current base map; walking routes are still built')
  .action(runImport);
