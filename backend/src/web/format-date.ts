import { DateTime } from 'luxon';

const DATE_FORMATS = {
  weekday: { weekday: 'long' },
  shortWeekday: { weekday: 'short' },
  dayAndMonth: { day: 'numeric', month: 'short' },
  fullDate: { day: 'numeric', month: 'short', year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export function formatDate(
  localDate: string,
  formatName: keyof typeof DATE_FORMATS,
  locale: string,
): string {
  return DateTime.fromISO(localDate, { locale }).toLocaleString(DATE_FORMATS[formatName]);
}
