import type { NextChange, OpenSummary } from '@lookabout/domain';
import type { TFunction } from 'i18next';
import { formatDayAndMonth, formatShortWeekday } from './format-local-date';

function formatNextChange({ date, time, qualifier }: NextChange, t: TFunction): string {
  if (qualifier === 'weekday') return `${formatShortWeekday(date, t)} ${time}`;
  if (qualifier === 'date') return `${formatDayAndMonth(date, t)} ${time}`;
  return time;
}

/** Returns the text beside the open-now badge, such as "until 18:00", or null. */
export function describeNextChange(
  { status, nextChange }: OpenSummary,
  t: TFunction,
): string | null {
  if (!nextChange) return status === 'open' ? t('places.hours.allDay') : null;
  const time = formatNextChange(nextChange, t);
  if (status === 'open') return t('places.hours.until', { time });
  if (status === 'closed') return t('places.hours.opens', { time });
  return time;
}
