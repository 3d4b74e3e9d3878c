import { getWeekday } from '@lookabout/domain';
import type { TFunction } from 'i18next';

// Names come from the locale files: `Intl.DateTimeFormat` would apply the phone's time zone.

export function formatWeekday(weekday: number, t: TFunction): string {
  return t('places.calendar.weekdays').split(',')[weekday - 1];
}

export function formatShortWeekday(localDate: string, t: TFunction): string {
  return t('places.calendar.shortWeekdays').split(',')[getWeekday(localDate) - 1];
}

export function formatDayAndMonth(localDate: string, t: TFunction): string {
  const date = new Date(localDate);
  const month = t('places.calendar.shortMonths').split(',')[date.getUTCMonth()];
  return t('places.calendar.dayAndMonth', { day: date.getUTCDate(), month });
}
