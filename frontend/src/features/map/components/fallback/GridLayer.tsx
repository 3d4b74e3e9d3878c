import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import type { MapSize } from '@/adapters/map';
import { computeWorldSize } from '@/services/map-projection';
import type { MercatorCamera } from '../../types';

/** At a whole zoom level. A cell grows to twice this before it divides. */
const CELL_SIZE = 64;

/** One square of lines, larger than the view, that shifts by less than a cell to appear endless. */
export const GridLayer = memo(function GridLayer({
  camera,
  size,
  color,
}: {
  camera: SharedValue<MercatorCamera>;
  size: MapSize;
  color: string;
}): ReactElement {
  const transformStyle = useAnimatedStyle(() => {
    const { x, y, zoom } = camera.get();
    const scale = 2 ** (zoom % 1);
    const worldSize = computeWorldSize(zoom);
    const translateX = -((x * worldSize) % (CELL_SIZE * scale));
    const translateY = -((y * worldSize) % (CELL_SIZE * scale));
    return { transform: [{ translateX }, { translateY }, { scale }] };
  });

  const cellCount = 2 * Math.ceil(Math.max(size.width, size.height) / CELL_SIZE / 2 + 1);
  const length = cellCount * CELL_SIZE;
  const offsets = Array.from({ length: cellCount }, (_, index) => index * CELL_SIZE);
  const lineFrames = offsets.flatMap((offset) => [
    { left: offset, width: 1, height: length },
    { top: offset, width: length, height: 1 },
  ]);
  return (
    <Animated.View
      testID="map-grid"
      style={[styles.grid, { width: length, height: length, margin: -length / 2 }, transformStyle]}
    >
      {lineFrames.map((frame, index) => (
        <View key={index} style={[styles.line, frame, { backgroundColor: color }]} />
      ))}
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  grid: { position: 'absolute', left: '50%', top: '50%' },
  line: { position: 'absolute' },
});
