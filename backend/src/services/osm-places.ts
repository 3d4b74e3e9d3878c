import { computeDistanceM, groupBy, normalizeSearchText } from '@lookabout/domain';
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

function getRemappingKey({ categoryId, name }: Pick<PlaceRecord, 'categoryId' | 'name'>): string {
  return `${categoryId} ${normalizeSearchText(name)}`;
}

/** Returns the record of each of `places`: the stored one with its new OSM fields, or a new one. */
function mergePlaces(places: OsmPlace[], storedRecords: PlaceRecord[]): PlaceRecord[] {
  const idMatches = matchByOsmId(places, storedRecords);
  const matchedRecords = new Set(idMatches);
  const recordsByKey = groupBy(
    storedRecords.filter((record) => record.osmId !== null),
    getRemappingKey,
  );
  const findRemappedRecord = ({ fields }: OsmPlace): PlaceRecord | undefined =>
    recordsByKey
      .get(getRemappingKey(fields))
      ?.find(
        (record) =>
          !matchedRecords.has(record) &&
          computeDistanceM(record, fields) <= MAX_REMAPPING_DISTANCE_M,
      );

  return places.map((place, index) => {
    const storedRecord = idMatches[index] ?? findRemappedRecord(place);
    matchedRecords.add(storedRecord);
    const [osmId] = place.osmIds;
    return storedRecord
      ? { ...applyOsmFields(storedRecord, place.fields), isMissingFromExtract: false }
      : createPlaceRecord({ id: toPlaceId(osmId), osmId, ...place.fields });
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
