import type { LegalTexts, OperatorDetails, TownBasics, TownSettings } from '@lookabout/domain';
import type { Database } from '../core/database';
import { writeContent } from './content-transaction';
import { assertNoRunningImport } from './map-imports';
import { getTileUrlTemplates } from './tile-storage';
import { findTown, getTown, saveTown } from './town-settings';

export async function findTownSettings(database: Database): Promise<TownSettings | null> {
  const town = await findTown(database);
  return town && { ...town, tileUrlTemplates: await getTileUrlTemplates(database) };
}

/** Creates the town if there is none. */
export function saveTownBasics(database: Database, basics: TownBasics): Promise<void> {
  return writeContent(database, async (change) => {
    // An import stores the basics with which it started.
    await assertNoRunningImport(change.transaction);
    await saveTown(change, basics);
  });
}

export function saveTownDetails(
  database: Database,
  details: OperatorDetails | LegalTexts,
): Promise<void> {
  return writeContent(database, async (change) =>
    saveTown(change, { ...(await getTown(change.transaction)), ...details }),
  );
}
