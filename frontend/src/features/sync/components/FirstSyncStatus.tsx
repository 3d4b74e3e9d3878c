import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { SPACING } from '@/constants/theme';
import { useManualSync } from '../hooks/use-manual-sync';
import { useSync } from '../store';
import { SegmentedProgressBar } from './SegmentedProgressBar';

const BAR_HEIGHT = 14;
/** Fits the usual failure message, so that the logo above stays still during a retry. */
const MIN_STATUS_HEIGHT = 150;

function FirstSyncProgress(): ReactElement {
  const { t } = useTranslation();
  const percent = useSync((state) => state.progressPercent);
  const label = t('sync.firstLaunch.downloading');
  return (
    <View style={styles.status}>
      <Card style={styles.barFrame}>
        <SegmentedProgressBar label={label} percent={percent} height={BAR_HEIGHT} />
      </Card>
      <AppText variant="small" color="textSecondary" style={styles.text}>
        {t('sync.progress', { label, percent })}
      </AppText>
    </View>
  );
}

function RetryPrompt({ title, message }: { title: string; message: string }): ReactElement {
  const { t } = useTranslation();
  const startSync = useManualSync();
  return (
    <View style={styles.status}>
      <AppText role="alert" aria-live="polite" variant="bodyStrong" style={styles.text}>
        {title}
      </AppText>
      <AppText variant="small" color="textSecondary" style={styles.text}>
        {message}
      </AppText>
      <Button icon="refresh" label={t('common.retry')} onPress={startSync} style={styles.button} />
    </View>
  );
}

/** The progress of the first sync, or why it brought no places. */
export function FirstSyncStatus(): ReactElement {
  const { t } = useTranslation();
  const lastError = useSync((state) => state.lastError);
  const hasSucceeded = useSync((state) => state.status === 'idle' && state.lastSyncAt !== null);

  if (lastError) {
    return (
      <RetryPrompt
        title={t('sync.firstLaunch.noContent')}
        message={t(`sync.failures.${lastError}`)}
      />
    );
  }
  if (hasSucceeded) {
    return (
      <RetryPrompt
        title={t('sync.firstLaunch.emptyGuide')}
        message={t('sync.firstLaunch.emptyGuideHint')}
      />
    );
  }
  return <FirstSyncProgress />;
}

const styles = StyleSheet.create({
  status: { minHeight: MIN_STATUS_HEIGHT, justifyContent: 'center', gap: SPACING.sm },
  barFrame: { padding: SPACING.xs, marginBottom: SPACING.xs },
  text: { textAlign: 'center' },
  button: { marginTop: SPACING.md },
});
