import type { Coordinate, RoutePoint } from '@lookabout/domain';
import { create } from 'zustand';

/** The route that Directions shows; `points` is null while it shows none. */
export const useActiveRoute = create<{ points: RoutePoint[] | null }>()(() => ({ points: null }));

export function setActiveRoute(coordinates: Coordinate[] | null): void {
  const points = coordinates?.map(({ lat, lon }): RoutePoint => [lat, lon]) ?? null;
  useActiveRoute.setState({ points });
}
