import { useEffect, useState, type ReactElement } from 'react';
import type { GoogleMapProps, MapComponent } from '@/adapters/map';
import { useTileUrlTemplate } from '@/features/sync';
import { useIsOnline } from '@/hooks/use-is-online';
import { useIsScreenActive } from '@/hooks/use-is-screen-active';
import { recordGoogleMapTimeout, useGoogleMapState } from '../store';

const READINESS_TIMEOUT_MS = 10_000;

/** Mounts `GoogleMap`, and records what `useMapProvider` needs to know about its start. */
export function GoogleMapHost({
  GoogleMap,
  ...mapProps
}: Omit<GoogleMapProps, 'onReady' | 'onLoad'> & { GoogleMap: MapComponent }): ReactElement | null {
  const isOnline = useIsOnline();
  const isScreenActive = useIsScreenActive();
  const [isReady, setIsReady] = useState(false);
  const hasLoadedOnline = useGoogleMapState((state) => state.hasLoadedOnline);
  const hasTiles = useTileUrlTemplate(mapProps.theme.name) !== null;
  // On a connection that carries no data the map is ready but blank, and the tiles serve better.
  const isPending = !isReady || (!hasLoadedOnline && hasTiles);

  useEffect(() => {
    if (!isPending || !isScreenActive) return;
    const timer = setTimeout(recordGoogleMapTimeout, READINESS_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isPending, isScreenActive]);

  // An Android map that is detached before it is ready never adds its children, so it starts anew.
  if (!isReady && !isScreenActive) return null;
  return (
    <GoogleMap
      {...mapProps}
      onReady={() => setIsReady(true)}
      onLoad={() => {
        if (isOnline) useGoogleMapState.setState({ hasLoadedOnline: true });
      }}
    />
  );
}
