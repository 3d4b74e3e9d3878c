import { toRadians } from '@lookabout/domain';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Circle, Path } from 'react-native-svg';
import { AppText } from '@/components/AppText';
import { SHAPE } from '@/constants/theme';
import { useTheme } from '@/contexts/theme-context';
import { FIELD_OF_VIEW_DEG } from '../../constants';
import { listRadarDots } from '../../services/radar-dots';
import type { Marker, SharedPose } from '../../types';

const SIZE = 88;
const VIEW_BOX = `${-SIZE / 2} ${-SIZE / 2} ${SIZE} ${SIZE}`;
const DISC_RADIUS = 37;
const PLOT_RADIUS = 32;
const DOT_RADIUS = 1.9;
const USER_DOT_RADIUS = 3;
const NORTH_BADGE_RADIUS = SIZE / 2 - DISC_RADIUS;
const WEDGE_OPACITY = 0.28;
const WEDGE_X = DISC_RADIUS * Math.sin(toRadians(FIELD_OF_VIEW_DEG / 2));
const WEDGE_Y = -DISC_RADIUS * Math.cos(toRadians(FIELD_OF_VIEW_DEG / 2));
const WEDGE_PATH = `M0 0L${-WEDGE_X} ${WEDGE_Y}A${DISC_RADIUS} ${DISC_RADIUS} 0 0 1 ${WEDGE_X} ${WEDGE_Y}z`;

interface RadarProps {
  markers: Marker[];
  radiusM: number;
  pose: SharedPose;
}

/** The places around the user from above, turned so that the field of view points up. */
export const Radar = memo(function Radar({ markers, radiusM, pose }: RadarProps): ReactElement {
  const { colors } = useTheme();
  const { t } = useTranslation();
  const rotationStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${-(pose.get()?.headingDeg ?? 0)}deg` }],
  }));

  return (
    <View aria-hidden>
      <Svg width={SIZE} height={SIZE} viewBox={VIEW_BOX}>
        <Circle
          r={DISC_RADIUS}
          fill={colors.background}
          stroke={colors.border}
          strokeWidth={SHAPE.borderWidth}
        />
        <Circle r={DISC_RADIUS / 2} fill="none" stroke={colors.border} />
        <Path d={WEDGE_PATH} fill={colors.primary} opacity={WEDGE_OPACITY} />
      </Svg>
      <Animated.View style={[StyleSheet.absoluteFill, rotationStyle]}>
        <Svg width={SIZE} height={SIZE} viewBox={VIEW_BOX}>
          {listRadarDots(markers, radiusM).map(({ placeId, color, x, y }) => (
            <Circle
              key={placeId}
              cx={x * PLOT_RADIUS}
              cy={y * PLOT_RADIUS}
              r={DOT_RADIUS}
              fill={color}
            />
          ))}
          <Circle r={USER_DOT_RADIUS} fill={colors.text} stroke={colors.background} />
          <Circle cy={-DISC_RADIUS} r={NORTH_BADGE_RADIUS} fill={colors.surface} />
        </Svg>
        <AppText variant="microStrong" color="error" allowFontScaling={false} style={styles.north}>
          {t('camera.compass.north')}
        </AppText>
      </Animated.View>
    </View>
  );
});

const styles = StyleSheet.create({
  north: { position: 'absolute', top: 0, alignSelf: 'center', lineHeight: 2 * NORTH_BADGE_RADIUS },
});
