import { EDGE_FLAGS, groupBy } from '@lookabout/domain';
import type { Edge } from './edges';

/** A component this large, relative to the largest, is a part of town, such as an island. */
const MIN_COMPONENT_SHARE = 0.2;

function findComponents(edges: Edge[]): Edge[][] {
  const endpoints = edges.flatMap((edge) => [
    { node: edge.from, edge },
    { node: edge.to, edge },
  ]);
  const unvisitedEndpoints = groupBy(endpoints, ({ node }) => node);
  const components: Edge[][] = [];
  for (const startNode of unvisitedEndpoints.keys()) {
    const component = new Set<Edge>();
    // Iterating a Set also visits the items that are added meanwhile.
    const nodes = new Set([startNode]);
    for (const node of nodes) {
      for (const { edge } of unvisitedEndpoints.get(node) ?? []) {
        component.add(edge);
        nodes.add(edge.from).add(edge.to);
      }
      unvisitedEndpoints.delete(node);
    }
    components.push([...component]);
  }
  return components;
}

/** Removes the small groups of edges that are not connected to the rest. */
export function removeFragments(edges: Edge[]): Edge[] {
  const components = findComponents(edges);
  const lengthsM = components.map((component) =>
    component.reduce((sumM, { lengthM }) => sumM + lengthM, 0),
  );
  const maxLengthM = lengthsM.reduce((maxM, lengthM) => Math.max(maxM, lengthM), 0);
  return components
    .filter((_, index) => lengthsM[index] >= maxLengthM * MIN_COMPONENT_SHARE)
    .flat();
}

export function flagStepFreeFragments(edges: Edge[]): Edge[] {
  const stepFreeEdges = edges.filter(({ flags }) => (flags & EDGE_FLAGS.notStepFree) === 0);
  const connectedEdges = new Set(removeFragments(stepFreeEdges));
  return edges.map((edge) =>
    connectedEdges.has(edge) ? edge : { ...edge, flags: edge.flags | EDGE_FLAGS.stepFreeIsolated },
  );
}
