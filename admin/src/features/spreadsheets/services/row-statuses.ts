import type { ImportRowStatus, PlaceImportReport } from '@lookabout/domain';
import { formatNumber } from '@/services/format';

/** Those that most need the operator's attention come first. */
const ROW_STATUSES: ImportRowStatus[] = ['rejected', 'changed', 'new', 'unchanged'];

export const ROW_STATUS_STYLES: Record<ImportRowStatus, { label: string; color: string }> = {
  rejected: { label: 'Rejected', color: 'error' },
  changed: { label: 'Changed', color: 'primary' },
  new: { label: 'New', color: 'success' },
  unchanged: { label: 'Unchanged', color: 'secondary' },
};

export function listUsedStatuses(counts: PlaceImportReport['counts']): ImportRowStatus[] {
  return ROW_STATUSES.filter((status) => counts[status] > 0);
}

/** Returns, for example, "1 rejected, 12 new". */
export function formatRowCounts(counts: PlaceImportReport['counts']): string {
  return listUsedStatuses(counts)
    .map((status) => `${formatNumber(counts[status])} ${status}`)
    .join(', ');
}
