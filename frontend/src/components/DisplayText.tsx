import type { ReactElement } from 'react';
import type { TextProps } from 'react-native';
import { createTextShadow, MAX_COMPACT_FONT_SCALE, SHAPE } from '@/constants/theme';
import { createStylesHook } from '@/hooks/create-styles-hook';
import { AppText } from './AppText';

/** One line in the pixel typeface: the wordmark, a tab's title or the remaining distance. */
export function DisplayText({ style, ...textProps }: TextProps): ReactElement {
  const styles = useStyles();
  return (
    <AppText
      variant="display"
      color="primary"
      numberOfLines={1}
      adjustsFontSizeToFit
      maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      {...textProps}
      style={[styles.text, style]}
    />
  );
}

const useStyles = createStylesHook((colors) => ({
  text: { ...createTextShadow(colors.emphasisShadow), paddingRight: SHAPE.shadowOffset },
}));
