import { getDatePart } from '@lookabout/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { RowGroup } from '@/components/RowGroup';
import { Section } from '@/components/Section';
import { SPACING } from '@/constants/theme';
import { useAdapters } from '@/contexts/adapters-context';
import { toPhoneDateTime } from '@/features/content';
import { formatDayAndMonth } from '@/features/places';
import { reportRejection } from '@/services/toast';
import { requeueMessage } from '../services/feedback-repository';
import { useFeedbackStore, type FeedbackMessage } from '../store';

const STATE_TONES = { queued: 'warning', sent: 'success', failed: 'error' } as const;
const PREVIEW_LINE_COUNT = 4;

function MessageRow({ message }: { message: FeedbackMessage }): ReactElement {
  const { sqlite } = useAdapters();
  const { t } = useTranslation();
  const localDate = getDatePart(toPhoneDateTime(Date.parse(message.createdAt)));
  return (
    <View style={styles.row}>
      <View style={styles.titleLine}>
        <AppText variant="smallStrong">{t(`feedback.topics.${message.topic}`)}</AppText>
        <AppText variant="caption" color="textSecondary" style={styles.date}>
          {formatDayAndMonth(localDate, t)}
        </AppText>
        <Badge label={t(`feedback.states.${message.state}`)} tone={STATE_TONES[message.state]} />
      </View>
      <AppText variant="small" color="textSecondary" numberOfLines={PREVIEW_LINE_COUNT}>
        {message.body}
      </AppText>
      {message.state === 'failed' && (
        <Button
          variant="secondary"
          icon="refresh"
          label={t('feedback.resend')}
          onPress={() =>
            reportRejection(requeueMessage(sqlite, message.id), t('common.saveFailed'))
          }
        />
      )}
    </View>
  );
}

export function MessageHistory(): ReactElement | null {
  const { t } = useTranslation();
  const messages = useFeedbackStore((state) => state.messages);
  if (messages.length === 0) return null;
  return (
    <Section title={t('feedback.history')}>
      <RowGroup>
        {messages.map((message) => (
          <MessageRow key={message.id} message={message} />
        ))}
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.sm, padding: SPACING.md },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
  },
  date: { flexGrow: 1 },
});
