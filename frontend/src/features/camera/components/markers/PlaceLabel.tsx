import { formatDistance } from '@lookabout/domain';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  FadeIn,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  type DerivedValue,
} from 'react-native-reanimated';
import { Touchable } from '@/components/Touchable';
import {
  createHardShadow,
  createOutlineStyle,
  MIN_TOUCH_SIZE,
  MOTION_DURATION_MS,
  SHAPE,
  SPACING,
} from '@/constants/theme';
import { CategoryIcon } from '@/features/places';
import { createStylesHook } from '@/hooks/create-styles-hook';
import { useAnchorX } from '../../hooks/use-anchor-x';
import { useMarkerDescription } from '../../hooks/use-marker-description';
import { useOpenPlace } from '../../hooks/use-open-place';
import type { Label } from '../../services/arrange-markers';
import {
  computeLabelLeft,
  computeRowOffset,
  type OverlayMetrics,
} from '../../services/overlay-geometry';
import type { SharedPose } from '../../types';
import { OverlayText } from '../OverlayText';
import { Highlight } from './Highlight';

const ICON_SIZE = 28;
const NAME_LINE_HEIGHT = 16;
const DISTANCE_LINE_HEIGHT = 14;
/** Hides a label whose pin is this far outside the picture, before React removes it. */
const EDGE_FADE_WIDTH = 8;
const ENTERING_ANIMATION = FadeIn.duration(MOTION_DURATION_MS);

export interface PlaceLabelProps {
  label: Label;
  pose: SharedPose;
  metrics: OverlayMetrics;
  highlightedId: DerivedValue<string | null>;
}

/** A single word is truncated, because a second line would split it at an arbitrary letter. */
function getMaxLineCount(name: string): number {
  return /[ -]/.test(name) ? 2 : 1;
}

export const PlaceLabel = memo(function PlaceLabel({
  label,
  pose,
  metrics,
  highlightedId,
}: PlaceLabelProps): ReactElement {
  const { place, distanceM, bearingDeg, row } = label;
  const styles = useStyles();
  const { language } = useTranslation().i18n;
  const description = useMarkerDescription(label);
  const openPlace = useOpenPlace();
  const anchorX = useAnchorX(bearingDeg, pose, metrics);
  const labelWidth = useSharedValue(metrics.maxLabelWidth);

  const height = metrics.maxLabelHeight;
  const top = metrics.centerY - computeRowOffset(row, metrics) - height / 2;
  const positionStyle = useAnimatedStyle(() => {
    const x = anchorX.get();
    const edgeDistance = Math.min(x, metrics.width - x);
    return {
      opacity: interpolate(edgeDistance, [-EDGE_FADE_WIDTH, 0], [0, 1], 'clamp'),
      transform: [{ translateX: computeLabelLeft(x, labelWidth.get(), metrics) }],
    };
  });

  return (
    <Animated.View style={[styles.position, { top, height }, positionStyle]}>
      <Animated.View entering={ENTERING_ANIMATION}>
        <Touchable
          aria-label={description}
          onPress={() => openPlace(place)}
          onLayout={({ nativeEvent }) => labelWidth.set(nativeEvent.layout.width)}
          style={[styles.label, { maxWidth: metrics.maxLabelWidth }]}
        >
          <CategoryIcon category={place.category} size={ICON_SIZE} />
          <View style={styles.texts}>
            <OverlayText
              variant="smallStrong"
              numberOfLines={getMaxLineCount(place.title)}
              style={styles.name}
            >
              {place.title}
            </OverlayText>
            <OverlayText variant="microStrong" color="primary" style={styles.distance}>
              {formatDistance(distanceM, language)}
            </OverlayText>
          </View>
        </Touchable>
        <Highlight placeId={place.id} highlightedId={highlightedId} style={styles.highlight} />
      </Animated.View>
    </Animated.View>
  );
});

const useStyles = createStylesHook((colors) => ({
  position: { position: 'absolute', left: 0, justifyContent: 'center' },
  label: {
    ...createOutlineStyle(colors),
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: MIN_TOUCH_SIZE,
    gap: SPACING.sm - SHAPE.borderWidth,
    paddingHorizontal: SPACING.sm - SHAPE.borderWidth,
    paddingVertical: SPACING.xs - SHAPE.borderWidth,
  },
  texts: { flexShrink: 1 },
  name: { lineHeight: NAME_LINE_HEIGHT },
  distance: { lineHeight: DISTANCE_LINE_HEIGHT },
  highlight: {
    ...createHardShadow(colors.emphasisShadow),
    borderColor: colors.primary,
    borderWidth: SHAPE.borderWidth,
    borderRadius: SHAPE.radius,
  },
}));
