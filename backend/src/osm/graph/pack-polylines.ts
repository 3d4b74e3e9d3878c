import type { Polyline, PolylineSet } from '@lookabout/domain';
import Flatbush from 'flatbush';

const INDEX_NODE_SIZE = 16;

/** Returns where each item starts when items of `lengths` are concatenated, and the total. */
export function computeOffsets(lengths: number[]): Uint32Array {
  const offsets = new Uint32Array(lengths.length + 1);
  lengths.forEach((length, index) => {
    offsets[index + 1] = offsets[index] + length;
  });
  return offsets;
}

function buildSpatialIndex(polylines: Polyline[]): Flatbush {
  const index = new Flatbush(polylines.length, INDEX_NODE_SIZE, Float32Array);
  for (const polyline of polylines) {
    const xValues = polyline.map(({ x }) => x);
    const yValues = polyline.map(({ y }) => y);
    index.add(
      Math.min(...xValues),
      Math.min(...yValues),
      Math.max(...xValues),
      Math.max(...yValues),
    );
  }
  index.finish();
  return index;
}

export function packPolylines(polylines: Polyline[]): PolylineSet {
  const offsets = computeOffsets(polylines.map((polyline) => 2 * polyline.length));
  const coordinates = new Float32Array(offsets[polylines.length]);
  let offset = 0;
  for (const polyline of polylines) {
    for (const { x, y } of polyline) {
      coordinates[offset++] = x;
      coordinates[offset++] = y;
    }
  }
  const spatialIndex = polylines.length > 0 ? buildSpatialIndex(polylines) : null;
  return { offsets, coordinates, spatialIndex };
}
