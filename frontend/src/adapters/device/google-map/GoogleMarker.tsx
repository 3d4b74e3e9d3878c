import { memo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Marker } from 'react-native-maps';
import type { MapMarker } from '@/adapters/map';
import { toLatLng } from './conversions';

export const GoogleMarker = memo(function GoogleMarker({
  marker: { coordinate, size, zIndex, content, caption, label, onPress },
}: {
  marker: MapMarker;
}): ReactElement {
  const [isDrawn, setIsDrawn] = useState(false);
  // The layout event precedes the native mount, and the last bitmap is drawn when tracking stops.
  const stopTracking = (): void => void requestAnimationFrame(() => setIsDrawn(true));
  const width = Math.max(size, caption?.width ?? 0);
  const height = caption ? size / 2 + caption.offsetY + caption.height : size;
  return (
    <Marker
      coordinate={toLatLng(coordinate)}
      anchor={{ x: 0.5, y: size / 2 / height }}
      zIndex={zIndex}
      tracksViewChanges={!isDrawn}
      tappable={onPress !== undefined}
      accessibilityLabel={label}
      onPress={onPress}
      stopPropagation
    >
      <View collapsable={false} onLayout={stopTracking} style={{ width, height }}>
        <View style={[styles.square, { width: size, height: size }]}>{content}</View>
        {caption && <View style={styles.caption}>{caption.content}</View>}
      </View>
    </Marker>
  );
});

const styles = StyleSheet.create({
  square: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
  caption: { position: 'absolute', left: 0, right: 0, bottom: 0 },
});
