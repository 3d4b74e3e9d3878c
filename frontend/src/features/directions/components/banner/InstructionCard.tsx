import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { AccessibilityInfo, ActivityIndicator, useWindowDimensions, View } from 'react-native';
import { Icon, type IconName } from '@/components/Icon';
import { createHardShadow, createOutlineStyle, SPACING } from '@/constants/theme';
import { useTheme } from '@/contexts/theme-context';
import { createStylesHook } from '@/hooks/create-styles-hook';
import { TripText } from '../TripText';

const MIN_CARD_HEIGHT = 72;
const ICON_SIZE = 42;
const MIN_LARGE_TITLE_SCREEN_WIDTH = 360;

interface InstructionCardProps extends PropsWithChildren {
  /** Without it, the card shows an activity indicator. */
  icon?: IconName;
  tone?: 'primary' | 'success' | 'warning' | 'error';
  overline?: string;
  /** Announced to screen readers whenever it changes. */
  title: string;
  message?: string;
  trailingIcon?: IconName;
}

export function InstructionCard({
  icon,
  tone = 'primary',
  overline,
  title,
  message,
  trailingIcon,
  children,
}: InstructionCardProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { width } = useWindowDimensions();
  const isTitleLarge = message === undefined && width >= MIN_LARGE_TITLE_SCREEN_WIDTH;
  const shadowColor = tone === 'primary' ? colors.emphasisShadow : colors.cardShadow;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  return (
    <View style={[styles.card, { borderColor: colors[tone] }, createHardShadow(shadowColor)]}>
      <View style={styles.content}>
        {icon ? (
          <Icon name={icon} size={ICON_SIZE} color={tone} />
        ) : (
          <ActivityIndicator
            size="large"
            color={colors.primary}
            style={styles.indicator}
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
      </View>
      {children}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: createOutlineStyle(colors),
  content: {
    minHeight: MIN_CARD_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  indicator: { width: ICON_SIZE },
  texts: { flex: 1 },
}));
