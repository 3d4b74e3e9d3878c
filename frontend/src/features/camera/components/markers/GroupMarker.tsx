import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { Touchable } from '@/components/Touchable';
import { createOutlineStyle, MIN_TOUCH_SIZE } from '@/constants/theme';
import { createStylesHook } from '@/hooks/create-styles-hook';
import { useAnchorX } from '../../hooks/use-anchor-x';
import type { MarkerGroup } from '../../services/arrange-markers';
import {
  computeGroupLeft,
  GROUP_TOP_OFFSET,
  type OverlayMetrics,
} from '../../services/overlay-geometry';
import type { SharedPose } from '../../types';
import { OverlayText } from '../OverlayText';

const BADGE_HEIGHT = 32;

interface GroupMarkerProps {
  group: MarkerGroup;
  groupIndex: number;
  groupCount: number;
  pose: SharedPose;
  metrics: OverlayMetrics;
  onPress: () => void;
}

/** "+N", below the dots of the places that have no label. */
export function GroupMarker({
  group,
  groupIndex,
  groupCount,
  pose,
  metrics,
  onPress,
}: GroupMarkerProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const anchorX = useAnchorX(group.bearingDeg, pose, metrics);
  const positionStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: computeGroupLeft(anchorX.get(), groupIndex, groupCount, metrics) }],
  }));
  const count = group.markers.length;

  return (
    <Animated.View
      style={[styles.position, { top: metrics.centerY + GROUP_TOP_OFFSET }, positionStyle]}
    >
      <Touchable
        aria-label={t('camera.morePlaces', { count })}
        onPress={onPress}
        style={styles.touchTarget}
      >
        <View style={styles.badge}>
          <OverlayText variant="smallStrong">+{count}</OverlayText>
        </View>
      </Touchable>
    </Animated.View>
  );
}

const useStyles = createStylesHook((colors) => ({
  position: { position: 'absolute', left: 0 },
  touchTarget: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, justifyContent: 'center' },
  badge: {
    ...createOutlineStyle(colors),
    height: BADGE_HEIGHT,
    borderRadius: BADGE_HEIGHT / 2,
    borderColor: colors.textSecondary,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
