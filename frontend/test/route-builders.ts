import {
  computeBounds,
  computePolylineLengthM,
  createPlane,
  encodeWalkingGraph,
  expandBounds,
  LANDMARK_COUNT,
  type Coordinate,
  type Route,
  type RouteInstruction,
} from '@lookabout/domain';
import { TOWN_CENTER } from '@lookabout/domain/test';
import Flatbush from 'flatbush';

// A position is "east,north" in metres from TOWN_CENTER. A line is a space-separated list of them.

const BOUNDS = expandBounds(computeBounds([TOWN_CENTER]), 1000);
const PLANE = createPlane(BOUNDS);
const NO_POLYLINES = {
  offsets: Uint32Array.of(0),
  coordinates: new Float32Array(),
  spatialIndex: null,
};

function parsePoint(position: string) {
  const [x, y] = position.split(',').map(Number);
  return { x, y };
}

export function parsePosition(position: string): Coordinate {
  const [lat, lon] = PLANE.toRoutePoint(parsePoint(position));
  return { lat, lon };
}

export function parseLine(line: string) {
  return line.split(' ').map(parsePosition);
}

export function formatLine(coordinates: Coordinate[]) {
  return coordinates
    .map(PLANE.toPlanePoint)
    .map(({ x, y }) => `${Math.round(x)},${Math.round(y)}`)
    .join(' ');
}

export function buildRoute(line: string, instructions: RouteInstruction[] = []): Route {
  const points = line.split(' ').map(parsePoint);
  return {
    distanceM: computePolylineLengthM(points),
    points: points.map(PLANE.toRoutePoint),
    instructions,
  };
}

/** The file of a walking graph whose only edge is an unnamed way along `line`. */
export function buildGraphFile(line: string) {
  const points = line.split(' ').map(parsePoint);
  const coordinates = Float32Array.from(points.flatMap(({ x, y }) => [x, y]));
  const spatialIndex = new Flatbush(1);
  spatialIndex.add(-1000, -1000, 1000, 1000);
  spatialIndex.finish();
  return encodeWalkingGraph({
    bounds: BOUNDS,
    arcOffsets: Uint32Array.of(0, 1, 2),
    outgoingArcs: Uint32Array.of(0, 1),
    arcTargets: Uint32Array.of(1, 0),
    edgeLengthsM: Float32Array.of(computePolylineLengthM(points)),
    edgeFlags: Uint8Array.of(0),
    edgeNameIndices: Uint32Array.of(0),
    nameOffsets: Uint32Array.of(0, 0),
    nameCodeUnits: new Uint16Array(),
    landmarkDistancesM: new Uint16Array(2 * LANDMARK_COUNT),
    edgeLines: { offsets: Uint32Array.of(0, coordinates.length), coordinates, spatialIndex },
    obstacles: NO_POLYLINES,
    squareStructures: NO_POLYLINES,
  });
}
