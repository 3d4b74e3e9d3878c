import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import {
  applyOpacity,
  createOutlineStyle,
  ICON_SIZES,
  MIN_TOUCH_SIZE,
  OPACITY,
  SHAPE,
  SPACING,
} from '@/constants/theme';
import { updateSettings, useSettings } from '@/features/settings';
import { useWalkingGraphPath } from '@/features/sync';
import { createStylesHook } from '@/hooks/create-styles-hook';
import { useIsSmallScreen } from '../../hooks/use-is-small-screen';
import { TripText } from '../TripText';

const TRACK_WIDTH = 48;
const THUMB_SIZE = 20;

export function FollowStreetsSwitch(): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const isSmallScreen = useIsSmallScreen();
  const hasGraph = useWalkingGraphPath() !== null;
  const isOn = useSettings((settings) => settings.isFollowingStreets);
  if (!hasGraph) {
    return (
      <TripText variant="caption" color="textSecondary">
        {t('directions.followStreets.unavailable')}
      </TripText>
    );
  }
  return (
    <Touchable
      role="switch"
      aria-label={t('directions.followStreets.label')}
      aria-checked={isOn}
      accessibilityHint={t('directions.followStreets.description')}
      onPress={() => updateSettings({ isFollowingStreets: !isOn })}
      style={styles.row}
    >
      <Icon name="map-marker-path" size={ICON_SIZES.large} />
      <View style={styles.texts}>
        <TripText variant="bodyStrong">{t('directions.followStreets.label')}</TripText>
        {!isOn && !isSmallScreen && (
          <TripText variant="caption" color="textSecondary">
            {t('directions.followStreets.description')}
          </TripText>
        )}
      </View>
      <View style={[styles.track, isOn && styles.checkedTrack]}>
        <View style={[styles.thumb, isOn && styles.checkedThumb]} />
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: {
    ...createOutlineStyle(colors),
    backgroundColor: applyOpacity(colors.primary, OPACITY.tint),
    borderColor: colors.primary,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
  },
  texts: { flex: 1, paddingVertical: SPACING.sm },
  track: {
    ...createOutlineStyle(colors),
    width: TRACK_WIDTH,
    padding: SHAPE.borderWidth,
    borderColor: colors.textSecondary,
  },
  checkedTrack: {
    alignItems: 'flex-end',
    backgroundColor: colors.primary,
    borderColor: colors.primary,
  },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: SHAPE.smallRadius,
    backgroundColor: colors.textSecondary,
  },
  checkedThumb: { backgroundColor: colors.onPrimary },
}));
