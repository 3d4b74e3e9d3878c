import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '@/hooks/use-is-online';
import { Pill } from './Pill';

export function OfflinePill(): ReactElement | null {
  const { t } = useTranslation();
  return useIsOnline() ? null : <Pill icon="cloud-off-outline" label={t('common.offline')} />;
}
