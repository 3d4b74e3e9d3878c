import { countDaysBetween, getDatePart, getTimePart } from '@lookabout/domain';
import type { TFunction } from 'i18next';
import { toPhoneDateTime } from '@/features/content';
import { formatDayAndMonth } from '@/features/places';

function describeDay(localDate: string, currentDate: string, t: TFunction): string {
  const dayCount = countDaysBetween(localDate, currentDate);
  if (dayCount === 0) return t('sync.today');
  return dayCount === 1 ? t('sync.yesterday') : formatDayAndMonth(localDate, t);
}

/** Uses the phone's time zone, not the town's, so that it agrees with the status bar. */
export function describeSyncTime(
  syncTimeMs: number,
  currentTimeMs: number,
  t: TFunction,
): { day: string; time: string } {
  const syncDateTime = toPhoneDateTime(syncTimeMs);
  const currentDate = getDatePart(toPhoneDateTime(currentTimeMs));
  return {
    day: describeDay(getDatePart(syncDateTime), currentDate, t),
    time: getTimePart(syncDateTime),
  };
}
