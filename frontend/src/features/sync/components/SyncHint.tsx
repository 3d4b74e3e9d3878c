import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/AppText';
import { useIsOnline } from '@/hooks/use-is-online';
import { useDownloads, useSync } from '../store';

function useHint(): { text: string; color: 'error' | 'textSecondary' } | null {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const lastError = useSync((state) => state.lastError);
  const phase = useDownloads((state) => state.status.phase);

  if (isOnline && lastError) {
    return { text: t('sync.failed', { reason: t(`sync.failures.${lastError}`) }), color: 'error' };
  }
  if (phase === 'waitingForConnection')
    return { text: t('sync.downloads.waitingForConnection'), color: 'textSecondary' };
  if (!isOnline) return { text: t('sync.offlineHint'), color: 'textSecondary' };
  return phase === 'cleared' ? { text: t('sync.downloads.cleared'), color: 'textSecondary' } : null;
}

/** Why the last sync failed, or what the next one needs or does. */
export function SyncHint(): ReactElement | null {
  const hint = useHint();
  if (!hint) return null;
  return (
    <AppText variant="caption" color={hint.color}>
      {hint.text}
    </AppText>
  );
}
