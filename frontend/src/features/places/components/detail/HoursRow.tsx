import { formatInterval, isAllDay, type TimeInterval } from '@lookabout/domain';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { applyOpacity, OPACITY, SHAPE, SPACING } from '@/constants/theme';
import { createStylesHook } from '@/hooks/create-styles-hook';

interface HoursRowProps {
  label: string;
  intervals: TimeInterval[] | null;
  note: string;
  isHighlighted?: boolean;
}

function formatIntervals(intervals: TimeInterval[] | null, t: TFunction): string {
  if (intervals === null) return t('places.status.unknown');
  if (intervals.length === 0) return t('places.status.closed');
  if (intervals.some(isAllDay)) return t('places.hours.allDay');
  return intervals.map(formatInterval).join('\n');
}

export function HoursRow({
  label,
  intervals,
  note,
  isHighlighted = false,
}: HoursRowProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const variant = isHighlighted ? 'smallStrong' : 'small';
  const plainColor = intervals?.length ? 'text' : 'textSecondary';
  const color = isHighlighted ? 'primary' : plainColor;
  return (
    <View accessible style={[styles.row, isHighlighted && styles.highlightedRow]}>
      <View style={styles.columns}>
        <AppText variant={variant} color={color}>
          {label}
        </AppText>
        <AppText variant={variant} color={color} style={styles.intervals}>
          {formatIntervals(intervals, t)}
        </AppText>
      </View>
      {note !== '' && (
        <AppText variant="micro" color="warning">
          {note}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: {
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.sm - 2,
    borderRadius: SHAPE.smallRadius,
  },
  highlightedRow: { backgroundColor: applyOpacity(colors.primary, OPACITY.tint) },
  columns: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md },
  intervals: { flexGrow: 1, textAlign: 'right', fontVariant: ['tabular-nums'] },
}));
