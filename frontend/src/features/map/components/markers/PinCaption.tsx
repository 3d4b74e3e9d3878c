import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { applyOpacity, SHAPE, SPACING } from '@/constants/theme';
import { createStylesHook } from '@/hooks/create-styles-hook';
import { CAPTION_FONT } from '../../services/captions';

const BACKGROUND_OPACITY = 0.92;

/** Its background hides the street names that are drawn into the tiles. */
export function PinCaption({ lines }: { lines: string[] }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.caption}>
      {lines.map((line, index) => (
        <AppText
          key={index}
          variant="microStrong"
          numberOfLines={1}
          allowFontScaling={false}
          style={styles.line}
        >
          {line}
        </AppText>
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  caption: {
    alignSelf: 'center',
    maxWidth: '100%',
    paddingHorizontal: SPACING.xs,
    paddingVertical: 1,
    borderRadius: SHAPE.smallRadius,
    backgroundColor: applyOpacity(colors.surface, BACKGROUND_OPACITY),
  },
  line: { ...CAPTION_FONT, textAlign: 'center' },
}));
