import { useColorScheme } from 'react-native';
import { THEMES, type Theme } from '@/constants/theme';
import { useSettings } from '../store';

export function useSelectedTheme(): Theme {
  const appearance = useSettings((settings) => settings.appearance);
  const systemThemeName = useColorScheme() === 'dark' ? 'dark' : 'light';
  return THEMES[appearance === 'system' ? systemThemeName : appearance];
}
