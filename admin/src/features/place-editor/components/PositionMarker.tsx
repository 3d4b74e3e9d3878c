import type { Coordinate } from '@lookabout/domain';
import {
  divIcon,
  marker as createMarker,
  type LatLng,
  type LeafletMouseEvent,
  type Map as LeafletMap,
  type Marker,
} from 'leaflet';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { createPortal } from 'react-dom';
import { CategoryBadge } from '@/features/categories';
import classes from './PositionMarker.module.css';

const MARKER_SIZE_PX = 44;
/** About 10 cm. */
const COORDINATE_DECIMAL_COUNT = 6;

interface PositionMarkerProps {
  map: LeafletMap;
  position: Coordinate | null;
  categoryId: string | null;
  onChange: (position: Coordinate) => void;
}

function createDraggableMarker(element: HTMLElement): Marker {
  const icon = divIcon({
    html: element,
    className: classes.marker,
    iconSize: [MARKER_SIZE_PX, MARKER_SIZE_PX],
  });
  // The coordinate fields are the keyboard's way to move it.
  return createMarker([0, 0], { icon, draggable: true, autoPan: true, keyboard: false });
}

function roundDegrees(degrees: number): number {
  return Number(degrees.toFixed(COORDINATE_DECIMAL_COUNT));
}

/** Shows `position` on `map`. A drag of the marker or a click on the map changes it. */
export function PositionMarker({
  map,
  position,
  categoryId,
  onChange,
}: PositionMarkerProps): ReactElement {
  const [element] = useState(() => document.createElement('div'));
  const [marker] = useState(() => createDraggableMarker(element));
  const reportPosition = useEffectEvent(({ lat, lng }: LatLng) =>
    onChange({ lat: roundDegrees(lat), lon: roundDegrees(lng) }),
  );

  useEffect(() => {
    const handleClick = ({ latlng }: LeafletMouseEvent): void => reportPosition(latlng);
    const handleDragEnd = (): void => reportPosition(marker.getLatLng());
    map.on('click', handleClick);
    marker.on('dragend', handleDragEnd);
    return () => {
      map.off('click', handleClick);
      marker.off('dragend', handleDragEnd);
    };
  }, [map, marker]);

  const { lat, lon } = position ?? {};
  useEffect(() => {
    if (lat === undefined || lon === undefined) return;
    marker.setLatLng([lat, lon]).addTo(map);
    if (!map.getBounds().contains([lat, lon])) map.panTo([lat, lon], { animate: false });
    return () => void marker.remove();
  }, [map, marker, lat, lon]);

  return createPortal(<CategoryBadge categoryId={categoryId} sizePx={MARKER_SIZE_PX} />, element);
}
