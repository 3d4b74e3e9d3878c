import { memo, useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { OPACITY, SHAPE } from '@/constants/theme';
import { useTheme } from '@/contexts/theme-context';
import { COMPASS_POINTS } from '../../constants';
import type { OverlayMetrics } from '../../services/overlay-geometry';
import { DUSK_COLORS } from './horizon-artwork';
import { HorizonTile } from './HorizonTile';

/** Circles around the viewer, by their distance below the horizon. Turning does not move them. */
const GROUND_RING_OFFSETS = [12, 30, 104, 170, 270];

interface DrawnHorizonProps {
  headingDeg: SharedValue<number>;
  horizonY: number;
  metrics: OverlayMetrics;
}

interface GradientBandProps {
  colors: readonly string[];
  top: number;
  bottom: number;
}

function GradientBand({ colors, top, bottom }: GradientBandProps): ReactElement {
  const gradientId = useId();
  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} x1={0} x2={0} y1={0} y2={1}>
          {colors.map((color, index) => (
            <Stop key={color} offset={index / (colors.length - 1)} stopColor={color} />
          ))}
        </LinearGradient>
      </Defs>
      <Rect y={top} width="100%" height={bottom - top} fill={`url(#${gradientId})`} />
    </>
  );
}

/** A town at dusk with a compass scale, in place of the camera's picture. */
export const DrawnHorizon = memo(function DrawnHorizon(props: DrawnHorizonProps): ReactElement {
  const { horizonY, metrics } = props;
  const { width, centerY } = metrics;
  const { colors } = useTheme();
  const ringsPath = GROUND_RING_OFFSETS.map(
    (offset) => `M0 ${horizonY + offset * 1.25}q${width / 2} ${-offset / 2} ${width} 0`,
  ).join('');

  return (
    <View style={StyleSheet.absoluteFill} aria-hidden>
      <Svg width="100%" height="100%">
        <GradientBand colors={DUSK_COLORS.sky} top={0} bottom={horizonY} />
        <GradientBand colors={DUSK_COLORS.ground} top={horizonY - 1} bottom={2 * centerY} />
        <Path
          d={ringsPath}
          fill="none"
          stroke={colors.primary}
          strokeOpacity={OPACITY.tint}
          strokeWidth={SHAPE.borderWidth}
        />
      </Svg>
      {COMPASS_POINTS.map((compassPoint, tileIndex) => (
        <HorizonTile key={compassPoint} tileIndex={tileIndex} {...props} />
      ))}
    </View>
  );
});
