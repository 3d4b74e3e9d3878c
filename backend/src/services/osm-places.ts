import type { OsmPlace } from '../osm/places/extract-places';
import { ensureBuiltInCategories } from './category-records';
import type { ContentChange } from './content-transaction';
import { applyOsmFields } from './operator-edits';
import {
  createPlaceRecord,
  loadPlaceRecords,
  savePlaceRecords,
  type PlaceRecord,
} from './place-records';

export interface OsmPlaceCounts {
  createdCount: number;
  updatedCount: number;
  unchangedCount: number;
  /** Places of the extract that the operator has deleted. They stay deleted. */
  skippedCount: number;
  /** Stored places that the extract does not hold. They stay published, listed for review. */
  missingCount: number;
}

/** Turns "way/254154168" into "osm-way-254154168". */
function toPlaceId(osmId: string): string {
  return `osm-${osmId.replace('/', '-')}`;
}

/** Returns the record of each of `places`: the stored one with its new OSM fields, or a new one. */
function mergePlaces(places: OsmPlace[], storedRecords: PlaceRecord[]): PlaceRecord[] {
  const recordsByOsmId = new Map(storedRecords.map((record) => [record.osmId, record]));
  const recordsById = new Map(storedRecords.map((record) => [record.id, record]));

  return places.map(({ osmIds, fields }) => {
    // An earlier extract may have represented the place by another of its elements.
    const matches = osmIds.flatMap(
      (osmId) => recordsByOsmId.get(osmId) ?? recordsById.get(toPlaceId(osmId)) ?? [],
    );
    const storedRecord = matches.find((record) => !record.deleted) ?? matches.at(0);
    return storedRecord
      ? { ...applyOsmFields(storedRecord, fields), isMissingFromExtract: false }
      : createPlaceRecord({ id: toPlaceId(osmIds[0]), osmId: osmIds[0], ...fields });
  });
}

/** Stores `places`. It deletes no place, revives none, and keeps the fields that the operator edited. */
export async function storeOsmPlaces(
  change: ContentChange,
  places: OsmPlace[],
): Promise<OsmPlaceCounts> {
  const storedRecords = await loadPlaceRecords(change.transaction);
  const records = mergePlaces(places, storedRecords).filter((record) => !record.deleted);
  await ensureBuiltInCategories(
    change,
    records.map((record) => record.categoryId),
  );
  const changedRecords = await savePlaceRecords(change, records);

  const importedIds = new Set(records.map((record) => record.id));
  const missingRecords = storedRecords
    .filter((record) => record.osmId !== null && !record.deleted && !importedIds.has(record.id))
    .map((record) => ({ ...record, isMissingFromExtract: true }));
  await savePlaceRecords(change, missingRecords);

  const storedIds = new Set(storedRecords.map((record) => record.id));
  const updatedCount = changedRecords.filter((record) => storedIds.has(record.id)).length;
  return {
    createdCount: changedRecords.length - updatedCount,
    updatedCount,
    unchangedCount: records.length - changedRecords.length,
    skippedCount: places.length - records.length,
    missingCount: missingRecords.length,
  };
}
