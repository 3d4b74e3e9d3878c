import type { Coordinate } from '@lookabout/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { IconName } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { SHAPE } from '@/constants/theme';
import {
  useLocationAction,
  useLocationStatus,
  useUserPosition,
  type LocationStatus,
} from '@/features/location';
import { createStylesHook } from '@/hooks/create-styles-hook';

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
  const styles = useStyles();
  const { t } = useTranslation();
  const status = useLocationStatus();
  const position = useUserPosition();
  const locationAction = useLocationAction();
  return (
    <View style={styles.background}>
      <IconButton
        icon={ICONS[status]}
        label={t('map.locate')}
        disabled={status === 'waiting'}
        onPress={position ? () => onLocate(position) : locationAction.onPress}
      />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  // A disabled button is translucent, and the map would show through it.
  background: { borderRadius: SHAPE.radius, backgroundColor: colors.surface },
}));
