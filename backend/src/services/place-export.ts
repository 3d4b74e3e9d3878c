import type { ExportFormat } from '@lookabout/domain';
import type { FeatureCollection, Point } from 'geojson';
import type { Database } from '../core/database';
import { createPlaceFeature, formatPlacesCsv } from '../spreadsheets/write-places';
import { loadPlaceRecords, type PlaceRecord } from './place-records';

const NAME_COLLATOR = new Intl.Collator('en');

/** Places without a name come last. */
function compareRecords(a: PlaceRecord, b: PlaceRecord): number {
  return (
    Number(a.name === '') - Number(b.name === '') ||
    NAME_COLLATOR.compare(a.name, b.name) ||
    NAME_COLLATOR.compare(a.id, b.id)
  );
}

async function loadPublishedRecords(database: Database): Promise<PlaceRecord[]> {
  const records = await database.transaction((transaction) => loadPlaceRecords(transaction), {
    isolationLevel: 'repeatable read',
  });
  return records.filter((record) => !record.deleted).sort(compareRecords);
}

/** Returns every published place. A feature's `id` is the place's. */
async function loadPlaceFeatures(database: Database): Promise<FeatureCollection<Point>> {
  const records = await loadPublishedRecords(database);
  return { type: 'FeatureCollection', features: records.map(createPlaceFeature) };
}

/** Returns the text of a file that `importPlaces` reads back unchanged. */
export async function exportPlaces(database: Database, format: ExportFormat): Promise<string> {
  return format === 'csv'
    ? formatPlacesCsv(await loadPublishedRecords(database))
    : `${JSON.stringify(await loadPlaceFeatures(database))}\n`;
}
