import type {
  FormEdit,
  LegalTexts,
  OperatorDetails,
  TownBasics,
  TownBasicsResult,
  TownSettings,
} from '@lookabout/domain';
import type { Database } from '../core/database';
import { enqueueJob } from '../core/job-queue';
import { getHolidayWarning } from '../osm/hours/hours-converter';
import { writeContent } from './content-transaction';
import { applyFormEdit } from './form-edits';
import { assertNoRunningImport } from './map-imports';
import { getTileUrlTemplates } from './tile-storage';
import { findTown, getTown, saveTown } from './town-settings';

export async function findTownSettings(database: Database): Promise<TownSettings | null> {
  const town = await findTown(database);
  return town && { ...town, tileUrlTemplates: await getTileUrlTemplates(database) };
}

/** Creates the town if there is none. */
export function saveTownBasics(
  database: Database,
  edit: FormEdit<TownBasics>,
): Promise<TownBasicsResult> {
  return writeContent(database, async (change) => {
    // An import stores the basics with which it started.
    await assertNoRunningImport(change.transaction);
    const storedTown = await findTown(change.transaction);
    const town = storedTown ? applyFormEdit(storedTown, edit) : edit.fields;
    await saveTown(change, town);
    // Country and region select the holidays in generated hours.
    await enqueueJob(change.transaction, {
      name: 'renew-special-hours',
      payload: {},
      maxAttempts: 1,
    });
    return { holidayWarning: getHolidayWarning(town) };
  });
}

export function saveTownDetails(
  database: Database,
  edit: FormEdit<OperatorDetails | LegalTexts>,
): Promise<void> {
  return writeContent(database, async (change) =>
    saveTown(change, applyFormEdit(await getTown(change.transaction), edit)),
  );
}
