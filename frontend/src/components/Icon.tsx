import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ThemeColors } from '@lookabout/domain';
import type { ReactElement } from 'react';
import type { StyleProp, TextStyle } from 'react-native';
import { ICON_SIZES } from '@/constants/theme';
import { useTheme } from '@/contexts/theme-context';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

export function isIconName(name: string): name is IconName {
  return Object.hasOwn(MaterialCommunityIcons.glyphMap, name);
}

interface IconProps {
  name: IconName;
  size?: number;
  color?: keyof ThemeColors;
  style?: StyleProp<TextStyle>;
}

/** Decorative: the surrounding control carries the label. */
export function Icon({
  name,
  size = ICON_SIZES.medium,
  color = 'primary',
  style,
}: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <MaterialCommunityIcons
      name={name}
      size={size}
      color={colors[color]}
      style={style}
      aria-hidden
    />
  );
}
