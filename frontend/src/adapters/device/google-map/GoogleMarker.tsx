import { memo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Marker } from 'react-native-maps';
import type { MapMarker } from '@/adapters/map';
import { toLatLng } from './conversions';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

export const GoogleMarker = memo(function GoogleMarker({
  marker: { coordinate, size, zIndex, content, label, onPress },
}: {
  marker: MapMarker;
}): ReactElement {
  const [isDrawn, setIsDrawn] = useState(false);
  // The layout event precedes the native mount, and the last bitmap is drawn when tracking stops.
  const stopTracking = (): void => void requestAnimationFrame(() => setIsDrawn(true));
  return (
    <Marker
      coordinate={toLatLng(coordinate)}
      anchor={CENTER_ANCHOR}
      zIndex={zIndex}
      tracksViewChanges={!isDrawn}
      tappable={onPress !== undefined}
      accessibilityLabel={label}
      onPress={onPress}
      stopPropagation
    >
      <View
        collapsable={false}
        onLayout={stopTracking}
        style={[styles.frame, { width: size, height: size }]}
      >
        {content}
      </View>
    </Marker>
  );
});

const styles = StyleSheet.create({ frame: { alignItems: 'center', justifyContent: 'center' } });
