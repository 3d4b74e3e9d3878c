import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { applyOpacity, OPACITY, SPACING } from '@/constants/theme';
import { createStylesHook } from '@/hooks/create-styles-hook';

/** Fades the map under the status bar, where street names would mix with the clock. */
export function StatusBarBackdrop(): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return <View style={[styles.backdrop, { height: insets.top }]} />;
}

const useStyles = createStylesHook((colors) => {
  const color = applyOpacity(colors.background, OPACITY.scrim);
  return {
    backdrop: {
      position: 'absolute',
      top: 0,
      width: '100%',
      backgroundColor: color,
      boxShadow: `0 0 ${SPACING.lg}px ${SPACING.lg}px ${color}`,
      pointerEvents: 'none',
    },
  };
});
