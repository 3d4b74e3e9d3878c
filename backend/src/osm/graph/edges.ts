import { computePolylineLengthM, EDGE_FLAGS, type Plane, type Polyline } from '@lookabout/domain';
import type { OsmNode } from '../extract';
import { isArea } from './squares';
import type { WalkableLine } from './walkable-lines';
import { isStepFreeNode } from './walkable-ways';

export interface Edge {
  from: OsmNode;
  to: OsmNode;
  polyline: Polyline;
  lengthM: number;
  /** Empty for a way without a name. */
  name: string;
  canInheritName: boolean;
  flags: number;
}

function computeFlags({ nodes, tags, isCrossing }: WalkableLine): number {
  const isSteps = tags.highway === 'steps';
  const isStepFree =
    (!isSteps || tags['ramp:wheelchair'] === 'yes') &&
    nodes.every((node) => isStepFreeNode(node.tags));
  const isEnclosed = tags.tunnel === 'yes' || tags.indoor === 'yes' || tags.highway === 'corridor';

  let flags = 0;
  if (isSteps) flags |= EDGE_FLAGS.steps;
  if (!isStepFree) flags |= EDGE_FLAGS.notStepFree;
  if ((tags.bridge ?? 'no') !== 'no') flags |= EDGE_FLAGS.bridge;
  if (isEnclosed) flags |= EDGE_FLAGS.enclosed;
  if (isArea(tags)) flags |= EDGE_FLAGS.square;
  if (isCrossing) flags |= EDGE_FLAGS.crossing;
  return flags;
}

export function createEdge(line: WalkableLine, plane: Plane): Edge {
  const { nodes, tags } = line;
  const polyline = nodes.map(plane.toPlanePoint);
  return {
    from: nodes[0],
    to: nodes[nodes.length - 1],
    polyline,
    lengthM: computePolylineLengthM(polyline),
    name: tags.name ?? tags['bridge:name'] ?? '',
    canInheritName: tags.footway === 'sidewalk' || isArea(tags),
    flags: computeFlags(line),
  };
}
