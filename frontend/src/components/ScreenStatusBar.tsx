import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';

/** Overrides the theme's status bar while a screen that shows a picture under it has focus. */
export function ScreenStatusBar({ style }: { style: 'light' | 'dark' }): ReactElement | null {
  return useIsFocused() ? <StatusBar style={style} /> : null;
}
