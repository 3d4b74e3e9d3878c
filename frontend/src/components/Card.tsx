import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { createCardStyle } from '@/constants/theme';
import { createStylesHook } from '@/hooks/create-styles-hook';

export function Card({ style, ...viewProps }: ViewProps): ReactElement {
  const styles = useStyles();
  return <View {...viewProps} style={[styles.card, style]} />;
}

const useStyles = createStylesHook((colors) => ({ card: createCardStyle(colors) }));
