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
import type { PlaceRow } from '../spreadsheets/place-rows';
import type { PlaceRecord } from './place-records';

const MAX_MATCH_DISTANCE_M = 25;
const GRID_CELLS_PER_DEGREE = 500;
/** Nearer to a pole, the match radius spans too many grid cells. */
const MAX_MATCH_LATITUDE_DEG = 89;
const GENERATED_ID_LENGTH = 20;
/** A renamed place keeps its position to within the rounding of a spreadsheet. */
const MAX_UNMOVED_DISTANCE_M = 1;
const PLACE_ID_PATTERN = /^[a-z\d][\w-]{0,99}$/i;

export interface PlaceMatcher {
  /** Finds the place with the row's id or OSM id, else the nearest one with its name. */
  findPlace: (row: PlaceRow) => PlaceRecord | undefined;
  /** Returns an unused id for the place of a row that matches none. */
  createPlaceId: (row: PlaceRow) => string;
  /** Lets later rows find a place that the import creates. */
  addPlace: (record: PlaceRecord) => void;
}

function normalizeName(name: string): string {
  return normalizeSearchText(name) || name;
}

function hashToId(text: string): string {
  return createHash('sha256').update(text).digest('hex').slice(0, GENERATED_ID_LENGTH);
}

/** A place's id is part of its URL, so any other `id` cell is hashed. Empty without a cell. */
function readPlaceId({ id = '' }: PlaceCells): string {
  return id === '' || PLACE_ID_PATTERN.test(id) ? id : hashToId(id);
}

/** Equal rows get equal ids, so a row finds its place even after that was renamed or moved. */
function derivePlaceId(cells: PlaceCells): string {
  const { lat, lon } = readCoordinate(cells);
  return hashToId([cells.name, lat, lon, cells.osmId].join());
}

/** Unless an export wrote it, an id without letters may only count the rows of its file. */
function hasSerialNumber({ cells, isExported }: PlaceRow): boolean {
  return !isExported && /^\P{L}+$/u.test(cells.id ?? '');
}

function listUniqueIds(row: PlaceRow): string[] {
  const placeId = hasSerialNumber(row) ? '' : readPlaceId(row.cells);
  return [placeId, parseOsmId(row.cells.osmId ?? '') ?? ''].filter(Boolean);
}

/** Whether `cells` give both another name and another position than `record` has. */
function describesOtherPlace(cells: PlaceCells, record: PlaceRecord): boolean {
  if (cells.name === undefined || cells.lat === undefined) return false;
  const isUnmoved = computeDistanceM(record, readCoordinate(cells)) <= MAX_UNMOVED_DISTANCE_M;
  return !isUnmoved && normalizeName(cells.name) !== normalizeName(record.name);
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

export function createPlaceMatcher(storedRecords: PlaceRecord[], rows: PlaceRow[]): PlaceMatcher {
  const idsInFile = new Set(rows.flatMap(listUniqueIds));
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

  const findByUniqueIdOrName = (row: PlaceRow): PlaceRecord | undefined =>
    listUniqueIds(row)
      .map((id) => recordsById.get(id))
      .find(Boolean) ??
    findByName(row.cells) ??
    recordsById.get(derivePlaceId(row.cells));

  storedRecords.forEach(addPlace);
  const matchedRecords = new Set(rows.filter(hasSerialNumber).map(findByUniqueIdOrName));

  // A serial number must not overwrite a place of another file, or of a renumbered row.
  const findBySerialNumber = ({ cells }: PlaceRow): PlaceRecord | undefined => {
    const record = recordsById.get(readPlaceId(cells));
    const isMatch = record && !matchedRecords.has(record) && !describesOtherPlace(cells, record);
    return isMatch ? record : undefined;
  };

  const createPlaceId = ({ cells }: PlaceRow): string => {
    const id = readPlaceId(cells);
    return id && !recordsById.has(id) ? id : derivePlaceId(cells);
  };

  return {
    findPlace: (row) => findByUniqueIdOrName(row) ?? findBySerialNumber(row),
    createPlaceId,
    addPlace,
  };
}
