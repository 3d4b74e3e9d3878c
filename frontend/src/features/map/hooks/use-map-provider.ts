import { MAX_TILE_ZOOM } from '@lookabout/domain';
import { Platform } from 'react-native';
import type { MapComponent, MapProps } from '@/adapters/map';
import { useAdapters } from '@/contexts/adapters-context';
import { useTheme } from '@/contexts/theme-context';
import { useTileUrlTemplate } from '@/features/sync';
import { useIsOnline } from '@/hooks/use-is-online';
import { useIsScreenReaderEnabled } from '@/hooks/use-is-screen-reader-enabled';
import { ZOOMS } from '../constants';
import { useGoogleMapState } from '../store';

/** Google's own map stays sharp at a zoom at which enlarged tiles blur. */
const MAX_VECTOR_ZOOM = 20;

interface MapProvider extends Pick<MapProps, 'tileUrlTemplate' | 'maxZoom'> {
  /** Null selects the fallback map. */
  GoogleMap: MapComponent | null;
}

/** Selects the Google map whenever it can show a base map, and the fallback map otherwise. */
export function useMapProvider(): MapProvider {
  const { GoogleMap } = useAdapters();
  const { hasLoadedOnline, hasTimedOut } = useGoogleMapState();
  const hasScreenReader = useIsScreenReaderEnabled();
  const isOnline = useIsOnline();
  const tileUrlTemplate = useTileUrlTemplate(useTheme().name);

  const fallbackProvider = { GoogleMap: null, tileUrlTemplate, maxZoom: ZOOMS.max };
  if (!GoogleMap || hasTimedOut) return fallbackProvider;
  // A Google marker is a bitmap, and has a spoken name only together with Google's info window.
  if (hasScreenReader && tileUrlTemplate !== null) return fallbackProvider;
  if (isOnline) return { GoogleMap, tileUrlTemplate: null, maxZoom: MAX_VECTOR_ZOOM };
  // Google's map stays blank, overlays included, until it has loaded online once.
  if (!hasLoadedOnline || tileUrlTemplate === null) return fallbackProvider;
  // Its iOS overlay does not enlarge tiles.
  return { GoogleMap, tileUrlTemplate, maxZoom: Platform.OS === 'ios' ? MAX_TILE_ZOOM : ZOOMS.max };
}
