import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { useTheme } from '@/contexts/theme-context';

const VIEWFINDER_PATH =
  'M4 25V9a5 5 0 0 1 5-5h16M71 4h16a5 5 0 0 1 5 5v16M92 71v16a5 5 0 0 1-5 5H71M25 92H9a5 5 0 0 1-5-5V71';
const PIN_PATH =
  'M48 76C41 67 29 53 29 40a19 19 0 0 1 38 0c0 13-12 27-19 36zM48 33a7 7 0 0 0 0 14a7 7 0 0 0 0-14z';

function LogoShape({ color, transform }: { color: string; transform?: string }): ReactElement {
  return (
    <G transform={transform}>
      <Path d={VIEWFINDER_PATH} fill="none" stroke={color} strokeWidth={8} />
      <Path d={PIN_PATH} fill={color} fillRule="evenodd" />
    </G>
  );
}

/** A map pin in a viewfinder. */
export function Logo({ size }: { size: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <LogoShape color={colors.emphasisShadow} transform="translate(4 4)" />
        <LogoShape color={colors.primary} />
      </Svg>
    </View>
  );
}
