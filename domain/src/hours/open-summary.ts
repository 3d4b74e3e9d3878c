import {
  countDaysBetween,
  countMinutesBetween,
  DAYS_PER_WEEK,
  getDatePart,
  getTimePart,
} from './local-time';
import { getOpenState, type OpenStatus } from './open-state';
import type { Schedule } from './schedule';

const CLOSING_SOON_MINUTES = 60;
const MINUTES_PER_DAY = 1440;

export interface NextChange {
  date: string;
  time: string;
  /** What a text must name besides the time to be unambiguous. */
  qualifier: 'none' | 'weekday' | 'date';
}

/** What an open-now badge shows, before translation. */
export interface OpenSummary {
  status: OpenStatus | 'closingSoon';
  nextChange: NextChange | null;
}

export function summarizeOpenState(schedule: Schedule, localDateTime: string): OpenSummary {
  const { status, nextChangeAt } = getOpenState(schedule, localDateTime);
  if (nextChangeAt === null) return { status, nextChange: null };

  const date = getDatePart(nextChangeAt);
  const dayCount = countDaysBetween(getDatePart(localDateTime), date);
  const minuteCount = countMinutesBetween(localDateTime, nextChangeAt);
  const isTimeSufficient = status === 'open' ? minuteCount < MINUTES_PER_DAY : dayCount === 0;
  const dayQualifier = dayCount < DAYS_PER_WEEK ? 'weekday' : 'date';
  return {
    status: status === 'open' && minuteCount <= CLOSING_SOON_MINUTES ? 'closingSoon' : status,
    nextChange: {
      date,
      time: getTimePart(nextChangeAt),
      qualifier: isTimeSufficient ? 'none' : dayQualifier,
    },
  };
}
