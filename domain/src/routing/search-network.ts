import FlatQueue from 'flatqueue';
import type { Network } from './walking-graph';

export interface SearchOptions {
  /** The search starts at the end of each arc, with `distanceM` already walked. */
  sources: { arc: number; distanceM: number }[];
  excludedFlags: number;
  /** A lower bound on the distance from `vertex` to the destination. */
  estimateRemainingM: (vertex: number) => number;
  /** The length of the best path known so far. The search ends when it cannot be improved. */
  getUpperBoundM: (distancesM: Float64Array) => number;
}

export interface SearchTree {
  /** Infinity for a vertex that the search did not reach. */
  distancesM: Float64Array;
  /** The arc by which the search reached each vertex. */
  parentArcs: Uint32Array;
}

/** A* search. */
export function searchNetwork(network: Network, options: SearchOptions): SearchTree {
  const { arcOffsets, outgoingArcs, arcTargets, edgeLengthsM, edgeFlags } = network;
  const { sources, excludedFlags, estimateRemainingM, getUpperBoundM } = options;
  const vertexCount = arcOffsets.length - 1;
  const distancesM = new Float64Array(vertexCount).fill(Infinity);
  const parentArcs = new Uint32Array(vertexCount);
  const isSettled = new Uint8Array(vertexCount);
  const queue = new FlatQueue<number>();

  const relaxArc = (arc: number, distanceM: number): void => {
    const vertex = arcTargets[arc];
    if (distanceM >= distancesM[vertex]) return;
    distancesM[vertex] = distanceM;
    parentArcs[vertex] = arc;
    isSettled[vertex] = 0;
    queue.push(vertex, distanceM + estimateRemainingM(vertex));
  };

  for (const { arc, distanceM } of sources) relaxArc(arc, distanceM);
  while ((queue.peekValue() ?? Infinity) < getUpperBoundM(distancesM)) {
    const vertex = queue.pop() as number;
    if (isSettled[vertex]) continue;
    isSettled[vertex] = 1;
    for (let offset = arcOffsets[vertex]; offset < arcOffsets[vertex + 1]; offset++) {
      const arc = outgoingArcs[offset];
      if (edgeFlags[arc >> 1] & excludedFlags) continue;
      relaxArc(arc, distancesM[vertex] + edgeLengthsM[arc >> 1]);
    }
  }
  return { distancesM, parentArcs };
}
