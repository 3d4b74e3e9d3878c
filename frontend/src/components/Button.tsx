import type { ReactElement } from 'react';
import {
  CONTROL_HEIGHT,
  createCardStyle,
  createHardShadow,
  createOutlineStyle,
  ICON_SIZES,
  MAX_COMPACT_FONT_SCALE,
  MIN_TOUCH_SIZE,
  SHAPE,
  SPACING,
} from '@/constants/theme';
import { createStylesHook } from '@/hooks/create-styles-hook';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

const CONTENT_COLORS = {
  primary: 'onPrimary',
  secondary: 'primary',
  neutral: 'text',
  destructive: 'error',
} as const;

interface ButtonProps extends TouchableProps {
  label: string;
  icon?: IconName;
  /** A screen has one primary button. */
  variant?: keyof typeof CONTENT_COLORS;
  /** Smaller, with limited text scaling, for a button that shares its line. */
  isCompact?: boolean;
}

export function Button({
  label,
  icon,
  variant = 'primary',
  isCompact = false,
  style,
  ...touchableProps
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const color = CONTENT_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      {...touchableProps}
      style={[styles.button, styles[variant], isCompact && styles.compactButton, style]}
    >
      {icon && (
        <Icon name={icon} color={color} size={isCompact ? ICON_SIZES.small : ICON_SIZES.medium} />
      )}
      <AppText
        variant={isCompact ? 'smallStrong' : 'bodyStrong'}
        maxFontSizeMultiplier={isCompact ? MAX_COMPACT_FONT_SCALE : undefined}
        color={color}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  button: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: SHAPE.radius,
  },
  compactButton: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: SPACING.sm },
  primary: { backgroundColor: colors.primary, ...createHardShadow(colors.emphasisShadow) },
  secondary: { ...createOutlineStyle(colors), borderColor: colors.primary },
  neutral: createCardStyle(colors),
  destructive: { ...createOutlineStyle(colors), borderColor: colors.error },
  label: { flexShrink: 1, textAlign: 'center' },
}));
