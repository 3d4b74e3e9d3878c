import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { SHAPE } from '@/constants/theme';
import { useTheme } from '@/contexts/theme-context';

const THICKNESS = SHAPE.borderWidth;

/** An SVG line, because iOS does not draw a dotted border on one side only. */
export function DottedRule({ style }: { style?: StyleProp<ViewStyle> }): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={style} aria-hidden>
      <Svg width="100%" height={THICKNESS}>
        <Line
          x1={0}
          x2="100%"
          y1={THICKNESS / 2}
          y2={THICKNESS / 2}
          stroke={colors.border}
          strokeWidth={THICKNESS}
          strokeDasharray={[THICKNESS, THICKNESS]}
        />
      </Svg>
    </View>
  );
}
