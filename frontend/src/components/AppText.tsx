import type { ThemeColors } from '@lookabout/domain';
import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import { TEXT_STYLES } from '@/constants/theme';
import { useTheme } from '@/contexts/theme-context';

interface AppTextProps extends TextProps {
  variant?: keyof typeof TEXT_STYLES;
  color?: keyof ThemeColors;
}

export function AppText({
  variant = 'body',
  color = 'text',
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors } = useTheme();
  return <Text {...textProps} style={[TEXT_STYLES[variant], { color: colors[color] }, style]} />;
}
