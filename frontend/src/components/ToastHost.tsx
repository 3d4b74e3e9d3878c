import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SCREEN_MARGIN, THEMES } from '@/constants/theme';
import { ThemeContext, useTheme } from '@/contexts/theme-context';
import { hideToast, useToastStore } from '@/services/toast';
import { Banner } from './Banner';

const DURATION_MS = 4000;
const DURATION_WITH_ACTION_MS = 8000;
/** Clears the tab bar and a screen's bottom button. */
const BOTTOM_OFFSET = 84;

/** Shows what `showToast` sets, in the inverse theme so that it differs from a card. Mounted once. */
export function ToastHost(): ReactElement | null {
  const inverseTheme = useTheme().name === 'dark' ? THEMES.light : THEMES.dark;
  const insets = useSafeAreaInsets();
  const toast = useToastStore((state) => state.toast);

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(hideToast, toast.action ? DURATION_WITH_ACTION_MS : DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  const runAction = (): void => {
    hideToast();
    toast.action?.onPress();
  };
  return (
    <View style={[styles.container, { bottom: insets.bottom + BOTTOM_OFFSET }]}>
      <ThemeContext value={inverseTheme}>
        <Banner
          icon="information-outline"
          message={toast.message}
          action={toast.action && { label: toast.action.label, onPress: runAction }}
        />
      </ThemeContext>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', left: SCREEN_MARGIN, right: SCREEN_MARGIN },
});
