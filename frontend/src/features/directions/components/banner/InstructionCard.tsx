import { useEffect, useEffectEvent, type PropsWithChildren, type ReactElement } from 'react';
import { AccessibilityInfo, ActivityIndicator, View } from 'react-native';
import { Icon, type IconName } from '@/components/Icon';
import { createHardShadow, createOutlineStyle, SPACING } from '@/constants/theme';
import { useTheme } from '@/contexts/theme-context';
import { createStylesHook } from '@/hooks/create-styles-hook';
import { useIsSmallScreen } from '../../hooks/use-is-small-screen';
import { TripText } from '../TripText';

const MIN_CARD_HEIGHTS = { regular: 72, small: 60 };
const LEADING_ICON_SIZES = { regular: 42, small: 34 };

interface InstructionCardProps extends PropsWithChildren {
  /** Without it, the card shows an activity indicator. */
  icon?: IconName;
  tone?: 'primary' | 'success' | 'warning' | 'error';
  overline?: string;
  /** Announced to screen readers whenever it changes, after the current `overline`. */
  title: string;
  message?: string;
  trailingIcon?: IconName;
  /** Hides `icon`, so that the texts keep their width. */
  trailingButton?: ReactElement;
}

export function InstructionCard({
  icon,
  tone = 'primary',
  overline,
  title,
  message,
  trailingIcon,
  trailingButton,
  children,
}: InstructionCardProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const isSmallScreen = useIsSmallScreen();
  const iconSize = isSmallScreen ? LEADING_ICON_SIZES.small : LEADING_ICON_SIZES.regular;
  const isTitleLarge = message === undefined && !isSmallScreen;
  const shadowColor = tone === 'primary' ? colors.emphasisShadow : colors.cardShadow;

  const announceTitle = useEffectEvent(() => {
    AccessibilityInfo.announceForAccessibility(overline ? `${overline}: ${title}` : title);
  });
  useEffect(() => announceTitle(), [title]);

  return (
    <View style={[styles.card, { borderColor: colors[tone] }, createHardShadow(shadowColor)]}>
      <View style={[styles.content, isSmallScreen && styles.smallContent]}>
        {icon && !trailingButton && <Icon name={icon} size={iconSize} color={tone} />}
        {!icon && (
          <ActivityIndicator
            size="large"
            color={colors.primary}
            style={{ width: iconSize }}
            aria-hidden
          />
        )}
        <View style={styles.texts}>
          {overline !== undefined && (
            <TripText variant="small" color="textSecondary">
              {overline}
            </TripText>
          )}
          <TripText variant={isTitleLarge ? 'heading' : 'bodyStrong'} numberOfLines={3}>
            {title}
          </TripText>
          {message !== undefined && (
            <TripText variant="caption" color="textSecondary">
              {message}
            </TripText>
          )}
        </View>
        {trailingIcon && <Icon name={trailingIcon} color="textSecondary" />}
        {trailingButton}
      </View>
      {children}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: createOutlineStyle(colors),
  content: {
    minHeight: MIN_CARD_HEIGHTS.regular,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  smallContent: { minHeight: MIN_CARD_HEIGHTS.small, gap: SPACING.sm },
  texts: { flex: 1 },
}));
