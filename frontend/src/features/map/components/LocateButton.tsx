import type { Coordinate } from '@lookabout/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { IconName } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import {
  useLocationAction,
  useLocationStatus,
  useUserPosition,
  type LocationStatus,
} from '@/features/location';

const ICONS: Record<LocationStatus, IconName> = {
  notAsked: 'crosshairs',
  denied: 'crosshairs-off',
  servicesOff: 'crosshairs-off',
  waiting: 'crosshairs-question',
  available: 'crosshairs-gps',
};

/** Passes the user's position to `onLocate`, or takes the step that turns location on. */
export function LocateButton({
  onLocate,
}: {
  onLocate: (position: Coordinate) => void;
}): ReactElement {
  const { t } = useTranslation();
  const status = useLocationStatus();
  const position = useUserPosition();
  const locationAction = useLocationAction();
  return (
    <IconButton
      icon={ICONS[status]}
      label={t('map.locate')}
      disabled={status === 'waiting'}
      onPress={position ? () => onLocate(position) : locationAction.onPress}
    />
  );
}
