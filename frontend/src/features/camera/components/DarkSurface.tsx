import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ScreenStatusBar } from '@/components/ScreenStatusBar';
import { THEMES } from '@/constants/theme';
import { ThemeContext } from '@/contexts/theme-context';

/** Fills the screen, and gives `children` the dark tokens in either theme. */
export function DarkSurface({ children }: PropsWithChildren): ReactElement {
  return (
    <ThemeContext value={THEMES.dark}>
      <ScreenStatusBar style="light" />
      <View style={styles.surface}>{children}</View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  surface: { flex: 1, backgroundColor: THEMES.dark.colors.background },
});
