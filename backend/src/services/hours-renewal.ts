import type { Database } from '../core/database';
import { createHoursConverter } from '../osm/hours/hours-converter';
import { forEachInTimeSlices } from '../core/time-slices';
import { writeContent } from './content-transaction';
import { loadPlaceRecords, savePlaceRecords, type PlaceRecord } from './place-records';
import { findTown } from './town-settings';

/**
 * Regenerates the hours of the places that have an `hoursExpression` for the year after `now`.
 * Within one month the result is the same, so a daily run raises the content version once a month.
 */
export function renewSpecialHours(database: Database, now: Date): Promise<void> {
  return writeContent(database, async (change) => {
    const convertHours = createHoursConverter(await findTown(change.transaction), now);
    const renewedRecords: PlaceRecord[] = [];
    await forEachInTimeSlices(await loadPlaceRecords(change.transaction), (record) => {
      if (record.hoursExpression === null || record.deleted) return;
      renewedRecords.push({ ...record, ...convertHours(record.hoursExpression) });
    });
    await savePlaceRecords(change, renewedRecords);
  });
}
