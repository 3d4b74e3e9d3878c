import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '@/components/Row';
import { useAdapters } from '@/contexts/adapters-context';
import { requestConfirmation } from '@/services/confirmation';
import { reportRejection } from '@/services/toast';
import { useStorageUsage } from '../hooks/use-storage-usage';
import { formatByteSize } from '../services/byte-size';
import { clearStorage } from '../services/sync-actions';

export function ClearStorageRow(): ReactElement {
  const { t } = useTranslation();
  const adapters = useAdapters();
  const usage = useStorageUsage();
  const byteSize = usage.map + usage.photos;
  const size = formatByteSize(byteSize, t);

  const confirmClearing = (): void =>
    requestConfirmation({
      title: t('sync.clearStorage.title'),
      message: t('sync.clearStorage.message', { size }),
      confirmLabel: t('sync.clearStorage.confirm'),
      onConfirm: () => reportRejection(clearStorage(adapters), t('sync.clearStorage.failed')),
    });

  return (
    <Row
      icon="broom"
      label={t('sync.clearStorage.label')}
      value={size}
      onPress={byteSize > 0 ? confirmClearing : undefined}
    />
  );
}
