import { summarizeOpenState, type Schedule } from '@lookabout/domain';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { SPACING } from '@/constants/theme';
import { useTownTime } from '@/features/content';
import { describeNextChange } from '../services/describe-next-change';

const TONES = {
  open: 'success',
  closingSoon: 'warning',
  closed: 'error',
  unknown: 'textSecondary',
} as const;

interface OpenBadgeProps {
  schedule: Schedule;
  /** Where there is room, "Open" stays beside "Closes soon". */
  isWide?: boolean;
}

export const OpenBadge = memo(function OpenBadge({
  schedule,
  isWide = false,
}: OpenBadgeProps): ReactElement {
  const { t } = useTranslation();
  const summary = summarizeOpenState(schedule, useTownTime());
  const nextChangeText = describeNextChange(summary, t);
  return (
    <View style={styles.row}>
      {isWide && summary.status === 'closingSoon' && (
        <Badge label={t('places.status.open')} tone={TONES.open} />
      )}
      <Badge label={t(`places.status.${summary.status}`)} tone={TONES[summary.status]} />
      {nextChangeText !== null && (
        <AppText variant="caption" color="textSecondary">
          {nextChangeText}
        </AppText>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
});
