import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '@/contexts/theme-context';

// The shapes of design/logo.svg.
const VIEWFINDER_PATH =
  'M0 24V9a9 9 0 0 1 9-9h15v8H8v16zM72 0h15a9 9 0 0 1 9 9v15h-8V8H72zM96 72v15a9 9 0 0 1-9 9H72v-8h16V72zM24 96H9a9 9 0 0 1-9-9V72h8v16h16z';
const PIN_PATH =
  'M48 22a18.5 18.5 0 0 0-18.5 18.5C29.5 54.5 48 75 48 75s18.5-20.5 18.5-34.5A18.5 18.5 0 0 0 48 22zm0 12a6.5 6.5 0 1 1 0 13 6.5 6.5 0 0 1 0-13z';
const LOGO_PATH = VIEWFINDER_PATH + PIN_PATH;

export function Logo({ size }: { size: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Path
          d={LOGO_PATH}
          fillRule="evenodd"
          fill={colors.emphasisShadow}
          transform="translate(4 4)"
        />
        <Path d={LOGO_PATH} fillRule="evenodd" fill={colors.primary} />
      </Svg>
    </View>
  );
}
