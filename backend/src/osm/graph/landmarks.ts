import {
  LANDMARK_COUNT,
  MAX_LANDMARK_DISTANCE_M,
  type Network,
  searchNetwork,
} from '@lookabout/domain';

function computeDistancesM(network: Network, vertex: number): Float64Array {
  const incomingArc = network.outgoingArcs[network.arcOffsets[vertex]] ^ 1;
  return searchNetwork(network, {
    sources: [{ arc: incomingArc, distanceM: 0 }],
    excludedFlags: 0,
    estimateRemainingM: () => 0,
    getUpperBoundM: () => Infinity,
  }).distancesM;
}

function findIndexOfMax(values: Float64Array): number {
  return values.reduce(
    (maxIndex, value, index) => (value > values[maxIndex] ? index : maxIndex),
    0,
  );
}

/**
 * Returns the `landmarkDistancesM` of a graph. Each landmark is the vertex farthest from the
 * earlier ones, which spreads them around the edge of town, where their bounds are tightest.
 */
export function buildLandmarkTable(network: Network): Uint16Array {
  const vertexCount = network.arcOffsets.length - 1;
  const table = new Uint16Array(vertexCount * LANDMARK_COUNT);
  if (vertexCount === 0) return table;

  const nearestLandmarkDistancesM = computeDistancesM(network, 0);
  for (let landmark = 0; landmark < LANDMARK_COUNT; landmark++) {
    const distancesM = computeDistancesM(network, findIndexOfMax(nearestLandmarkDistancesM));
    distancesM.forEach((distanceM, vertex) => {
      table[vertex * LANDMARK_COUNT + landmark] = Math.min(distanceM, MAX_LANDMARK_DISTANCE_M);
      nearestLandmarkDistancesM[vertex] = Math.min(nearestLandmarkDistancesM[vertex], distanceM);
    });
  }
  return table;
}
