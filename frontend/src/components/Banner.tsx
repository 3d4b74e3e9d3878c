import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import {
  createCardStyle,
  MAX_COMPACT_FONT_SCALE,
  MIN_TOUCH_SIZE,
  SPACING,
} from '@/constants/theme';
import { createStylesHook } from '@/hooks/create-styles-hook';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

export interface BannerProps {
  icon: IconName;
  message: string;
  tone?: 'primary' | 'warning' | 'error';
  action?: { label: string; onPress: () => void };
  style?: StyleProp<ViewStyle>;
}

/** One sentence about the screen's state, with the action that leads on. */
export function Banner({
  icon,
  message,
  tone = 'primary',
  action,
  style,
}: BannerProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.banner, style]}>
      <Icon name={icon} color={tone} />
      <AppText
        variant="caption"
        aria-live="polite"
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        style={styles.message}
      >
        {message}
      </AppText>
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <AppText
            variant="smallStrong"
            color="primary"
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            style={styles.actionLabel}
          >
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  banner: {
    ...createCardStyle(colors),
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
  },
  message: { flex: 1, paddingVertical: SPACING.sm },
  action: {
    maxWidth: '45%',
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
  },
  actionLabel: { textAlign: 'right' },
}));
