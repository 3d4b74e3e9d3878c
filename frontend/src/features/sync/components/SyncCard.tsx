import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { SPACING } from '@/constants/theme';
import { createStylesHook } from '@/hooks/create-styles-hook';
import { useIsOnline } from '@/hooks/use-is-online';
import { useManualSync } from '../hooks/use-manual-sync';
import { useSync } from '../store';
import { DownloadBanner } from './DownloadBanner';
import { ReadinessSummary } from './ReadinessSummary';
import { StorageBar } from './StorageBar';
import { SyncHint } from './SyncHint';

export function SyncCard(): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isSyncing = useSync((state) => state.activeSync !== null);
  const percent = useSync((state) => state.progressPercent);
  const startSync = useManualSync();

  return (
    <Card style={styles.card}>
      <ReadinessSummary />
      <StorageBar />
      <DownloadBanner style={styles.insetBanner} />
      <SyncHint />
      <Button
        icon="sync"
        label={
          isSyncing ? t('sync.progress', { label: t('sync.syncing'), percent }) : t('sync.syncNow')
        }
        variant={isSyncing ? 'secondary' : 'primary'}
        aria-busy={isSyncing}
        disabled={!isOnline}
        onPress={startSync}
      />
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: { gap: SPACING.md, padding: SPACING.md, paddingBottom: SPACING.lg },
  insetBanner: { backgroundColor: colors.background, borderWidth: 0, boxShadow: 'none' },
}));
