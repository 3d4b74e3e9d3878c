import {
  summarizeOpenState,
  type NextChange,
  type OpenSummary,
  type Schedule,
} from '@lookabout/domain';
import type { ReactElement } from 'react';
import { formatDate } from '../format-date';
import type { Messages } from '../messages';
import { useGuide, useMessages } from '../page-context';

function formatNextChange({ date, time, qualifier }: NextChange, locale: string): string {
  if (qualifier === 'none') return time;
  const formatName = qualifier === 'weekday' ? 'shortWeekday' : 'dayAndMonth';
  return `${formatDate(date, formatName, locale)} ${time}`;
}

function getDetailText({ status, nextChange }: OpenSummary, { hours, locale }: Messages): string {
  if (!nextChange) return status === 'open' ? hours.allDay : '';
  const time = formatNextChange(nextChange, locale);
  if (status === 'closingSoon') return time;
  return status === 'open' ? hours.until(time) : hours.opens(time);
}

export function OpenBadge({ schedule }: { schedule: Schedule }): ReactElement {
  const messages = useMessages();
  const summary = summarizeOpenState(schedule, useGuide().localDateTime);
  return (
    <p className="open-state">
      <span data-status={summary.status}>{messages.openStatus[summary.status]}</span>{' '}
      {getDetailText(summary, messages)}
    </p>
  );
}
