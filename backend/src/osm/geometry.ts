import { groupBy, type Coordinate } from '@lookabout/domain';
import type { OsmExtract, OsmNode, OsmRelation, OsmWay } from './extract';

/** A triangle, with its first node repeated at the end. */
const MIN_RING_NODE_COUNT = 4;

/** The last node of each ring is its first. */
export interface AreaRings {
  outer: OsmNode[][];
  inner: OsmNode[][];
}

/** Returns the runs of at least two nodes of `way` that `extract` contains. */
export function getWayLines(extract: OsmExtract, way: Pick<OsmWay, 'nodeIds'>): OsmNode[][] {
  const lines: OsmNode[][] = [[]];
  for (const nodeId of way.nodeIds) {
    const node = extract.nodes.get(nodeId);
    if (node) lines[lines.length - 1].push(node);
    else lines.push([]);
  }
  return lines.filter((line) => line.length >= 2);
}

/**
 * Joins lists that share an end node into chains. A chain has the direction of the first of its
 * lists, and ends where it closes.
 */
export function joinWays(nodeIdLists: number[][]): number[][] {
  const unusedLists = new Set(nodeIdLists.filter((list) => list.length >= 2));
  const endpoints = [...unusedLists].flatMap((list) => [
    { nodeId: list[0], list },
    { nodeId: list[list.length - 1], list },
  ]);
  const endpointsByNodeId = groupBy(endpoints, ({ nodeId }) => nodeId);

  const extendChain = (chain: number[]): number[] => {
    while (chain[0] !== chain[chain.length - 1]) {
      const next = endpointsByNodeId
        .get(chain[chain.length - 1])
        ?.find(({ list }) => unusedLists.has(list));
      if (!next) break;
      unusedLists.delete(next.list);
      const nodeIds = next.list[0] === next.nodeId ? next.list : next.list.toReversed();
      chain.push(...nodeIds.slice(1));
    }
    return chain;
  };

  const chains: number[][] = [];
  for (const list of unusedLists) {
    unusedLists.delete(list);
    const forwardChain = extendChain([...list]);
    chains.push(extendChain(forwardChain.reverse()).reverse());
  }
  return chains;
}

/** A ring that leaves a clipped extract is closed by a straight line across its missing nodes. */
function buildRings(extract: OsmExtract, nodeIdLists: number[][]): OsmNode[][] {
  return joinWays(nodeIdLists)
    .filter((chain) => chain[0] === chain[chain.length - 1])
    .map((chain) => chain.slice(0, -1).flatMap((nodeId) => extract.nodes.get(nodeId) ?? []))
    .map((nodes) => [...nodes, nodes[0]])
    .filter((ring) => ring.length >= MIN_RING_NODE_COUNT);
}

/** Returns the closed rings of a way or a multipolygon. Chains that do not close are dropped. */
export function getAreaRings(extract: OsmExtract, element: OsmWay | OsmRelation): AreaRings {
  if (element.type === 'way') return { outer: buildRings(extract, [element.nodeIds]), inner: [] };

  const buildMemberRings = (roles: string[]): OsmNode[][] =>
    buildRings(
      extract,
      element.members
        .filter((member) => member.type === 'way' && roles.includes(member.role))
        .map((member) => extract.ways.get(member.id)?.nodeIds ?? []),
    );
  return { outer: buildMemberRings(['outer', '']), inner: buildMemberRings(['inner']) };
}

/** Even-odd rule: a coordinate inside both an outer and an inner ring is outside the area. */
export function isInsideRings(rings: Coordinate[][], { lat, lon }: Coordinate): boolean {
  let isInside = false;
  for (const ring of rings) {
    for (let index = 1; index < ring.length; index++) {
      const [from, to] = [ring[index - 1], ring[index]];
      if (from.lat > lat === to.lat > lat) continue;
      const crossingLon = from.lon + ((lat - from.lat) / (to.lat - from.lat)) * (to.lon - from.lon);
      if (lon < crossingLon) isInside = !isInside;
    }
  }
  return isInside;
}
