import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, withTiming, type DerivedValue } from 'react-native-reanimated';
import { MOTION_DURATION_MS } from '@/constants/theme';

interface HighlightProps {
  placeId: string;
  highlightedId: DerivedValue<string | null>;
  style: StyleProp<ViewStyle>;
}

/** Covers its parent with `style` while `placeId` is highlighted. */
export function Highlight({ placeId, highlightedId, style }: HighlightProps): ReactElement {
  const opacityStyle = useAnimatedStyle(() => ({
    opacity: withTiming(highlightedId.get() === placeId ? 1 : 0, { duration: MOTION_DURATION_MS }),
  }));
  return <Animated.View style={[styles.highlight, style, opacityStyle]} />;
}

const styles = StyleSheet.create({
  highlight: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
