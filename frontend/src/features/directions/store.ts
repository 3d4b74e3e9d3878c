import type { RoutePoint } from '@lookabout/domain';
import { create } from 'zustand';

/** The route that Directions shows; `points` is null while it shows none. */
export const useActiveRoute = create<{ points: RoutePoint[] | null }>()(() => ({ points: null }));
