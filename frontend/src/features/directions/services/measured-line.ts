import {
  computeBounds,
  computeDistanceM,
  computePlaneDistanceM,
  createPlane,
  projectOntoPolyline,
  type Coordinate,
} from '@lookabout/domain';

/** Skipping 100 m of the line costs as much as being 20 m beside it. */
const SKIP_COST_RATIO = 0.2;

export interface MeasuredLine {
  /** At least two. */
  coordinates: Coordinate[];
  /** The distance along the line from its start to each coordinate. */
  offsetsM: number[];
  lengthM: number;
}

export interface LineMatch {
  offsetM: number;
  /** The distance from the position to the line at `offsetM`. */
  deviationM: number;
}

export function measureLine(coordinates: Coordinate[]): MeasuredLine {
  const offsetsM = [0];
  for (let index = 1; index < coordinates.length; index++) {
    offsetsM.push(
      offsetsM[index - 1] + computeDistanceM(coordinates[index - 1], coordinates[index]),
    );
  }
  return { coordinates, offsetsM, lengthM: offsetsM[offsetsM.length - 1] };
}

/** An `offsetM` outside the line gives its nearer end. */
export function interpolateLine(
  { coordinates, offsetsM }: MeasuredLine,
  offsetM: number,
): Coordinate {
  const endIndex = offsetsM.findIndex((endOffsetM) => endOffsetM > offsetM);
  if (endIndex === -1) return coordinates[coordinates.length - 1];
  if (endIndex === 0) return coordinates[0];

  const start = coordinates[endIndex - 1];
  const end = coordinates[endIndex];
  const startOffsetM = offsetsM[endIndex - 1];
  const fraction = (offsetM - startOffsetM) / (offsetsM[endIndex] - startOffsetM);
  return {
    lat: start.lat + (end.lat - start.lat) * fraction,
    lon: start.lon + (end.lon - start.lon) * fraction,
  };
}

/** The part of `line` from `offsetM` to its end. */
export function sliceLine(line: MeasuredLine, offsetM: number): Coordinate[] {
  const laterCoordinates = line.coordinates.filter((_, index) => line.offsetsM[index] > offsetM);
  return [interpolateLine(line, offsetM), ...laterCoordinates];
}

/**
 * Projects `position` onto `line`. Segments near `previousOffsetM` are preferred, so that an
 * inaccurate fix does not move the match to the other leg of a hairpin bend.
 */
export function matchPosition(
  line: MeasuredLine,
  position: Coordinate,
  previousOffsetM: number,
): LineMatch {
  const { toPlanePoint } = createPlane(computeBounds([position]));
  const positionPoint = toPlanePoint(position);
  const points = line.coordinates.map(toPlanePoint);
  const matches = points.slice(1).map((end, index): LineMatch => {
    const { point, distanceM } = projectOntoPolyline([points[index], end], positionPoint);
    const offsetM = line.offsetsM[index] + computePlaneDistanceM(points[index], point);
    return { offsetM, deviationM: distanceM };
  });

  const computeCost = ({ offsetM, deviationM }: LineMatch): number =>
    deviationM + SKIP_COST_RATIO * Math.abs(offsetM - previousOffsetM);
  return matches.reduce((best, match) => (computeCost(match) < computeCost(best) ? match : best));
}
