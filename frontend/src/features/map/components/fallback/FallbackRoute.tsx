import { MAP_COLORS, projectCoordinate, type Coordinate } from '@lookabout/domain';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedProps,
  useDerivedValue,
  type SharedValue,
} from 'react-native-reanimated';
import Svg, { G, Path } from 'react-native-svg';
import { ROUTE_WIDTHS, type MapSize } from '@/adapters/map';
import type { Theme } from '@/constants/theme';
import { computeScreenOffset } from '../../services/mercator-camera';
import type { MercatorCamera } from '../../types';

const AnimatedPath = Animated.createAnimatedComponent(Path);

/** Redrawn at the view's size for each frame: a canvas of the route's size could exceed any texture. */
export const FallbackRoute = memo(function FallbackRoute({
  camera,
  route,
  size: { width, height },
  theme,
}: {
  camera: SharedValue<MercatorCamera>;
  route: Coordinate[];
  size: MapSize;
  theme: Theme;
}): ReactElement {
  const points = route.map(projectCoordinate);
  const path = useDerivedValue(() => {
    const currentCamera = camera.get();
    const vertices = points.map((point) => {
      const { x, y } = computeScreenOffset(currentCamera, point);
      return `${(width / 2 + x).toFixed(1)} ${(height / 2 + y).toFixed(1)}`;
    });
    return `M${vertices.join('L')}`;
  });
  const casingProps = useAnimatedProps(() => ({ d: path.get() }));
  const lineProps = useAnimatedProps(() => ({ d: path.get() }));
  return (
    <Svg testID="route-line" width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        <AnimatedPath
          animatedProps={casingProps}
          stroke={MAP_COLORS[theme.name].land}
          strokeWidth={ROUTE_WIDTHS.casing}
        />
        <AnimatedPath
          animatedProps={lineProps}
          stroke={theme.colors.success}
          strokeWidth={ROUTE_WIDTHS.line}
        />
      </G>
    </Svg>
  );
});
