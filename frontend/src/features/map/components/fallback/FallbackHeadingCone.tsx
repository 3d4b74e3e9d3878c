import { toRadians } from '@lookabout/domain';
import { useId, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import Svg, { Defs, Path, RadialGradient, Stop } from 'react-native-svg';
import { HEADING_CONE, type HeadingCone } from '@/adapters/map';
import type { MercatorCamera } from '../../types';
import { AnchoredView } from './AnchoredView';

const RADIUS = HEADING_CONE.length;
const EDGE_X = RADIUS * Math.sin(toRadians(HEADING_CONE.halfAngleDeg));
const EDGE_Y = RADIUS * Math.cos(toRadians(HEADING_CONE.halfAngleDeg));
const SECTOR_PATH = `M${RADIUS} ${RADIUS}l${-EDGE_X} ${-EDGE_Y}a${RADIUS} ${RADIUS} 0 0 1 ${2 * EDGE_X} 0z`;

export function FallbackHeadingCone({
  camera,
  coordinate,
  headingDeg,
  color,
}: HeadingCone & { camera: SharedValue<MercatorCamera>; color: string }): ReactElement {
  const gradientId = useId();
  const rotationStyle = useAnimatedStyle(() => {
    const angleDeg = headingDeg.get();
    return { opacity: angleDeg === null ? 0 : 1, transform: [{ rotate: `${angleDeg ?? 0}deg` }] };
  });
  return (
    <AnchoredView camera={camera} coordinate={coordinate} size={2 * RADIUS} style={styles.cone}>
      <Animated.View aria-hidden style={rotationStyle}>
        <Svg width={2 * RADIUS} height={2 * RADIUS}>
          <Defs>
            <RadialGradient
              id={gradientId}
              gradientUnits="userSpaceOnUse"
              cx={RADIUS}
              cy={RADIUS}
              r={RADIUS}
            >
              <Stop offset={0.2} stopColor={color} stopOpacity={0.6} />
              <Stop offset={1} stopColor={color} stopOpacity={0.05} />
            </RadialGradient>
          </Defs>
          <Path d={SECTOR_PATH} fill={`url(#${gradientId})`} />
        </Svg>
      </Animated.View>
    </AnchoredView>
  );
}

const styles = StyleSheet.create({ cone: { pointerEvents: 'none' } });
