import {
  computeBearingDeg,
  computeBounds,
  computeDistanceM,
  containsCoordinate,
  expandBounds,
  normalizeHeading,
  type CatalogPlace,
  type Coordinate,
} from '@lookabout/domain';
import type { Marker } from '../types';
import type { OverlayMetrics } from './overlay-geometry';

type RowLimits = Pick<OverlayMetrics, 'rowCount' | 'labelSpacingDeg'>;

/** Returns a function that reserves the lowest free row at a bearing, or returns null. */
function createRowAllocator({
  rowCount,
  labelSpacingDeg,
}: RowLimits): (bearingDeg: number) => number | null {
  const rows = Array.from({ length: rowCount }, (_, row) => row);
  const freeRowsByDegree = Array.from({ length: 360 }, () => rows);
  const spacingDeg = Math.ceil(labelSpacingDeg);

  return (bearingDeg) => {
    const centerDeg = Math.floor(bearingDeg);
    if (freeRowsByDegree[centerDeg].length === 0) return null;

    const [row] = freeRowsByDegree[centerDeg];
    for (let offsetDeg = -spacingDeg; offsetDeg <= spacingDeg; offsetDeg++) {
      const degree = normalizeHeading(centerDeg + offsetDeg);
      freeRowsByDegree[degree] = freeRowsByDegree[degree].filter((freeRow) => freeRow !== row);
    }
    return row;
  };
}

/**
 * Returns the places within `radiusM`, nearest first. Rows are assigned around the full circle, so
 * they do not depend on the heading.
 */
export function layOutMarkers(
  places: CatalogPlace[],
  origin: Coordinate,
  radiusM: number,
  rowLimits: RowLimits,
): Marker[] {
  const radiusBounds = expandBounds(computeBounds([origin]), radiusM);
  const markers: Omit<Marker, 'row'>[] = [];
  for (const place of places) {
    if (!containsCoordinate(radiusBounds, place)) continue;
    const distanceM = computeDistanceM(origin, place);
    if (distanceM > radiusM) continue;
    markers.push({ place, distanceM, bearingDeg: computeBearingDeg(origin, place) });
  }
  markers.sort((a, b) => a.distanceM - b.distanceM);

  const allocateRow = createRowAllocator(rowLimits);
  // Allocated in sorted order, the markers of a large town are faster to scan for each sample.
  return markers.map(({ place, distanceM, bearingDeg }) => ({
    place,
    distanceM,
    bearingDeg,
    row: allocateRow(bearingDeg),
  }));
}
