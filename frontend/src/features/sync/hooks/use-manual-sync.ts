import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { useAdapters } from '@/contexts/adapters-context';
import { reportRejection } from '@/services/toast';
import { runManualSync } from '../services/sync-actions';
import { useSync } from '../store';

/** Returns the handler of "Sync now" and "Retry", which announces the result to screen readers. */
export function useManualSync(): () => void {
  const adapters = useAdapters();
  const { t } = useTranslation();

  const announceResult = (): void => {
    const { lastError } = useSync.getState();
    AccessibilityInfo.announceForAccessibility(
      lastError
        ? t('sync.failed', { reason: t(`sync.failures.${lastError}`) })
        : t('sync.succeeded'),
    );
  };
  return () =>
    reportRejection(runManualSync(adapters).then(announceResult), t('sync.failures.storage'));
}
