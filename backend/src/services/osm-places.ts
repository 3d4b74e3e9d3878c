import {
  computeDistanceM,
  groupBy,
  normalizeSearchText,
  type OsmPlaceCounts,
} from '@lookabout/domain';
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

/** A place moves less than this when mappers replace its node with a building. */
const MAX_REMAPPING_DISTANCE_M = 50;

/** Turns "way/254154168" into "osm-way-254154168". */
function toPlaceId(osmId: string): string {
  return `osm-${osmId.replace('/', '-')}`;
}

/** An earlier extract may have represented a place by another of its elements. */
function matchByOsmId(
  places: OsmPlace[],
  storedRecords: PlaceRecord[],
): (PlaceRecord | undefined)[] {
  const recordsByOsmId = new Map(storedRecords.map((record) => [record.osmId, record]));
  const recordsById = new Map(storedRecords.map((record) => [record.id, record]));

  return places.map(({ osmIds }) => {
    const records = osmIds.flatMap(
      (osmId) => recordsByOsmId.get(osmId) ?? recordsById.get(toPlaceId(osmId)) ?? [],
    );
    return records.find((record) => !record.deleted) ?? records.at(0);
  });
}

/** A place that the operator added is recognized by its name alone: its category is their choice. */
function isSamePlace(record: PlaceRecord, { fields }: OsmPlace): boolean {
  const isAddedByOperator = record.osmId === null && record.name !== '';
  return (
    (isAddedByOperator || record.categoryId === fields.categoryId) &&
    computeDistanceM(record, fields) <= MAX_REMAPPING_DISTANCE_M
  );
}

/** Returns the record of each of `places`: the stored one with its new OSM fields, or a new one. */
function mergePlaces(places: OsmPlace[], storedRecords: PlaceRecord[]): PlaceRecord[] {
  const idMatches = matchByOsmId(places, storedRecords);
  const matchedRecords = new Set(idMatches);
  const recordsByName = groupBy(storedRecords, ({ name }) => normalizeSearchText(name));
  const findByName = (place: OsmPlace): PlaceRecord | undefined =>
    recordsByName
      .get(normalizeSearchText(place.fields.name))
      ?.find((record) => !matchedRecords.has(record) && isSamePlace(record, place));

  return places.map((place, index) => {
    const [osmId] = place.osmIds;
    const storedRecord = idMatches[index] ?? findByName(place);
    if (!storedRecord) return createPlaceRecord({ id: toPlaceId(osmId), osmId, ...place.fields });

    matchedRecords.add(storedRecord);
    return {
      ...applyOsmFields(storedRecord, place.fields),
      osmId: storedRecord.osmId ?? osmId,
      isMissingFromExtract: false,
    };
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
