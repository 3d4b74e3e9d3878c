import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/Badge';
import { Row } from '@/components/Row';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useMessageCount } from '../store';

/** Opens Contact, and counts the messages that have not been sent. */
export function ContactRow(): ReactElement {
  const navigation = useAppNavigation();
  const { t } = useTranslation();
  const failedCount = useMessageCount('failed');
  const queuedCount = useMessageCount('queued');
  const queuedLabel = queuedCount > 0 ? t('feedback.queuedCount', { queuedCount }) : null;
  return (
    <Row
      icon="message-text-outline"
      label={t('feedback.title')}
      value={
        failedCount > 0 ? (
          <Badge tone="error" label={t('feedback.failedCount', { failedCount })} />
        ) : (
          queuedLabel
        )
      }
      onPress={() => navigation.navigate('Contact')}
    />
  );
}
