import { memo, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
import type { MapMarker } from '@/adapters/map';
import { Touchable } from '@/components/Touchable';
import type { MercatorCamera } from '../../types';
import { AnchoredView } from './AnchoredView';

export const FallbackMarker = memo(function FallbackMarker({
  camera,
  marker: { coordinate, size, zIndex, content, caption, label, onPress },
}: {
  camera: SharedValue<MercatorCamera>;
  marker: MapMarker;
}): ReactElement {
  return (
    <AnchoredView
      camera={camera}
      coordinate={coordinate}
      size={size}
      style={{ zIndex, pointerEvents: onPress ? 'auto' : 'none' }}
    >
      {onPress ? (
        <Touchable aria-label={label} onPress={onPress} style={styles.frame}>
          {content}
        </Touchable>
      ) : (
        <View accessible role="img" aria-label={label} aria-hidden={!label} style={styles.frame}>
          {content}
        </View>
      )}
      {caption && (
        <Pressable
          accessible={false}
          aria-hidden
          tabIndex={-1}
          onPress={onPress}
          style={[styles.caption, { top: size / 2 + caption.offsetY, width: caption.width }]}
        >
          {caption.content}
        </Pressable>
      )}
    </AnchoredView>
  );
});

const styles = StyleSheet.create({
  frame: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  caption: { position: 'absolute', alignSelf: 'center' },
});
