import {
  getDatePart,
  getWeekday,
  listComingExceptions,
  listWeekHours,
  type CatalogPlace,
  type DayHours,
  type HoursException,
} from '@lookabout/domain';
import type { TFunction } from 'i18next';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/Card';
import { Row } from '@/components/Row';
import { Section } from '@/components/Section';
import { TextButton } from '@/components/TextButton';
import { SPACING } from '@/constants/theme';
import { useTownTime } from '@/features/content';
import { formatDayAndMonth, formatWeekday } from '../../services/format-local-date';
import { HoursRow } from './HoursRow';

const PREVIEW_EXCEPTION_COUNT = 3;

function WeekTable({ days }: { days: DayHours[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card style={styles.table}>
      {days.map(({ date, intervals, isException, note }, index) => {
        const weekday = formatWeekday(getWeekday(date), t);
        const exceptionNote = isException
          ? t('places.hours.special', { date: formatDayAndMonth(date, t) })
          : '';
        const isToday = index === 0;
        return (
          <HoursRow
            key={date}
            label={isToday ? t('places.hours.today', { weekday }) : weekday}
            intervals={intervals}
            note={note || exceptionNote}
            isHighlighted={isToday}
          />
        );
      })}
    </Card>
  );
}

/** Omits a `startDate` before `today`, which without its year would read as a coming date. */
function formatDateRange(
  { startDate, endDate }: HoursException,
  today: string,
  t: TFunction,
): string {
  const endLabel = formatDayAndMonth(endDate, t);
  if (startDate === endDate) return endLabel;
  if (startDate < today) return t('places.hours.untilDate', { date: endLabel });
  return `${formatDayAndMonth(startDate, t)} – ${endLabel}`;
}

function ExceptionTable({
  exceptions,
  today,
}: {
  exceptions: HoursException[];
  today: string;
}): ReactElement {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const shownExceptions = isExpanded ? exceptions : exceptions.slice(0, PREVIEW_EXCEPTION_COUNT);
  return (
    <Card style={styles.table}>
      {shownExceptions.map((exception) => (
        <HoursRow
          key={`${exception.startDate}/${exception.endDate}`}
          label={formatDateRange(exception, today, t)}
          intervals={exception.intervals}
          note={exception.note}
        />
      ))}
      {shownExceptions.length < exceptions.length && (
        <TextButton
          label={t('places.showAll', { total: exceptions.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Card>
  );
}

export function HoursSections({ place }: { place: CatalogPlace }): ReactElement {
  const { t } = useTranslation();
  const today = getDatePart(useTownTime());
  const days = listWeekHours(place, today);
  const hasWeekHours = days.some((day) => day.intervals !== null);
  const exceptions = listComingExceptions(place, today);
  return (
    <>
      {hasWeekHours || place.hoursText ? (
        <Section title={t('places.hours.title')}>
          {hasWeekHours && <WeekTable days={days} />}
          {place.hoursText ? (
            <Card>
              <Row
                icon="clock-outline"
                label={place.hoursText}
                description={t('places.hours.asWritten')}
              />
            </Card>
          ) : null}
        </Section>
      ) : null}
      {exceptions.length > 0 && (
        <Section title={t('places.hours.exceptions')}>
          <ExceptionTable exceptions={exceptions} today={today} />
        </Section>
      )}
    </>
  );
}

const styles = StyleSheet.create({ table: { padding: SPACING.xs } });
