import type { TFunction } from 'i18next';

const MEGABYTE = 1_000_000;
const MIN_WHOLE_MEGABYTES = 10;

export function sumByteSizes(items: { byteSize: number }[]): number {
  return items.reduce((sum, item) => sum + item.byteSize, 0);
}

/** Below 10 MB it rounds up to one decimal, so that a small size does not read as zero. */
export function formatByteSize(byteSize: number, t: TFunction): string {
  const megabytes =
    byteSize >= MIN_WHOLE_MEGABYTES * MEGABYTE
      ? Math.round(byteSize / MEGABYTE)
      : Math.ceil((byteSize * 10) / MEGABYTE) / 10;
  return t('sync.megabytes', { megabytes });
}
