import { createHash } from 'node:crypto';
import {
  computeBounds,
  computeDistanceM,
  expandBounds,
  normalizeSearchText,
  type Coordinate,
} from '@lookabout/domain';
import { parseOsmId } from '../spreadsheets/cell-values';
import { readCoordinate } from '../spreadsheets/parse-coordinate-cells';
import type { PlaceCells } from '../spreadsheets/place-cells';
import type { PlaceRecord } from './place-records';

const MAX_MATCH_DISTANCE_M = 25;
const GRID_CELLS_PER_DEGREE = 500;
/** Nearer to a pole, the match radius spans too many grid cells. */
const MAX_MATCH_LATITUDE_DEG = 89;
const GENERATED_ID_LENGTH = 20;

/** Excludes plain numbers: they count the rows of one file, and would match another file's places. */
const PLACE_ID_PATTERN = /^(?!\d+$)[a-z\d][\w-]{0,99}$/i;

export interface PlaceMatcher {
  /** Finds the place with the row's id or OSM id, else the nearest one with its name. */
  findPlace: (cells: PlaceCells) => PlaceRecord | undefined;
  /** Lets later rows find a place that the import creates. */
  addPlace: (record: PlaceRecord) => void;
}

function normalizeName(name: string): string {
  return normalizeSearchText(name) || name;
}

function listRowIds({ id = '', osmId = '' }: PlaceCells): string[] {
  return [PLACE_ID_PATTERN.test(id) ? id : null, parseOsmId(osmId)].filter(
    (rowId) => rowId !== null,
  );
}

/** Equal rows get equal ids, so a row finds its place even after that was renamed or moved. */
export function createPlaceId(cells: PlaceCells): string {
  if (cells.id && PLACE_ID_PATTERN.test(cells.id)) return cells.id;
  const { lat, lon } = readCoordinate(cells);
  return createHash('sha256')
    .update([cells.name, lat, lon, ...listRowIds(cells)].join())
    .digest('hex')
    .slice(0, GENERATED_ID_LENGTH);
}

/** Returns the keys of the grid cells within `radiusM` of `center`. Each name has its own grid. */
function listGridKeys(name: string, center: Coordinate, radiusM: number): string[] {
  if (!(Math.abs(center.lat) <= MAX_MATCH_LATITUDE_DEG && Math.abs(center.lon) <= 180)) return [];

  const toIndex = (degrees: number): number => Math.floor(degrees * GRID_CELLS_PER_DEGREE);
  const { west, south, east, north } = expandBounds(computeBounds([center]), radiusM);
  const normalizedName = normalizeName(name);
  const keys: string[] = [];
  for (let x = toIndex(west); x <= toIndex(east); x++) {
    for (let y = toIndex(south); y <= toIndex(north); y++) keys.push(`${x} ${y} ${normalizedName}`);
  }
  return keys;
}

export function createPlaceMatcher(storedRecords: PlaceRecord[], rows: PlaceCells[]): PlaceMatcher {
  const idsInFile = new Set(rows.flatMap(listRowIds));
  const recordsById = new Map<string, PlaceRecord>();
  const recordsByGridKey = new Map<string, PlaceRecord[]>();

  const addPlace = (record: PlaceRecord): void => {
    const ids = record.osmId ? [record.id, record.osmId] : [record.id];
    for (const id of ids) recordsById.set(id, record);
    // A place that one row names by id is no match for another: two bus stops can share a name.
    if (ids.some((id) => idsInFile.has(id))) return;

    for (const key of listGridKeys(record.name, record, 0)) {
      const records = recordsByGridKey.get(key) ?? [];
      records.push(record);
      recordsByGridKey.set(key, records);
    }
  };

  const findByName = (cells: PlaceCells): PlaceRecord | undefined => {
    if (!cells.name) return undefined;
    const coordinate = readCoordinate(cells);
    return listGridKeys(cells.name, coordinate, MAX_MATCH_DISTANCE_M)
      .flatMap((key) => recordsByGridKey.get(key) ?? [])
      .map((record) => ({ record, distanceM: computeDistanceM(record, coordinate) }))
      .filter(({ distanceM }) => distanceM <= MAX_MATCH_DISTANCE_M)
      .sort(
        (a, b) => Number(a.record.deleted) - Number(b.record.deleted) || a.distanceM - b.distanceM,
      )
      .at(0)?.record;
  };

  const findPlace = (cells: PlaceCells): PlaceRecord | undefined =>
    listRowIds(cells)
      .map((id) => recordsById.get(id))
      .find(Boolean) ??
    findByName(cells) ??
    recordsById.get(createPlaceId(cells));

  storedRecords.forEach(addPlace);
  return { findPlace, addPlace };
}
