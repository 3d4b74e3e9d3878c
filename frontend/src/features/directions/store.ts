import type { Coordinate } from '@lookabout/domain';
import { create } from 'zustand';

/** The route that Directions shows; `routeLine` is null while it shows none. */
export const useActiveRoute = create<{ routeLine: Coordinate[] | null }>()(() => ({
  routeLine: null,
}));
