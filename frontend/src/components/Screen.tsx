import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStylesHook } from '@/hooks/create-styles-hook';
import { StreetBackdrop } from './StreetBackdrop';

/** The themed background, with content below the status bar. */
export function Screen({
  hasBackdrop = false,
  children,
}: PropsWithChildren<{ hasBackdrop?: boolean }>): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      {hasBackdrop && <StreetBackdrop />}
      {children}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));
