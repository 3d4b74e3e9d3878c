import { computeDistanceM, type Coordinate } from '@lookabout/domain';
import type { CatalogPlace } from '@/features/places';

export function findNearestPlace(places: CatalogPlace[], origin: Coordinate): CatalogPlace | null {
  let nearestPlace: CatalogPlace | null = null;
  let minDistanceM = Infinity;
  for (const place of places) {
    const distanceM = computeDistanceM(origin, place);
    if (distanceM >= minDistanceM) continue;
    nearestPlace = place;
    minDistanceM = distanceM;
  }
  return nearestPlace;
}
