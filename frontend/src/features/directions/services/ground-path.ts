import {
  computeAngleDifference,
  computeBearingDeg,
  computeDistanceM,
  offsetCoordinate,
  toDegrees,
} from '@lookabout/domain';
import type { RouteProgress } from '../types';
import { interpolateLine, measureLine } from './measured-line';

/** Higher than a held phone, from where a corner 30 m ahead would merge with the horizon. */
const VIEWPOINT_HEIGHT_M = 4;
const MAX_LENGTH_M = 60;
const CORNER_RADIUS_M = 2;
/** Drops polygons behind the user, whose outline would wrap around from -180° to 180°. */
const MAX_AZIMUTH_DEG = 135;

/** Metres along the path, and metres to the right of it. */
type PathOffset = [alongM: number, rightM: number];

/** An outline on the ground that repeats along the path. */
interface Pattern {
  intervalM: number;
  outline: PathOffset[];
}

// prettier-ignore
const BAND: Pattern = { intervalM: 1, outline: [[0, -1.2], [1, -1.2], [1, 1.2], [0, 1.2]] };
// prettier-ignore
const CHEVRONS: Pattern = {
  intervalM: 4,
  outline: [[0, -0.9], [1.2, -0.9], [2.6, 0], [1.2, 0.9], [0, 0.9], [1.4, 0]],
};

interface ViewAngles {
  /** To the right of the direction to walk in. */
  azimuthDeg: number;
  /** Below the horizon. */
  depressionDeg: number;
}

export type ViewPolygon = ViewAngles[];

/** The next stretch of the route as the user sees it on the ground, whichever way the phone points. */
export function projectGroundPath({
  remainingPath,
  bearingDeg,
}: Pick<RouteProgress, 'remainingPath' | 'bearingDeg'>): {
  band: ViewPolygon[];
  chevrons: ViewPolygon[];
} {
  const [viewpoint] = remainingPath;
  const line = measureLine(remainingPath);
  const lengthM = Math.min(line.lengthM, MAX_LENGTH_M);

  const projectOffset = (alongM: number, rightM: number): ViewAngles => {
    const tangentDeg = computeBearingDeg(
      interpolateLine(line, alongM - CORNER_RADIUS_M),
      interpolateLine(line, alongM + CORNER_RADIUS_M),
    );
    const coordinate = offsetCoordinate(interpolateLine(line, alongM), tangentDeg + 90, rightM);
    return {
      azimuthDeg: computeAngleDifference(bearingDeg, computeBearingDeg(viewpoint, coordinate)),
      depressionDeg: toDegrees(
        Math.atan2(VIEWPOINT_HEIGHT_M, computeDistanceM(viewpoint, coordinate)),
      ),
    };
  };
  const projectPattern = ({ intervalM, outline }: Pattern): ViewPolygon[] =>
    Array.from({ length: Math.floor(lengthM / intervalM) }, (_, index) =>
      outline.map(([alongM, rightM]) => projectOffset(index * intervalM + alongM, rightM)),
    ).filter((polygon) =>
      polygon.every(({ azimuthDeg }) => Math.abs(azimuthDeg) <= MAX_AZIMUTH_DEG),
    );

  return { band: projectPattern(BAND), chevrons: projectPattern(CHEVRONS) };
}
