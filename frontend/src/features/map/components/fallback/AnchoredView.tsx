import { projectCoordinate, type Coordinate } from '@lookabout/domain';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { computeScreenOffset } from '../../services/mercator-camera';
import type { MercatorCamera } from '../../types';

interface AnchoredViewProps extends PropsWithChildren {
  camera: SharedValue<MercatorCamera>;
  coordinate: Coordinate;
  size: number;
  style: StyleProp<ViewStyle>;
}

/**
 * A square that stays centred on `coordinate`. Each has its own transform, because Android drops
 * touches outside the bounds of a shared, translated parent.
 */
export function AnchoredView({
  camera,
  coordinate,
  size,
  style,
  children,
}: AnchoredViewProps): ReactElement {
  const { x, y } = projectCoordinate(coordinate);
  const offsetStyle = useAnimatedStyle(() => {
    const offset = computeScreenOffset(camera.get(), { x, y });
    return { transform: [{ translateX: offset.x }, { translateY: offset.y }] };
  });
  return (
    <Animated.View
      style={[styles.anchor, { width: size, height: size, margin: -size / 2 }, style, offsetStyle]}
    >
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({ anchor: { position: 'absolute', left: '50%', top: '50%' } });
