import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createOutlineStyle, MAX_COMPACT_FONT_SCALE, SPACING } from '@/constants/theme';
import { createStylesHook } from '@/hooks/create-styles-hook';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

const ICON_SIZE = 14;

/** A small status label that is legible over a map or a photo. */
export function Pill({ icon, label }: { icon: IconName; label: string }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.pill}>
      <Icon name={icon} size={ICON_SIZE} color="warning" />
      <AppText
        variant="microStrong"
        aria-live="polite"
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      >
        {label}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  pill: {
    ...createOutlineStyle(colors),
    borderRadius: SPACING.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 1,
    pointerEvents: 'none',
  },
}));
