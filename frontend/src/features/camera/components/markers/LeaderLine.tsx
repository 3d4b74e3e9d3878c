import { memo, type ReactElement } from 'react';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { applyOpacity, OVERLAY_COLORS, SHAPE } from '@/constants/theme';
import { createStylesHook } from '@/hooks/create-styles-hook';
import { useAnchorX } from '../../hooks/use-anchor-x';
import {
  computeBaselineY,
  computeHorizonY,
  computeRowOffset,
} from '../../services/overlay-geometry';
import { Highlight } from './Highlight';
import type { PlaceLabelProps } from './PlaceLabel';

const WIDTH = SHAPE.borderWidth;
/** A transform scales the line to its length, so that a change of pitch needs no layout. */
const UNSCALED_LENGTH = 100;
const OUTLINE_OPACITY = 0.35;

/** Joins a pin to its label, which is below the horizon when the camera points far down. */
export const LeaderLine = memo(function LeaderLine({
  label,
  pose,
  metrics,
  highlightedId,
}: PlaceLabelProps): ReactElement {
  const styles = useStyles();
  const anchorX = useAnchorX(label.bearingDeg, pose, metrics);
  const rowOffset = computeRowOffset(label.row, metrics);
  const lineStyle = useAnimatedStyle(() => {
    const pitchDeg = pose.get()?.pitchDeg ?? 0;
    const labelY = computeBaselineY(pitchDeg, metrics) - rowOffset;
    const deltaY = labelY - computeHorizonY(pitchDeg, metrics);
    return {
      transform: [
        { translateX: anchorX.get() - WIDTH / 2 },
        { translateY: deltaY / 2 },
        { scaleY: Math.abs(deltaY) / UNSCALED_LENGTH },
      ],
    };
  });

  return (
    <Animated.View style={[styles.line, { top: metrics.centerY - UNSCALED_LENGTH / 2 }, lineStyle]}>
      <Highlight placeId={label.place.id} highlightedId={highlightedId} style={styles.highlight} />
    </Animated.View>
  );
});

const useStyles = createStylesHook((colors) => ({
  line: {
    position: 'absolute',
    left: 0,
    width: WIDTH,
    height: UNSCALED_LENGTH,
    backgroundColor: OVERLAY_COLORS.text,
    boxShadow: `0 0 0 1px ${applyOpacity(colors.background, OUTLINE_OPACITY)}`,
  },
  highlight: { backgroundColor: colors.primary },
}));
