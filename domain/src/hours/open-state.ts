import { addDays, countDaysBetween, getDatePart, getTimePart, getWeekday } from './local-time';
import { getDayIntervals, isOvernight, sortIntervals, type Schedule } from './schedule';

export type OpenStatus = 'open' | 'closed' | 'unknown';

export interface OpenState {
  status: OpenStatus;
  /** Local date-time of the next opening or closing; null when none is known. */
  nextChangeAt: string | null;
}

/** Local date-times; `start` is inclusive and `end` exclusive. */
interface Period {
  start: string;
  end: string;
}

const WEEKLY_LOOKAHEAD_DAYS = 8;
const MAX_LOOKAHEAD_DAYS = 400;

/** Returns a function that gives the status of any schedule at `localDateTime`. */
export function createOpenStatusResolver(
  localDateTime: string,
): (schedule: Schedule) => OpenStatus {
  const time = getTimePart(localDateTime);
  const today = getDatePart(localDateTime);
  const yesterday = addDays(today, -1);
  const todayWeekday = getWeekday(today);
  const yesterdayWeekday = getWeekday(yesterday);

  return (schedule) => {
    const todayIntervals = getDayIntervals(schedule, today, todayWeekday);
    const isOpen =
      todayIntervals?.some(
        (interval) => interval.opens <= time && (isOvernight(interval) || time < interval.closes),
      ) ||
      getDayIntervals(schedule, yesterday, yesterdayWeekday)?.some(
        (interval) => isOvernight(interval) && time < interval.closes,
      );
    if (isOpen) return 'open';
    return todayIntervals ? 'closed' : 'unknown';
  };
}

function* iteratePeriods(
  schedule: Schedule,
  firstDate: string,
  lastDate: string,
): Generator<Period> {
  for (let date = firstDate; date <= lastDate; date = addDays(date, 1)) {
    for (const interval of sortIntervals(getDayIntervals(schedule, date) ?? [])) {
      const closesAtMidnight = interval.closes === '24:00';
      const endDate = closesAtMidnight || isOvernight(interval) ? addDays(date, 1) : date;
      const endTime = closesAtMidnight ? '00:00' : interval.closes;
      yield { start: `${date}T${interval.opens}`, end: `${endDate}T${endTime}` };
    }
  }
}

/** One week after the last special date the schedule only repeats, so no later date is examined. */
function getLookaheadEndDate(schedule: Schedule, today: string): string {
  const lastSpecialDate = schedule.specialHours.reduce(
    (latest, { endDate }) => (endDate > latest ? endDate : latest),
    today,
  );
  const dayCount = countDaysBetween(today, lastSpecialDate) + WEEKLY_LOOKAHEAD_DAYS;
  return addDays(today, Math.min(dayCount, MAX_LOOKAHEAD_DAYS));
}

function findNextOpening(periods: Iterable<Period>, localDateTime: string): string | null {
  for (const { start } of periods) {
    if (start > localDateTime) return start;
  }
  return null;
}

/** Follows touching and overlapping periods from `localDateTime` to their common end. */
function findNextClosing(periods: Iterable<Period>, localDateTime: string): string {
  let closesAt = localDateTime;
  for (const { start, end } of periods) {
    if (start > closesAt) break;
    if (end > closesAt) closesAt = end;
  }
  return closesAt;
}

/** `localDateTime` is "YYYY-MM-DDTHH:mm" on the town's wall clock. */
export function getOpenState(schedule: Schedule, localDateTime: string): OpenState {
  const status = createOpenStatusResolver(localDateTime)(schedule);
  if (status === 'unknown') return { status, nextChangeAt: null };

  const today = getDatePart(localDateTime);
  const lastDate = getLookaheadEndDate(schedule, today);
  const periods = iteratePeriods(schedule, addDays(today, -1), lastDate);
  if (status === 'closed') return { status, nextChangeAt: findNextOpening(periods, localDateTime) };

  const closesAt = findNextClosing(periods, localDateTime);
  return { status, nextChangeAt: getDatePart(closesAt) > lastDate ? null : closesAt };
}
