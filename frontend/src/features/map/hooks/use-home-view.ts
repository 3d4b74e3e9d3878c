import {
  computeDistanceM,
  containsCoordinate,
  formatDistance,
  type Coordinate,
} from '@lookabout/domain';
import { useEffect, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import type { MapCamera } from '@/adapters/map';
import { useUserPosition } from '@/features/location';
import { showToast } from '@/services/toast';
import { ZOOMS } from '../constants';
import type { TownMapHandle } from '../types';
import { useTownArea } from './use-town-area';

/** Opens the map on a user who is in town, and on the town for everyone else. */
export function useHomeView(mapRef: RefObject<TownMapHandle | null>): {
  initialCamera: MapCamera;
  locateUser: (position: Coordinate) => void;
} {
  const { t, i18n } = useTranslation();
  const { center, bounds } = useTownArea();
  const position = useUserPosition();
  const positionInTown = position && containsCoordinate(bounds, position) ? position : null;

  // The first fix usually arrives after the map has opened.
  useEffect(() => {
    if (positionInTown && !mapRef.current?.hasMoved) mapRef.current?.moveTo(positionInTown);
  }, [mapRef, positionInTown]);

  const locateUser = (userPosition: Coordinate): void => {
    if (containsCoordinate(bounds, userPosition)) {
      mapRef.current?.moveTo(userPosition, ZOOMS.street);
      return;
    }
    const distance = formatDistance(computeDistanceM(userPosition, center), i18n.language);
    showToast({ message: t('map.farFromTown', { distance }) });
    mapRef.current?.moveTo(center, ZOOMS.town);
  };

  return { initialCamera: { center: positionInTown ?? center, zoom: ZOOMS.town }, locateUser };
}
