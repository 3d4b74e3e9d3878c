import { createLandmarkHeuristic } from './landmark-heuristic';
import { searchNetwork, type SearchTree } from './search-network';
import { getSnapExits, type Snap } from './snap';
import type { WalkingGraph } from './walking-graph';

function traceArcs(graph: WalkingGraph, tree: SearchTree, start: Snap, lastArc: number): number[] {
  const arcs = [lastArc];
  let arc = lastArc;
  do {
    arc = tree.parentArcs[graph.arcTargets[arc ^ 1]];
    arcs.push(arc);
  } while (arc >> 1 !== start.edge);
  return arcs.reverse();
}

/** Returns the arcs of the shortest path, from the one holding `start` to the one holding `end`. */
export function findShortestPath(
  graph: WalkingGraph,
  start: Snap,
  end: Snap,
  excludedFlags: number,
): number[] | null {
  const [forwardExit, backwardExit] = getSnapExits(graph, end);
  const computeLengthM = (distancesM: Float64Array, exit: typeof forwardExit): number =>
    distancesM[graph.arcTargets[exit.arc]] + exit.distanceM;
  const directLengthM = start.edge === end.edge ? Math.abs(end.offsetM - start.offsetM) : Infinity;
  const getUpperBoundM = (distancesM: Float64Array): number =>
    Math.min(
      directLengthM,
      computeLengthM(distancesM, forwardExit),
      computeLengthM(distancesM, backwardExit),
    );

  const tree = searchNetwork(graph, {
    sources: getSnapExits(graph, start),
    excludedFlags,
    estimateRemainingM: createLandmarkHeuristic(graph, start, end),
    getUpperBoundM,
  });

  const lengthM = getUpperBoundM(tree.distancesM);
  if (lengthM === Infinity) return null;
  if (lengthM === directLengthM) {
    return [start.offsetM <= end.offsetM ? forwardExit.arc : backwardExit.arc];
  }
  const exit =
    lengthM === computeLengthM(tree.distancesM, forwardExit) ? forwardExit : backwardExit;
  return traceArcs(graph, tree, start, exit.arc ^ 1);
}
