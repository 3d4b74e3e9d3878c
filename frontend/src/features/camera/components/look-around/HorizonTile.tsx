import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '@/contexts/theme-context';
import { COMPASS_POINTS } from '../../constants';
import { projectBearing, type OverlayMetrics } from '../../services/overlay-geometry';
import { CompassScale } from './CompassScale';
import {
  drawTile,
  DUSK_COLORS,
  MOON_PATH,
  STARS_PATH,
  SUN_PATH,
  TILE_ANGLE_DEG,
  TILE_HEIGHT,
  TILE_WIDTH,
} from './horizon-artwork';

/** Adjacent tiles overlap by this width, so that rounding leaves no gap between them. */
const OVERLAP_WIDTH = 1;

interface HorizonTileProps {
  tileIndex: number;
  headingDeg: SharedValue<number>;
  horizonY: number;
  metrics: OverlayMetrics;
}

/** The skyline around one compass point, with its part of the compass scale. */
export function HorizonTile({
  tileIndex,
  headingDeg,
  horizonY,
  metrics,
}: HorizonTileProps): ReactElement {
  const { colors } = useTheme();
  const compassPoint = COMPASS_POINTS[tileIndex];
  const paths = drawTile(tileIndex);
  const bearingDeg = tileIndex * TILE_ANGLE_DEG;
  const width = TILE_ANGLE_DEG * metrics.pointsPerDegree + OVERLAP_WIDTH;
  const height = (width * TILE_HEIGHT) / TILE_WIDTH;
  const positionStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: projectBearing(bearingDeg, headingDeg.get(), metrics) - width / 2 }],
  }));

  return (
    <Animated.View style={[styles.tile, { top: horizonY - height }, positionStyle]}>
      <Svg width={width} height={height} viewBox={`0 ${-TILE_HEIGHT} ${TILE_WIDTH} ${TILE_HEIGHT}`}>
        <Path d={STARS_PATH} fill={colors.textSecondary} />
        {compassPoint === 'east' && <Path d={MOON_PATH} fill={colors.text} />}
        {compassPoint === 'west' && <Path d={SUN_PATH} fill={DUSK_COLORS.sun} />}
        <Path d={paths.hills} fill={DUSK_COLORS.hills} />
        <Path d={paths.farRoofs} fill={DUSK_COLORS.farRoofs} />
        <Path d={paths.nearRoofs} fill={DUSK_COLORS.nearRoofs} />
        <Path d={paths.windows} fill={DUSK_COLORS.windows} />
      </Svg>
      <CompassScale
        compassPoint={compassPoint}
        width={width}
        pointsPerDegree={metrics.pointsPerDegree}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({ tile: { position: 'absolute', left: 0 } });
