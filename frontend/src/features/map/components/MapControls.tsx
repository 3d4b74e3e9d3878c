import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { GOOGLE_LOGO_HEIGHT } from '@/adapters/map';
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
    <>
      <Animated.View
        style={[styles.attribution, hasGoogleLogo && styles.aboveGoogleLogo, offsetStyle]}
      >
        <MapAttribution />
      </Animated.View>
      <Animated.View style={[styles.buttons, offsetStyle]}>{children}</Animated.View>
    </>
  );
}

const styles = StyleSheet.create({
  attribution: {
    position: 'absolute',
    left: SPACING.sm,
    bottom: SPACING.sm,
    pointerEvents: 'none',
  },
  aboveGoogleLogo: { bottom: GOOGLE_LOGO_HEIGHT },
  buttons: { position: 'absolute', right: SCREEN_MARGIN, bottom: SCREEN_MARGIN, gap: SPACING.md },
});
