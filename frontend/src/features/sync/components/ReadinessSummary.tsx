import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { SPACING } from '@/constants/theme';
import { useContent } from '@/features/content';
import { useDeviceState } from '@/services/device-state';
import { describeSyncTime } from '../services/describe-sync-time';
import { useDownloads, useSync } from '../store';

const ICON_SIZE = 38;

/** What is available offline, and from which sync. */
export function ReadinessSummary(): ReactElement {
  const { t } = useTranslation();
  const townName = useContent((content) => content.town?.name);
  const isComplete = useDownloads((state) => state.status.phase === 'complete');
  const contentVersion = useSync((state) => state.contentVersion);
  const lastSyncAt = useSync((state) => state.lastSyncAt);
  const currentTimeMs = useDeviceState((state) => state.minuteTimeMs);
  const completeTitle = townName
    ? t('sync.readiness.town', { town: townName })
    : t('sync.readiness.guide');

  return (
    <View accessible style={styles.summary}>
      {isComplete ? (
        <Icon name="check-decagram" color="success" size={ICON_SIZE} />
      ) : (
        <Icon name="progress-download" color="warning" size={ICON_SIZE} />
      )}
      <View style={styles.texts}>
        <AppText variant="bodyStrong">
          {isComplete ? completeTitle : t('sync.readiness.places')}
        </AppText>
        {lastSyncAt !== null && (
          <AppText variant="caption" color="textSecondary">
            {t('sync.lastSync', {
              ...describeSyncTime(Date.parse(lastSyncAt), currentTimeMs, t),
              contentVersion,
            })}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1 },
});
