import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, type BannerProps } from '@/components/Banner';
import { useAdapters } from '@/contexts/adapters-context';
import { useManualSync } from '../hooks/use-manual-sync';
import { formatByteSize } from '../services/byte-size';
import { allowMeteredDownloads } from '../services/sync-actions';
import { useDownloads } from '../store';
import { DownloadProgress } from './DownloadProgress';

/** The progress of tiles and photos, or the action that they wait for. Null otherwise. */
export function DownloadBanner({ style }: Pick<BannerProps, 'style'>): ReactElement | null {
  const { t } = useTranslation();
  const adapters = useAdapters();
  const status = useDownloads((state) => state.status);
  // A retry syncs first, because the stored feed may list files that the server has since replaced.
  const startSync = useManualSync();

  switch (status.phase) {
    case 'downloading':
      return <DownloadProgress percent={status.percent} style={style} />;
    case 'waitingForWifi':
      return (
        <Banner
          icon="wifi"
          message={t('sync.downloads.waitingForWifi', { size: formatByteSize(status.byteSize, t) })}
          action={{
            label: t('sync.downloads.downloadNow'),
            onPress: () => void allowMeteredDownloads(adapters),
          }}
          style={style}
        />
      );
    case 'failed':
      return (
        <Banner
          icon="alert-circle-outline"
          tone="error"
          message={t(
            status.reason === 'storage' ? 'sync.downloads.storageFull' : 'sync.downloads.failed',
          )}
          action={{ label: t('common.retry'), onPress: startSync }}
          style={style}
        />
      );
    default:
      return null;
  }
}
