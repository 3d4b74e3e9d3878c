import type { Bounds } from '@lookabout/domain';
import { Command, InvalidArgumentError } from 'commander';
import type { z } from 'zod';
import {
  boundsTextSchema,
  countryCodeSchema,
  timeZoneSchema,
  townNameSchema,
} from '../../schemas/osm-import';
import { importOsmExtract, type OsmImportResult } from '../../services/osm-import';
import { resolveCallerPath } from '../caller-path';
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

function createOptionParser<Value>(schema: z.ZodType<Value>): (text: string) => Value {
  return (text) => {
    const result = schema.safeParse(text);
    if (!result.success) throw new InvalidArgumentError(`${result.error.issues[0].message}.`);
    return result.data;
  };
}

function printResult(result: OsmImportResult): void {
  const { createdCount, updatedCount, unchangedCount, skippedCount, missingCount } = result;
  console.log(`Places: ${createdCount} new, ${updatedCount} changed, ${unchangedCount} unchanged.`);
  if (skippedCount > 0) console.log(`Deleted earlier and not restored: ${skippedCount}.`);
  if (missingCount > 0)
    console.log(`No longer in the extract, listed for review in the console: ${missingCount}.`);
  if (result.holidayWarning) console.error(result.holidayWarning);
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
  .action(async (filePath: string, { country: countryCode, ...options }: CommandOptions) => {
    const result = await withDatabase((database) =>
      importOsmExtract(database, { filePath, countryCode, ...options }, createProgressPrinter()),
    );
    printResult(result);
  });
