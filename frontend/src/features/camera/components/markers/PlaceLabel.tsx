import { formatDistance } from '@lookabout/domain';
import type { ReactElement } from 'react';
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
  computeLeaderLength,
  type OverlayMetrics,
} from '../../services/overlay-geometry';
import type { SharedPose } from '../../types';
import { OverlayText } from '../OverlayText';
import { Highlight } from './Highlight';

const ICON_SIZE = 32;
/** Hides a label whose pin is this far outside the picture, before React removes it. */
const EDGE_FADE_WIDTH = 8;
const ENTERING_ANIMATION = FadeIn.duration(MOTION_DURATION_MS);

interface PlaceLabelProps {
  label: Label;
  pose: SharedPose;
  metrics: OverlayMetrics;
  highlightedId: DerivedValue<string | null>;
}

export function PlaceLabel({ label, pose, metrics, highlightedId }: PlaceLabelProps): ReactElement {
  const { place, distanceM, bearingDeg, row, neighborAngles } = label;
  const styles = useStyles();
  const { language } = useTranslation().i18n;
  const description = useMarkerDescription(label);
  const openPlace = useOpenPlace();
  const anchorX = useAnchorX(bearingDeg, pose, metrics);
  const labelWidth = useSharedValue(metrics.maxLabelWidth);

  const top = metrics.centerY - computeLeaderLength(row, metrics) - metrics.labelHeight;
  const positionStyle = useAnimatedStyle(() => {
    const x = anchorX.get();
    const edgeDistance = Math.min(x, metrics.width - x);
    return {
      opacity: interpolate(edgeDistance, [-EDGE_FADE_WIDTH, 0], [0, 1], 'clamp'),
      transform: [{ translateX: computeLabelLeft(x, labelWidth.get(), neighborAngles, metrics) }],
    };
  });

  return (
    <Animated.View style={[styles.position, { top }, positionStyle]}>
      <Animated.View entering={ENTERING_ANIMATION}>
        <Touchable
          aria-label={description}
          onPress={() => openPlace(place)}
          onLayout={({ nativeEvent }) => labelWidth.set(nativeEvent.layout.width)}
          style={[styles.label, { height: metrics.labelHeight, maxWidth: metrics.maxLabelWidth }]}
        >
          <CategoryIcon category={place.category} size={ICON_SIZE} />
          <View style={styles.texts}>
            <OverlayText variant="smallStrong">{place.title}</OverlayText>
            <OverlayText variant="microStrong" color="primary">
              {formatDistance(distanceM, language)}
            </OverlayText>
          </View>
        </Touchable>
        <Highlight placeId={place.id} highlightedId={highlightedId} style={styles.highlight} />
      </Animated.View>
    </Animated.View>
  );
}

const useStyles = createStylesHook((colors) => ({
  position: { position: 'absolute', left: 0, zIndex: 1 },
  label: {
    ...createOutlineStyle(colors),
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm - 2,
    paddingLeft: SPACING.xs + 1,
    paddingRight: SPACING.sm - 2,
  },
  texts: { flexShrink: 1 },
  highlight: {
    ...createHardShadow(colors.emphasisShadow),
    borderColor: colors.primary,
    borderWidth: SHAPE.borderWidth,
    borderRadius: SHAPE.radius,
  },
}));
