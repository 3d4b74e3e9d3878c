import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';
import { applyOpacity, OVERLAY_COLORS, SHAPE } from '@/constants/theme';
import { createStylesHook } from '@/hooks/create-styles-hook';
import { useAnchorX } from '../../hooks/use-anchor-x';
import { computeLeaderLength, type OverlayMetrics } from '../../services/overlay-geometry';
import type { Marker, SharedPose } from '../../types';
import { Highlight } from './Highlight';

const LABEL_DOT_SIZE = 14;
const GROUP_DOT_SIZE = 10;
const LEADER_OUTLINE_OPACITY = 0.35;

interface HorizonPinProps extends Omit<Marker, 'distanceM'> {
  pose: SharedPose;
  metrics: OverlayMetrics;
  highlightedId: DerivedValue<string | null>;
}

/** A dot at a place's exact bearing, with a leader line up to its label if it has one. */
export const HorizonPin = memo(function HorizonPin({
  place,
  bearingDeg,
  row,
  pose,
  metrics,
  highlightedId,
}: HorizonPinProps): ReactElement {
  const styles = useStyles();
  const anchorX = useAnchorX(bearingDeg, pose, metrics);
  const dotSize = row === null ? GROUP_DOT_SIZE : LABEL_DOT_SIZE;
  const positionStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: anchorX.get() - dotSize / 2 }],
  }));

  return (
    <Animated.View
      style={[
        styles.pin,
        row !== null && styles.labelPin,
        { bottom: metrics.centerY - dotSize / 2 },
        positionStyle,
      ]}
    >
      {row !== null && (
        <View style={[styles.leader, { height: computeLeaderLength(row, metrics) - dotSize / 2 }]}>
          <Highlight placeId={place.id} highlightedId={highlightedId} style={styles.highlight} />
        </View>
      )}
      <View
        style={[
          styles.dot,
          { width: dotSize, height: dotSize, backgroundColor: place.category.color },
        ]}
      />
    </Animated.View>
  );
});

const useStyles = createStylesHook((colors) => ({
  pin: { position: 'absolute', left: 0, alignItems: 'center', pointerEvents: 'none' },
  labelPin: { zIndex: 1 },
  leader: {
    width: SHAPE.borderWidth,
    backgroundColor: OVERLAY_COLORS.text,
    boxShadow: `0 0 0 1px ${applyOpacity(colors.background, LEADER_OUTLINE_OPACITY)}`,
  },
  highlight: { backgroundColor: colors.primary },
  dot: {
    borderRadius: LABEL_DOT_SIZE / 2,
    borderWidth: SHAPE.borderWidth,
    borderColor: colors.background,
  },
}));
