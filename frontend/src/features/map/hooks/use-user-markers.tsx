import type { Coordinate } from '@lookabout/domain';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { MapMarker } from '@/adapters/map';
import { useIsPositionApproximate } from '@/features/location';
import { USER_DOT_SIZE, USER_HALO_SIZE, UserDot, UserHalo } from '../components/markers/UserDot';
import { MARKER_Z_INDEXES } from '../constants';

export function useUserMarkers(position: Coordinate | null): MapMarker[] {
  const { t } = useTranslation();
  const isApproximate = useIsPositionApproximate();
  return useMemo(() => {
    if (!position) return [];
    const dot = {
      id: 'user-dot',
      coordinate: position,
      size: USER_DOT_SIZE,
      zIndex: MARKER_Z_INDEXES.userDot,
      content: <UserDot />,
      label: t('map.yourPosition'),
    };
    const halo = {
      id: 'user-halo',
      coordinate: position,
      size: USER_HALO_SIZE,
      zIndex: MARKER_Z_INDEXES.userHalo,
      content: <UserHalo />,
    };
    return isApproximate ? [halo, dot] : [dot];
  }, [position, isApproximate, t]);
}
