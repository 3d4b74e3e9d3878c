import Flatbush from 'flatbush';
import type { PolylineSet } from './polyline-set';
import { packSections, unpackSections } from './section-file';
import type { WalkingGraph } from './walking-graph';

/** Raise it with any change to the sections, to EDGE_FLAGS or to LANDMARK_COUNT. */
const FORMAT_VERSION = 1;

function encodePolylineSet({ offsets, coordinates, spatialIndex }: PolylineSet): ArrayBufferView[] {
  return [
    offsets,
    coordinates,
    spatialIndex ? new Uint8Array(spatialIndex.data) : new Uint8Array(),
  ];
}

function decodePolylineSet(readSection: () => ArrayBuffer): PolylineSet {
  const offsets = new Uint32Array(readSection());
  const coordinates = new Float32Array(readSection());
  const indexBytes = new Uint8Array(readSection());
  const spatialIndex = indexBytes.length > 0 ? Flatbush.from(indexBytes.buffer) : null;
  return { offsets, coordinates, spatialIndex };
}

export function encodeWalkingGraph(graph: WalkingGraph): Uint8Array {
  const { west, south, east, north } = graph.bounds;
  return packSections(FORMAT_VERSION, [
    Float64Array.of(west, south, east, north),
    graph.arcOffsets,
    graph.outgoingArcs,
    graph.arcTargets,
    graph.edgeLengthsM,
    graph.edgeFlags,
    graph.edgeNameIndices,
    graph.nameOffsets,
    graph.nameCodeUnits,
    graph.landmarkDistancesM,
    ...encodePolylineSet(graph.edgeLines),
    ...encodePolylineSet(graph.obstacles),
    ...encodePolylineSet(graph.squareStructures),
  ]);
}

/** Throws if `bytes` are corrupt or of another format version. */
export function decodeWalkingGraph(bytes: Uint8Array): WalkingGraph {
  const sections = unpackSections(FORMAT_VERSION, bytes);
  let sectionIndex = 0;
  const readSection = (): ArrayBuffer => sections[sectionIndex++];

  const [west, south, east, north] = new Float64Array(readSection());
  return {
    bounds: { west, south, east, north },
    arcOffsets: new Uint32Array(readSection()),
    outgoingArcs: new Uint32Array(readSection()),
    arcTargets: new Uint32Array(readSection()),
    edgeLengthsM: new Float32Array(readSection()),
    edgeFlags: new Uint8Array(readSection()),
    edgeNameIndices: new Uint32Array(readSection()),
    nameOffsets: new Uint32Array(readSection()),
    nameCodeUnits: new Uint16Array(readSection()),
    landmarkDistancesM: new Uint16Array(readSection()),
    edgeLines: decodePolylineSet(readSection),
    obstacles: decodePolylineSet(readSection),
    squareStructures: decodePolylineSet(readSection),
  };
}
