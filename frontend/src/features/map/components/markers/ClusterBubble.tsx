import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { SHAPE } from '@/constants/theme';
import { createStylesHook } from '@/hooks/create-styles-hook';

/** For counts of one, two, three and more digits. */
const DIAMETERS = [32, 36, 42, 48];

export function ClusterBubble({ placeCount }: { placeCount: number }): ReactElement {
  const styles = useStyles();
  const text = String(placeCount);
  const diameter = DIAMETERS[Math.min(text.length, DIAMETERS.length) - 1];
  return (
    <View
      style={[styles.bubble, { width: diameter, height: diameter, borderRadius: diameter / 2 }]}
    >
      <AppText variant="smallStrong" color="primary" allowFontScaling={false}>
        {text}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  bubble: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: SHAPE.borderWidth,
    borderColor: colors.primary,
    backgroundColor: colors.surface,
  },
}));
