import {
  formatInterval,
  getDatePart,
  isAllDay,
  listComingExceptions,
  listWeekHours,
  type CatalogPlace,
  type DayHours,
  type HoursException,
} from '@lookabout/domain';
import type { ReactElement } from 'react';
import { formatDate } from '../format-date';
import type { Messages } from '../messages';
import { useGuide, useMessages } from '../page-context';
import { Section } from './Section';

/** A longer list of exceptions starts collapsed. */
const MAX_EXPANDED_EXCEPTION_COUNT = 3;

interface HoursRowProps extends Pick<DayHours, 'intervals' | 'note'> {
  label: string;
  isToday?: boolean;
}

function formatHours(intervals: DayHours['intervals'], { openStatus, hours }: Messages): string {
  if (intervals === null) return openStatus.unknown;
  if (intervals.some(isAllDay)) return hours.allDay;
  return intervals.map(formatInterval).join('\n') || openStatus.closed;
}

function HoursRow({ label, intervals, note, isToday }: HoursRowProps): ReactElement {
  const messages = useMessages();
  return (
    <tr aria-current={isToday ? 'date' : undefined}>
      <th scope="row">
        {label} {note && <small>{note}</small>}
      </th>
      <td>{formatHours(intervals, messages)}</td>
    </tr>
  );
}

function DayRow({ day, isToday }: { day: DayHours; isToday: boolean }): ReactElement {
  const { hours, locale } = useMessages();
  const { date, intervals, isException, note } = day;
  const weekday = formatDate(date, 'weekday', locale);
  const defaultNote = isException ? hours.special(formatDate(date, 'dayAndMonth', locale)) : '';
  return (
    <HoursRow
      label={isToday ? hours.today(weekday) : weekday}
      intervals={intervals}
      note={note || defaultNote}
      isToday={isToday}
    />
  );
}

function ExceptionTable({ exceptions }: { exceptions: HoursException[] }): ReactElement {
  const { hours, locale } = useMessages();
  return (
    <details open={exceptions.length <= MAX_EXPANDED_EXCEPTION_COUNT}>
      <summary>{`${hours.exceptions} (${exceptions.length})`}</summary>
      <table>
        <tbody>
          {exceptions.map(({ startDate, endDate, intervals, note }) => {
            const dates = [...new Set([startDate, endDate])];
            const label = dates.map((date) => formatDate(date, 'fullDate', locale)).join(' – ');
            return <HoursRow key={label} label={label} intervals={intervals} note={note} />;
          })}
        </tbody>
      </table>
    </details>
  );
}

export function HoursSection({ place }: { place: CatalogPlace }): ReactElement | null {
  const { hours } = useMessages();
  const today = getDatePart(useGuide().localDateTime);
  const days = listWeekHours(place, today);
  const exceptions = listComingExceptions(place, today);
  const isWeekKnown = days.some((day) => day.intervals !== null);
  if (!isWeekKnown && !place.hoursText && exceptions.length === 0) return null;

  return (
    <Section title={hours.title}>
      <div className="card hours">
        {isWeekKnown && (
          <table>
            <tbody>
              {days.map((day) => (
                <DayRow key={day.date} day={day} isToday={day.date === today} />
              ))}
            </tbody>
          </table>
        )}
        {place.hoursText && (
          <p>
            {place.hoursText} <small>{hours.asWritten}</small>
          </p>
        )}
        {exceptions.length > 0 && <ExceptionTable exceptions={exceptions} />}
      </div>
    </Section>
  );
}
