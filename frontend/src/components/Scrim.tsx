import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { OPACITY, OVERLAY_COLORS } from '@/constants/theme';

/** Darkens one edge of a picture so that light text on it is legible. */
export function Scrim({ edge, height }: { edge: 'top' | 'bottom'; height: number }): ReactElement {
  const gradientId = useId();
  const isTop = edge === 'top';
  return (
    <View style={[styles.scrim, { height, [edge]: 0 }]} aria-hidden>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1={0} x2={0} y1={isTop ? 0 : 1} y2={isTop ? 1 : 0}>
            <Stop offset={0} stopColor={OVERLAY_COLORS.scrim} stopOpacity={OPACITY.scrim} />
            <Stop offset={1} stopColor={OVERLAY_COLORS.scrim} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', left: 0, right: 0, pointerEvents: 'none' },
});
