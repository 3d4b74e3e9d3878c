import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { OPACITY, OVERLAY_COLORS } from '@/constants/theme';
import { useTheme } from '@/contexts/theme-context';
import { projectBearing, type OverlayMetrics, type SharedPose } from '@/features/camera';
import { projectGroundPath, type ViewPolygon } from '../../services/ground-path';
import type { RouteProgress } from '../../types';

const CANVAS_WIDTH_DEG = 160;
const CANVAS_HEIGHT_DEG = 60;
const VIEW_BOX = `${-CANVAS_WIDTH_DEG / 2} 0 ${CANVAS_WIDTH_DEG} ${CANVAS_HEIGHT_DEG}`;

function formatPathData(polygons: ViewPolygon[]): string {
  return polygons
    .map((polygon) =>
      polygon.map(
        ({ azimuthDeg, depressionDeg }) => `${azimuthDeg.toFixed(2)} ${depressionDeg.toFixed(2)}`,
      ),
    )
    .map((vertices) => `M${vertices.join('L')}Z`)
    .join('');
}

interface GroundPathProps {
  progress: RouteProgress;
  pose: SharedPose;
  metrics: OverlayMetrics;
}

/** Drawn once per position fix; a sensor sample only moves it. Must be a child of `MarkerLayer`. */
export const GroundPath = memo(function GroundPath({
  progress,
  pose,
  metrics,
}: GroundPathProps): ReactElement {
  const { colors } = useTheme();
  const { band, chevrons } = projectGroundPath(progress);
  const { bearingDeg } = progress;
  const width = CANVAS_WIDTH_DEG * metrics.pointsPerDegree;
  const headingStyle = useAnimatedStyle(() => {
    const centerX = projectBearing(bearingDeg, pose.get()?.headingDeg ?? 0, metrics);
    return { transform: [{ translateX: centerX - width / 2 }] };
  });
  return (
    <Animated.View
      aria-hidden
      style={[styles.canvas, { top: metrics.centerY, width }, headingStyle]}
    >
      <Svg
        testID="ground-path"
        width={width}
        height={CANVAS_HEIGHT_DEG * metrics.pointsPerDegree}
        viewBox={VIEW_BOX}
      >
        <Path d={formatPathData(band)} fill={OVERLAY_COLORS.scrim} fillOpacity={OPACITY.scrim} />
        <Path d={formatPathData(chevrons)} fill={colors.success} />
      </Svg>
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  canvas: { position: 'absolute', left: 0, pointerEvents: 'none' },
});
