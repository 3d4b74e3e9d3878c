import { groupBy } from '../group-by';
import { addDays, DAYS_PER_WEEK, getWeekday } from './local-time';
import {
  findSpecialHours,
  getDayIntervals,
  getSpecialIntervals,
  sortIntervals,
  type Schedule,
  type TimeInterval,
} from './schedule';

export interface DayHours {
  date: string;
  /** Empty when closed, null when unknown. */
  intervals: TimeInterval[] | null;
  /** Whether special hours set this day apart from the others of the week. */
  isException: boolean;
  note: string;
}

export interface HoursException {
  startDate: string;
  endDate: string;
  intervals: TimeInterval[];
  note: string;
}

function joinNotes(rows: { note: string | null }[]): string {
  return [...new Set(rows.flatMap((row) => row.note || []))].join(' · ');
}

/** Returns the hours in force on `today` and the six days after it. */
export function listWeekHours(schedule: Schedule, today: string): DayHours[] {
  const lastDate = addDays(today, DAYS_PER_WEEK - 1);
  return Array.from({ length: DAYS_PER_WEEK }, (_, dayOffset) => {
    const date = addDays(today, dayOffset);
    const intervals = getDayIntervals(schedule, date);
    const specialRows = findSpecialHours(schedule, date);
    const weeklyRows = schedule.openingHours.filter((row) => row.weekday === getWeekday(date));
    return {
      date,
      intervals: intervals && sortIntervals(intervals),
      isException: specialRows.some((row) => row.startDate > today || row.endDate < lastDate),
      note: joinNotes(specialRows.length > 0 ? specialRows : weeklyRows),
    };
  });
}

/** Returns the special ranges that reach beyond the week of `listWeekHours`, earliest first. */
export function listComingExceptions(schedule: Schedule, today: string): HoursException[] {
  const firstDate = addDays(today, DAYS_PER_WEEK);
  const comingRows = schedule.specialHours.filter((row) => row.endDate >= firstDate);
  return [...groupBy(comingRows, (row) => `${row.startDate}/${row.endDate}`)]
    .sort(([rangeA], [rangeB]) => (rangeA < rangeB ? -1 : 1))
    .map(([, rows]) => ({
      startDate: rows[0].startDate,
      endDate: rows[0].endDate,
      intervals: sortIntervals(getSpecialIntervals(rows)),
      note: joinNotes(rows),
    }));
}
