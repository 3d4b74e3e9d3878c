import type { OpeningHours, SpecialHours } from '../schemas/content';
import { countDaysBetween, getWeekday } from './local-time';

export type WeeklyInterval = Omit<OpeningHours, 'placeId'>;
export type SpecialInterval = Omit<SpecialHours, 'placeId'>;

/** All hours of one place. */
export interface Schedule {
  openingHours: WeeklyInterval[];
  specialHours: SpecialInterval[];
}

export interface TimeInterval {
  opens: string;
  closes: string;
}

function countRangeDays({ startDate, endDate }: SpecialInterval): number {
  return countDaysBetween(startDate, endDate);
}

/** Returns the rows of the shortest range that contains `date`; among equals, of the later one. */
export function findSpecialHours(schedule: Schedule, date: string): SpecialInterval[] {
  const rows = schedule.specialHours.filter((row) => row.startDate <= date && date <= row.endDate);
  if (rows.length <= 1) return rows;
  const [shortest] = rows.sort(
    (a, b) => countRangeDays(a) - countRangeDays(b) || countDaysBetween(a.startDate, b.startDate),
  );
  return rows.filter(
    (row) => row.startDate === shortest.startDate && row.endDate === shortest.endDate,
  );
}

/** Returns the intervals of special `rows`; a closed range has none. */
export function getSpecialIntervals(rows: SpecialInterval[]): TimeInterval[] {
  return rows.flatMap(({ opens, closes }) => (opens && closes ? [{ opens, closes }] : []));
}

/**
 * Returns the intervals that open on `date`, or null when `schedule` says nothing about that date.
 * A caller with many schedules passes `weekday` to compute it once.
 */
export function getDayIntervals(
  schedule: Schedule,
  date: string,
  weekday = getWeekday(date),
): TimeInterval[] | null {
  const specialHours = findSpecialHours(schedule, date);
  if (specialHours.length > 0) return getSpecialIntervals(specialHours);
  if (schedule.openingHours.length === 0) return null;
  return schedule.openingHours.filter((row) => row.weekday === weekday);
}

/** Equal times mean 24 hours, so they also end on the next day. */
export function isOvernight({ opens, closes }: TimeInterval): boolean {
  return closes <= opens;
}

export function isAllDay({ opens, closes }: TimeInterval): boolean {
  return opens === '00:00' && (closes === '24:00' || closes === '00:00');
}

export function sortIntervals(intervals: TimeInterval[]): TimeInterval[] {
  return [...intervals].sort((a, b) => (a.opens < b.opens ? -1 : 1));
}

export function formatInterval({ opens, closes }: TimeInterval): string {
  return `${opens}–${closes}`;
}
