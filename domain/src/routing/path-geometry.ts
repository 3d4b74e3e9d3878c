import { computePlaneDistanceM, type PlanePoint } from './plane';
import type { Polyline, PolylineProjection } from './polyline';
import { getPolyline } from './polyline-set';
import type { WalkingGraph } from './walking-graph';

/** Points closer than this are one point, as a snap onto a vertex and that vertex are. */
const MIN_SEGMENT_LENGTH_M = 0.2;

type Cut = Pick<PolylineProjection, 'point' | 'segmentIndex'>;

/** `start` cuts the first of `arcs`, and `end` the last. */
export interface Path {
  arcs: number[];
  start: Cut;
  end: Cut;
}

/** The part of a path that follows one arc. */
export interface Leg {
  arc: number;
  /** Where the leg starts, as an index into the path's points and as a distance along the path. */
  pointIndex: number;
  startM: number;
}

export interface PathGeometry {
  points: PlanePoint[];
  legs: Leg[];
  lengthM: number;
}

/** Returns the points of `arc` in walking order, cut at `from` and `to` where they are given. */
function sliceArc(graph: WalkingGraph, arc: number, from: Cut | null, to: Cut | null): Polyline {
  const isForward = arc % 2 === 0;
  const lowerCut = isForward ? from : to;
  const upperCut = isForward ? to : from;
  let points = getPolyline(graph.edgeLines, arc >> 1);
  if (upperCut) points = [...points.slice(0, upperCut.segmentIndex + 1), upperCut.point];
  if (lowerCut) points = [lowerCut.point, ...points.slice(lowerCut.segmentIndex + 1)];
  return isForward ? points : points.reverse();
}

export function buildPathGeometry(graph: WalkingGraph, { arcs, start, end }: Path): PathGeometry {
  const points = [start.point];
  const legs: Leg[] = [];
  let lengthM = 0;
  arcs.forEach((arc, index) => {
    const leg = { arc, pointIndex: points.length - 1, startM: lengthM };
    const from = index === 0 ? start : null;
    const to = index === arcs.length - 1 ? end : null;
    for (const point of sliceArc(graph, arc, from, to)) {
      const segmentLengthM = computePlaneDistanceM(points[points.length - 1], point);
      if (segmentLengthM < MIN_SEGMENT_LENGTH_M) continue;
      points.push(point);
      lengthM += segmentLengthM;
    }
    if (lengthM > leg.startM) legs.push(leg);
  });
  return { points, legs, lengthM };
}
