import { getSnapExits, type Snap } from './snap';
import { LANDMARK_COUNT, MAX_LANDMARK_DISTANCE_M, type WalkingGraph } from './walking-graph';

/** More landmarks tighten the bound, but each one is read at every vertex. */
const ACTIVE_LANDMARK_COUNT = 4;

function computeLandmarkDistancesM(graph: WalkingGraph, snap: Snap): number[] {
  const distancesM = new Array<number>(LANDMARK_COUNT).fill(MAX_LANDMARK_DISTANCE_M);
  for (const exit of getSnapExits(graph, snap)) {
    const rowOffset = graph.arcTargets[exit.arc] * LANDMARK_COUNT;
    for (let landmark = 0; landmark < LANDMARK_COUNT; landmark++) {
      const distanceM = exit.distanceM + graph.landmarkDistancesM[rowOffset + landmark];
      distancesM[landmark] = Math.min(distancesM[landmark], distanceM);
    }
  }
  return distancesM;
}

/**
 * Returns the ALT heuristic. By the triangle inequality, a vertex is at least as far from `end` as
 * their distances to any landmark differ. Unlike a straight line, this bound knows about detours.
 */
export function createLandmarkHeuristic(
  graph: WalkingGraph,
  start: Snap,
  end: Snap,
): (vertex: number) => number {
  const { landmarkDistancesM } = graph;
  const endDistancesM = computeLandmarkDistancesM(graph, end);
  const boundsM = computeLandmarkDistancesM(graph, start).map((distanceM, landmark) =>
    Math.abs(distanceM - endDistancesM[landmark]),
  );
  const rankedLandmarks = [...boundsM.keys()].sort(
    (first, second) => boundsM[second] - boundsM[first],
  );

  return (vertex) => {
    let maxBoundM = 0;
    for (let rank = 0; rank < ACTIVE_LANDMARK_COUNT; rank++) {
      const landmark = rankedLandmarks[rank];
      const distanceM = landmarkDistancesM[vertex * LANDMARK_COUNT + landmark];
      const boundM = Math.abs(distanceM - endDistancesM[landmark]);
      if (boundM > maxBoundM) maxBoundM = boundM;
    }
    return maxBoundM;
  };
}
