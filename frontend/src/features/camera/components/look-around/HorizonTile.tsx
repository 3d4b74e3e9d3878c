import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import Svg, { Line, Path } from 'react-native-svg';
import { MIN_TOUCH_SIZE, SHAPE } from '@/constants/theme';
import { useTheme } from '@/contexts/theme-context';
import { COMPASS_POINTS } from '../../constants';
import {
  GROUP_TOP_OFFSET,
  projectBearing,
  type OverlayMetrics,
} from '../../services/overlay-geometry';
import { OverlayText } from '../OverlayText';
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
const TICK_INTERVAL_DEG = 5;
const TICK_HEIGHT = 8;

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
  const { t } = useTranslation();
  const compassPoint = COMPASS_POINTS[tileIndex];
  const paths = drawTile(tileIndex);
  const bearingDeg = tileIndex * TILE_ANGLE_DEG;
  const width = TILE_ANGLE_DEG * metrics.pointsPerDegree + OVERLAP_WIDTH;
  const height = (width * TILE_HEIGHT) / TILE_WIDTH;
  const tickGap = TICK_INTERVAL_DEG * metrics.pointsPerDegree - SHAPE.borderWidth;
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
      <Svg width={width} height={TICK_HEIGHT} style={styles.scale}>
        <Line
          x1={tickGap / 2}
          x2={width}
          y1={TICK_HEIGHT / 2}
          y2={TICK_HEIGHT / 2}
          stroke={colors.textSecondary}
          strokeWidth={TICK_HEIGHT}
          strokeDasharray={[SHAPE.borderWidth, tickGap]}
        />
      </Svg>
      <OverlayText variant="heading" color={compassPoint === 'north' ? 'error' : 'primary'}>
        {t(`camera.compass.${compassPoint}`)}
      </OverlayText>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  tile: { position: 'absolute', left: 0, alignItems: 'center' },
  scale: { marginTop: 2 * GROUP_TOP_OFFSET + MIN_TOUCH_SIZE },
});
