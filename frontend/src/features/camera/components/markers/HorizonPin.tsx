import { memo, type ReactElement } from 'react';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { SHAPE } from '@/constants/theme';
import { createStylesHook } from '@/hooks/create-styles-hook';
import { useAnchorX } from '../../hooks/use-anchor-x';
import type { OverlayMetrics } from '../../services/overlay-geometry';
import type { Marker, SharedPose } from '../../types';

const LABEL_PIN_SIZE = 14;
const GROUP_PIN_SIZE = 10;

interface HorizonPinProps {
  marker: Marker;
  pose: SharedPose;
  metrics: OverlayMetrics;
}

/** A dot on the horizon, at a place's exact bearing. */
export const HorizonPin = memo(function HorizonPin({
  marker,
  pose,
  metrics,
}: HorizonPinProps): ReactElement {
  const styles = useStyles();
  const anchorX = useAnchorX(marker.bearingDeg, pose, metrics);
  const hasLabel = marker.row !== null;
  const size = hasLabel ? LABEL_PIN_SIZE : GROUP_PIN_SIZE;
  const positionStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: anchorX.get() - size / 2 }],
  }));

  return (
    <Animated.View
      style={[
        styles.pin,
        hasLabel && styles.labelPin,
        { top: metrics.centerY - size / 2, width: size, height: size },
        { backgroundColor: marker.place.category.color },
        positionStyle,
      ]}
    />
  );
});

const useStyles = createStylesHook((colors) => ({
  pin: {
    position: 'absolute',
    left: 0,
    borderRadius: LABEL_PIN_SIZE / 2,
    borderWidth: SHAPE.borderWidth,
    borderColor: colors.background,
  },
  labelPin: { zIndex: 1 },
}));
