import type { ThemeColors } from '@lookabout/domain';
import { StyleSheet } from 'react-native';
import { THEMES } from '@/constants/theme';
import { useTheme } from '@/contexts/theme-context';

/** Builds a style sheet once per theme, and returns a hook that selects the active one. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: ThemeColors) => Styles,
): () => Styles {
  const sheets = {
    dark: StyleSheet.create(buildStyles(THEMES.dark.colors)),
    light: StyleSheet.create(buildStyles(THEMES.light.colors)),
  };
  return function useStyles() {
    return sheets[useTheme().name];
  };
}
