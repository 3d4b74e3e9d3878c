import { toRadians } from '@lookabout/domain';
import type { Marker } from '../types';

const RING_COUNT = 4;
const SECTORS_PER_RING_STEP = 6;

/** Coordinates are in the unit circle, with north at y = -1. */
export interface RadarDot {
  placeId: string;
  color: string;
  x: number;
  y: number;
}

/**
 * Returns one dot per occupied cell of a polar grid, for the first of `markers` in it. The square
 * root of the distance spreads out the near places.
 */
export function listRadarDots(markers: Marker[], radiusM: number): RadarDot[] {
  const dotsByCell = new Map<number, RadarDot>();
  for (const { place, distanceM, bearingDeg } of markers) {
    const radius = Math.sqrt(distanceM / radiusM);
    const ring = Math.ceil(radius * RING_COUNT);
    const sector = Math.floor((bearingDeg / 360) * ring * SECTORS_PER_RING_STEP);
    const cell = sector * (RING_COUNT + 1) + ring;
    if (dotsByCell.has(cell)) continue;
    dotsByCell.set(cell, {
      placeId: place.id,
      color: place.category.color,
      x: radius * Math.sin(toRadians(bearingDeg)),
      y: -radius * Math.cos(toRadians(bearingDeg)),
    });
  }
  return [...dotsByCell.values()];
}
