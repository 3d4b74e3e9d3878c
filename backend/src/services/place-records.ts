import { isDeepStrictEqual } from 'node:util';
import { groupBy, type ContentFeed, type Schedule } from '@lookabout/domain';
import { isAnyOf, selectRows, setAllColumns } from '../core/bulk-queries';
import type { QueryExecutor } from '../core/database';
import { openingHours, places, specialHours } from '../models/place';
import type { ContentChange } from './content-transaction';

/** A row of `places` with its hours. `savePlaceRecords` sets `contentVersion` and `updatedAt`. */
export type PlaceRecord = typeof places.$inferSelect & Schedule;

export function createPlaceRecord(
  fields: Pick<PlaceRecord, 'id' | 'categoryId' | 'lat' | 'lon'> & Partial<PlaceRecord>,
): PlaceRecord {
  return {
    name: '',
    description: '',
    descriptionCredit: null,
    street: '',
    postcode: '',
    city: '',
    phone: null,
    email: null,
    website: null,
    isBusiness: false,
    wheelchair: null,
    keywords: [],
    hoursText: null,
    deleted: false,
    osmId: null,
    hoursExpression: null,
    editedFields: [],
    isMissingFromExtract: false,
    contentVersion: 0,
    updatedAt: new Date(0),
    openingHours: [],
    specialHours: [],
    ...fields,
  };
}

function sortByKey<Row>(rows: Row[], getKey: (row: Row) => string): Row[] {
  return rows.sort((a, b) => (getKey(a) < getKey(b) ? -1 : 1));
}

/** Returns `schedule` in the canonical form in which equal hours are deeply equal. */
export function normalizeSchedule(schedule: Schedule): Schedule {
  return {
    openingHours: sortByKey(
      schedule.openingHours.map(({ weekday, opens, closes, note }) => ({
        weekday,
        opens,
        closes,
        note,
      })),
      (row) => `${row.weekday} ${row.opens} ${row.closes}`,
    ),
    specialHours: sortByKey(
      schedule.specialHours.map(({ startDate, endDate, opens, closes, note }) => ({
        startDate,
        endDate,
        opens,
        closes,
        note,
      })),
      (row) => `${row.startDate} ${row.endDate} ${row.opens} ${row.closes}`,
    ),
  };
}

/** Returns the places with `placeIds`, or all places. Deleted places are included. */
export async function loadPlaceRecords(
  executor: QueryExecutor,
  placeIds?: string[],
): Promise<PlaceRecord[]> {
  const placeRows = await executor
    .select()
    .from(places)
    .where(placeIds && isAnyOf(places.id, placeIds))
    .orderBy(places.categoryId, places.id);
  const weeklyRows = await executor
    .select()
    .from(openingHours)
    .where(placeIds && isAnyOf(openingHours.placeId, placeIds));
  const specialRows = await executor
    .select()
    .from(specialHours)
    .where(placeIds && isAnyOf(specialHours.placeId, placeIds));
  const weeklyRowsByPlaceId = groupBy(weeklyRows, (row) => row.placeId);
  const specialRowsByPlaceId = groupBy(specialRows, (row) => row.placeId);

  return placeRows.map((row) => ({
    ...row,
    ...normalizeSchedule({
      openingHours: weeklyRowsByPlaceId.get(row.id) ?? [],
      specialHours: specialRowsByPlaceId.get(row.id) ?? [],
    }),
  }));
}

/** Returns the fields in which `record` differs from `storedRecord`. */
export function listChangedFields(
  storedRecord: PlaceRecord,
  record: PlaceRecord,
): (keyof PlaceRecord)[] {
  const { contentVersion, updatedAt } = storedRecord;
  const comparableRecord = { ...record, ...normalizeSchedule(record), contentVersion, updatedAt };
  const fields = Object.keys(storedRecord) as (keyof PlaceRecord)[];
  return fields.filter((field) => !isDeepStrictEqual(storedRecord[field], comparableRecord[field]));
}

/** Upserts those `records` that are new or differ from the stored ones, and returns them. */
export async function savePlaceRecords(
  { transaction, raiseVersion }: ContentChange,
  records: PlaceRecord[],
): Promise<PlaceRecord[]> {
  const storedRecords = await loadPlaceRecords(
    transaction,
    records.map((record) => record.id),
  );
  const storedRecordsById = new Map(storedRecords.map((record) => [record.id, record]));
  const updatedAt = new Date();
  const changedRecords = records
    .filter((record) => {
      const storedRecord = storedRecordsById.get(record.id);
      return !storedRecord || listChangedFields(storedRecord, record).length > 0;
    })
    .map((record) => ({ ...record, contentVersion: raiseVersion(), updatedAt }));
  if (changedRecords.length === 0) return [];

  await transaction
    .insert(places)
    .select(selectRows(places, changedRecords))
    .onConflictDoUpdate({ target: places.id, set: setAllColumns(places) });
  await replaceHours(transaction, changedRecords);
  return changedRecords;
}

/** Returns the hours of all `records` as rows that carry their `placeId`. */
export function flattenSchedules(records: PlaceRecord[]): Pick<ContentFeed, keyof Schedule> {
  return {
    openingHours: records.flatMap((record) =>
      record.openingHours.map((row) => ({ placeId: record.id, ...row })),
    ),
    specialHours: records.flatMap((record) =>
      record.specialHours.map((row) => ({ placeId: record.id, ...row })),
    ),
  };
}

async function replaceHours(transaction: QueryExecutor, records: PlaceRecord[]): Promise<void> {
  const placeIds = records.map((record) => record.id);
  const rows = flattenSchedules(records);

  await transaction.delete(openingHours).where(isAnyOf(openingHours.placeId, placeIds));
  await transaction.delete(specialHours).where(isAnyOf(specialHours.placeId, placeIds));
  await transaction.insert(openingHours).select(selectRows(openingHours, rows.openingHours));
  await transaction.insert(specialHours).select(selectRows(specialHours, rows.specialHours));
}

/** Puts `placeIds` into the next delta after a change to their images. */
export async function markPlacesChanged(
  { transaction, raiseVersion }: ContentChange,
  placeIds: string[],
): Promise<void> {
  if (placeIds.length === 0) return;
  await transaction
    .update(places)
    .set({ contentVersion: raiseVersion(), updatedAt: new Date() })
    .where(isAnyOf(places.id, placeIds));
}
