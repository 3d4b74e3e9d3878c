import {
  MAX_TILE_ZOOM,
  MIN_TILE_ZOOM,
  type Bounds,
  type Coordinate,
  type TownSettings,
} from '@lookabout/domain';
import { useComputedColorScheme } from '@mantine/core';
import {
  latLngBounds,
  map as createMap,
  tileLayer,
  type LatLngBounds,
  type Map as LeafletMap,
} from 'leaflet';
import { useCallback, useState, type ReactElement, type ReactNode } from 'react';
import classes from './TownMap.module.css';

/** Tiles have twice the nominal resolution, so they stay legible when enlarged. */
const MAX_ZOOM = MAX_TILE_ZOOM + 2;
/** Share of the town's size by which the map can be dragged past each edge. */
const PAN_MARGIN_RATIO = 0.5;
const ATTRIBUTION =
  '© <a href="https://www.openstreetmap.org/copyright" target="_blank">OpenStreetMap</a> contributors';

interface TownMapProps {
  town: TownSettings;
  /** Defaults to a view of the whole town. Later changes have no effect. */
  initialCenter?: Coordinate | null;
  children?: (map: LeafletMap) => ReactNode;
}

function toLatLngBounds({ west, south, east, north }: Bounds): LatLngBounds {
  return latLngBounds([south, west], [north, east]);
}

function createTownMap(
  container: HTMLElement,
  bounds: Bounds,
  center?: Coordinate | null,
): LeafletMap {
  const map = createMap(container, {
    minZoom: MIN_TILE_ZOOM,
    maxZoom: MAX_ZOOM,
    maxBounds: toLatLngBounds(bounds).pad(PAN_MARGIN_RATIO),
    // The wheel scrolls the page.
    scrollWheelZoom: false,
  });
  map.attributionControl.setPrefix(ATTRIBUTION);
  return center
    ? map.setView([center.lat, center.lon], MAX_TILE_ZOOM)
    : map.fitBounds(toLatLngBounds(bounds));
}

/** The town's own tiles. Renders nothing before the first map import. */
export function TownMap({
  town: { bounds, tileUrlTemplates },
  initialCenter,
  children,
}: TownMapProps): ReactElement | null {
  const [map, setMap] = useState<LeafletMap | null>(null);
  const [center] = useState(initialCenter);
  const themeName = useComputedColorScheme('light');
  const tileUrlTemplate = tileUrlTemplates?.[themeName];

  const attachMap = useCallback(
    (container: HTMLDivElement) => {
      if (!bounds || !tileUrlTemplate) return;
      const newMap = createTownMap(container, bounds, center);
      tileLayer(tileUrlTemplate, {
        bounds: toLatLngBounds(bounds),
        maxNativeZoom: MAX_TILE_ZOOM,
        maxZoom: MAX_ZOOM,
      }).addTo(newMap);
      setMap(newMap);
      return () => void newMap.remove();
    },
    [bounds, center, tileUrlTemplate],
  );

  if (!tileUrlTemplate) return null;
  return (
    <>
      <div ref={attachMap} role="group" aria-label="Map of the town" className={classes.map} />
      {map && children?.(map)}
    </>
  );
}
