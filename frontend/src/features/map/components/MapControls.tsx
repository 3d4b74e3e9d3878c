import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { MOTION_DURATION_MS, SCREEN_MARGIN, SPACING } from '@/constants/theme';
import { MapAttribution } from './MapAttribution';

/** The attribution and a column of buttons, which rise with what covers the map's lower edge. */
export function MapControls({
  bottomPadding,
  hasGoogleLogo,
  children,
}: PropsWithChildren<{ bottomPadding: number; hasGoogleLogo: boolean }>): ReactElement {
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: withTiming(-bottomPadding, { duration: MOTION_DURATION_MS }) }],
  }));
  return (
    <Animated.View style={[StyleSheet.absoluteFill, styles.layer, offsetStyle]}>
      <MapAttribution hasGoogleLogo={hasGoogleLogo} />
      <View style={styles.buttons}>{children}</View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  layer: { pointerEvents: 'box-none' },
  buttons: { position: 'absolute', right: SCREEN_MARGIN, bottom: SCREEN_MARGIN, gap: SPACING.md },
});
