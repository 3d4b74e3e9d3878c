import type Flatbush from 'flatbush';
import type { PlanePoint } from './plane';
import {
  crossesPolyline,
  type Polyline,
  type PolylineProjection,
  projectOntoPolyline,
} from './polyline';

export interface PolylineSet {
  /** Polyline i is the x, y pairs of `coordinates` from `offsets[i]` up to `offsets[i + 1]`. */
  offsets: Uint32Array;
  coordinates: Float32Array;
  /** Null for an empty set, which Flatbush cannot represent. */
  spatialIndex: Flatbush | null;
}

export interface NearbyPolyline {
  index: number;
  projection: PolylineProjection;
}

export function getPolyline({ offsets, coordinates }: PolylineSet, index: number): Polyline {
  const polyline: Polyline = [];
  for (let offset = offsets[index]; offset < offsets[index + 1]; offset += 2) {
    polyline.push({ x: coordinates[offset], y: coordinates[offset + 1] });
  }
  return polyline;
}

/** Returns the polylines within `radiusM` of `position`, nearest first. */
export function findNearbyPolylines(
  set: PolylineSet,
  position: PlanePoint,
  radiusM: number,
): NearbyPolyline[] {
  const { x, y } = position;
  return (set.spatialIndex?.search(x - radiusM, y - radiusM, x + radiusM, y + radiusM) ?? [])
    .map((index) => ({ index, projection: projectOntoPolyline(getPolyline(set, index), position) }))
    .filter(({ projection }) => projection.distanceM <= radiusM)
    .sort((first, second) => first.projection.distanceM - second.projection.distanceM);
}

export function crossesAnyPolyline(
  set: PolylineSet,
  from: PlanePoint,
  to: PlanePoint,
  isIncluded: (index: number) => boolean = () => true,
): boolean {
  if (!set.spatialIndex) return false;
  return set.spatialIndex.collides(
    Math.min(from.x, to.x),
    Math.min(from.y, to.y),
    Math.max(from.x, to.x),
    Math.max(from.y, to.y),
    (index) => isIncluded(index) && crossesPolyline(getPolyline(set, index), from, to),
  );
}
