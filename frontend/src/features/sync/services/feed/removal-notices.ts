import { getCategoryName } from '@lookabout/domain';
import i18next from 'i18next';
import type { SqlConnection } from '@/adapters/sqlite';
import { selectRows } from '@/services/database/transaction';
import { useDeviceState } from '@/services/device-state';
import { hideToast, showToast } from '@/services/toast';

interface RemovalNotice {
  placeName: string;
  categoryId: string;
  categoryName: string;
}

const CONSUME_NOTICES = `
  DELETE FROM removal_notices
  RETURNING place_name AS placeName, category_id AS categoryId, category_name AS categoryName`;

function getPlaceTitle({ placeName, categoryId, categoryName }: RemovalNotice): string {
  return placeName || getCategoryName({ id: categoryId, name: categoryName }, i18next.language);
}

/** Names, once, the favourites whose places a sync removed. In the background they stay stored. */
export async function showRemovalNotices(sqlite: SqlConnection): Promise<void> {
  if (!useDeviceState.getState().isForeground) return;
  const notices = await selectRows<RemovalNotice>(sqlite, CONSUME_NOTICES);
  if (notices.length === 0) return;

  showToast({
    message: i18next.t('sync.favouritesRemoved', { names: notices.map(getPlaceTitle).join(', ') }),
    action: { label: i18next.t('common.close'), onPress: hideToast },
  });
}
