import { computeDistanceM } from '@lookabout/domain';
import { useEffect, useEffectEvent, useState, type RefObject } from 'react';
import { ZOOMS, type TownMapHandle } from '@/features/map';
import { getProgress } from '../services/trip-status';
import type { Trip } from '../types';

/** A new street route stays in view as a whole until the user is this far from its start. */
const MAX_OVERVIEW_DISTANCE_M = 40;

type MapMode = 'overview' | 'following' | 'free';

function getAutomaticMode({ status, routeLine }: Trip): MapMode {
  const progress = getProgress(status);
  if (!routeLine || !progress || progress.kind === 'straightLine') return 'overview';
  const startDistanceM = computeDistanceM(routeLine[0], progress.remainingPath[0]);
  return startDistanceM > MAX_OVERVIEW_DISTANCE_M ? 'following' : 'overview';
}

/** Moves the map with the trip. The mode is automatic until `selectMode` is called. */
export function useMapFollowing(
  mapRef: RefObject<TownMapHandle | null>,
  trip: Trip,
): { mode: MapMode; selectMode: (mode: MapMode) => void } {
  const { place, status, routeLine } = trip;
  const [selectedMode, selectMode] = useState<MapMode | null>(null);
  const remainingPath = getProgress(status)?.remainingPath;
  const position = remainingPath?.[0];
  const mode = selectedMode ?? getAutomaticMode(trip);

  const showOverview = useEffectEvent(() =>
    mapRef.current?.fitCoordinates(remainingPath ?? [place]),
  );
  const showPosition = useEffectEvent((zoom?: number) =>
    mapRef.current?.moveTo(position ?? place, zoom),
  );

  useEffect(() => {
    if (mode === 'overview') showOverview();
  }, [mode, routeLine, status.phase]);
  useEffect(() => {
    if (mode === 'following') showPosition();
  }, [mode, position]);
  // Sets the zoom only when following starts, so that the zoom buttons keep their effect.
  useEffect(() => {
    if (mode === 'following') showPosition(ZOOMS.street);
  }, [mode]);

  return { mode, selectMode };
}
