import { useEffect } from 'react';
import { useAdapters } from '@/contexts/adapters-context';
import { useIsScreenActive } from '@/hooks/use-is-screen-active';
import { getProgress } from '../services/trip-status';
import { useActiveRoute } from '../store';
import type { Trip } from '../types';

/** Publishes the route, keeps the screen awake during navigation, and plays a haptic on arrival. */
export function useTripEffects({ status, routeLine }: Trip): void {
  const { system } = useAdapters();
  const isNavigating = useIsScreenActive() && getProgress(status) !== null;
  const hasArrived = status.phase === 'arrived';

  useEffect(() => {
    useActiveRoute.setState({ routeLine });
    return () => useActiveRoute.setState({ routeLine: null });
  }, [routeLine]);

  useEffect(() => {
    if (!isNavigating) return;
    system.setKeepAwake(true);
    return () => system.setKeepAwake(false);
  }, [system, isNavigating]);

  useEffect(() => {
    if (hasArrived) system.playHaptic();
  }, [system, hasArrived]);
}
