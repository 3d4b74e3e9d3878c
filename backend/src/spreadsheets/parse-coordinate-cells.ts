import {
  computeDistanceM,
  containsCoordinate,
  type Bounds,
  type Coordinate,
} from '@lookabout/domain';
import { parseDegrees } from './coordinates';
import { parseCell } from './parse-cell';
import { mergeParsedCells, type ParsedCells } from './parsed-cells';
import type { PlaceCells } from './place-cells';

/** Spreadsheet programs round numbers to 15 digits or fewer, which must not count as a move. */
const MIN_MOVE_DISTANCE_M = 0.01;
const MISSING_COORDINATE_MESSAGE =
  'The row needs a latitude and a longitude, or the ID of a place that is in the guide.';

function rejectCoordinate(message: string, field: 'lat' | 'lon' = 'lat'): ParsedCells {
  return { errors: [{ field, message }] };
}

/** A missing or unreadable value is NaN. */
export function readCoordinate({ lat = '', lon = '' }: PlaceCells): Coordinate {
  return { lat: parseDegrees(lat), lon: parseDegrees(lon) };
}

/** `storedCoordinate` is null for a new place, and `bounds` is null until the town has them. */
export function parseCoordinateCells(
  cells: PlaceCells,
  storedCoordinate: Coordinate | null,
  bounds: Bounds | null,
): ParsedCells {
  if (!cells.lat && !cells.lon) {
    return storedCoordinate ? {} : rejectCoordinate(MISSING_COORDINATE_MESSAGE);
  }

  const { lat, lon } = readCoordinate(cells);
  if (storedCoordinate && computeDistanceM(storedCoordinate, { lat, lon }) < MIN_MOVE_DISTANCE_M)
    return {};

  const isOutside = bounds !== null && !containsCoordinate(bounds, { lat, lon });
  if (isOutside && containsCoordinate(bounds, { lat: lon, lon: lat })) {
    return rejectCoordinate(`Latitude ${lat} and longitude ${lon} are swapped. Exchange the two.`);
  }

  const result = mergeParsedCells([
    cells.lat ? parseCell('lat', cells.lat) : rejectCoordinate('The latitude is missing.'),
    cells.lon ? parseCell('lon', cells.lon) : rejectCoordinate('The longitude is missing.', 'lon'),
  ]);
  // Geocoders write 0, 0 for an address that they cannot find.
  if (result.errors.length === 0 && (isOutside || (lat === 0 && lon === 0))) {
    return rejectCoordinate(`The position ${lat}, ${lon} is outside the town.`);
  }
  return result;
}
