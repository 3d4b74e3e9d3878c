import type { OsmExtract, OsmNode, OsmTags } from '../extract';
import { getWayLines } from '../geometry';
import { isArea } from './squares';
import { isPassableNode, isWalkableWay } from './walkable-ways';

/** Lines connect where they share a node object. */
export interface WalkableLine {
  nodes: OsmNode[];
  tags: OsmTags;
  isCrossing?: boolean;
}

export function collectWayLines(extract: OsmExtract): WalkableLine[] {
  return [...extract.ways.values()]
    .filter(({ tags }) => isWalkableWay(tags) && !isArea(tags))
    .flatMap((way) => getWayLines(extract, way).map((nodes) => ({ nodes, tags: way.tags })));
}

/** Returns the nodes at which lines meet each other or themselves. Closing a ring does not count. */
export function findJunctions(lines: WalkableLine[]): Set<OsmNode> {
  const visitedNodes = new Set<OsmNode>();
  const junctions = new Set<OsmNode>();
  for (const { nodes } of lines) {
    for (const node of nodes[0] === nodes.at(-1) ? nodes.slice(1) : nodes) {
      if (visitedNodes.has(node)) junctions.add(node);
      visitedNodes.add(node);
    }
  }
  return junctions;
}

/** A copy connects to nothing, so the lines on both sides of a closed gate end at it. */
function disconnectBarrier(node: OsmNode): OsmNode {
  return isPassableNode(node.tags) ? node : { ...node };
}

/** Splits `lines` at junctions and closed barriers, so that they connect only at their ends. */
export function splitLines(lines: WalkableLine[]): WalkableLine[] {
  const junctions = findJunctions(lines);
  return lines.flatMap((line) => {
    const { nodes } = line;
    const parts: WalkableLine[] = [];
    let startIndex = 0;
    for (let index = 1; index < nodes.length; index++) {
      const node = nodes[index];
      if (index < nodes.length - 1 && !junctions.has(node) && isPassableNode(node.tags)) continue;
      parts.push({ ...line, nodes: nodes.slice(startIndex, index + 1).map(disconnectBarrier) });
      startIndex = index;
    }
    return parts;
  });
}
