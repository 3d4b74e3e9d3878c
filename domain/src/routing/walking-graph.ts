import type { Bounds } from '../schemas/content';
import type { PolylineSet } from './polyline-set';

/** The graph extends this far beyond the town, since a route inside it may need a way outside. */
export const GRAPH_MARGIN_M = 300;
export const LANDMARK_COUNT = 16;
/** The largest value of a Uint16Array. Capping a distance keeps its lower bounds valid. */
export const MAX_LANDMARK_DISTANCE_M = 0xffff;

export const EDGE_FLAGS = {
  steps: 1,
  /** Steps without a ramp, a stile or a turnstile. */
  notStepFree: 2,
  /** Not part of a sizeable step-free network, as a landing between two flights is. */
  stepFreeIsolated: 4,
  bridge: 8,
  /** In a tunnel or indoors, and thus entered only at its ends. */
  enclosed: 16,
  /** Around or across a pedestrian area. */
  square: 32,
  /** Across a pedestrian area. */
  crossing: 64,
} as const;

/**
 * An undirected graph in compressed sparse row form. A vertex is a junction or the end of a way;
 * an edge is the whole stretch between two vertices. Edge e has two arcs: 2e follows its polyline
 * and 2e + 1 runs against it. Hence `arc >> 1` is an arc's edge, and `arc ^ 1` its opposite arc.
 */
export interface Network {
  /** The arcs that leave vertex v are `outgoingArcs` from `arcOffsets[v]` up to `arcOffsets[v + 1]`. */
  arcOffsets: Uint32Array;
  outgoingArcs: Uint32Array;
  /** The vertex at which each arc ends. */
  arcTargets: Uint32Array;
  edgeLengthsM: Float32Array;
  edgeFlags: Uint8Array;
}

export interface StreetNames {
  edgeNameIndices: Uint32Array;
  /** Name i is the UTF-16 `nameCodeUnits` from `nameOffsets[i]` up to `nameOffsets[i + 1]`. */
  nameOffsets: Uint32Array;
  nameCodeUnits: Uint16Array;
}

export interface WalkingGraph extends Network, StreetNames {
  bounds: Bounds;
  edgeLines: PolylineSet;
  /** Shores, walls and the like, which nobody crosses to reach an edge. */
  obstacles: PolylineSet;
  /** The buildings, fountains and obstacles on and around squares, which no shortcut crosses. */
  squareStructures: PolylineSet;
  /** The walking distance from vertex v to landmark l is at v × LANDMARK_COUNT + l. */
  landmarkDistancesM: Uint16Array;
}

export function hasEdgeFlag(network: Network, edge: number, flags: number): boolean {
  return (network.edgeFlags[edge] & flags) !== 0;
}

export function getStreetName(names: StreetNames, edge: number): string | null {
  const { edgeNameIndices, nameOffsets, nameCodeUnits } = names;
  const index = edgeNameIndices[edge];
  const codeUnits = nameCodeUnits.subarray(nameOffsets[index], nameOffsets[index + 1]);
  return codeUnits.length > 0 ? String.fromCharCode(...codeUnits) : null;
}
