import { groupBy, type Network, type StreetNames } from '@lookabout/domain';
import type { Edge } from './edges';
import { computeOffsets } from './pack-polylines';

/** Numbers the distinct `values` in order of first occurrence, and returns each value's number. */
function assignIndices<Value>(values: Value[]): Uint32Array {
  const indicesByValue = new Map<Value, number>();
  return Uint32Array.from(values, (value) => {
    const index = indicesByValue.get(value) ?? indicesByValue.size;
    indicesByValue.set(value, index);
    return index;
  });
}

export function packNetwork(edges: Edge[]): Network {
  const arcSources = assignIndices(edges.flatMap(({ from, to }) => [from, to]));
  const arcsByVertex = [...groupBy(arcSources.keys(), (arc) => arcSources[arc]).values()];
  return {
    arcOffsets: computeOffsets(arcsByVertex.map((arcs) => arcs.length)),
    outgoingArcs: Uint32Array.from(arcsByVertex.flat()),
    arcTargets: arcSources.map((_, arc) => arcSources[arc ^ 1]),
    edgeLengthsM: Float32Array.from(edges, ({ lengthM }) => lengthM),
    edgeFlags: Uint8Array.from(edges, ({ flags }) => flags),
  };
}

export function packStreetNames(edges: Edge[]): StreetNames {
  const edgeNames = edges.map(({ name }) => name);
  const names = [...new Set(edgeNames)];
  return {
    edgeNameIndices: assignIndices(edgeNames),
    nameOffsets: computeOffsets(names.map((name) => name.length)),
    nameCodeUnits: Uint16Array.from(names.join('').split(''), (unit) => unit.charCodeAt(0)),
  };
}
