import type { UtcOffset } from '../schemas/content';

// A local date is "YYYY-MM-DD" and a local date-time "YYYY-MM-DDTHH:mm", both on the town's wall
// clock. They sort as strings. Arithmetic treats them as UTC, where every day has 24 hours.

export const DAYS_PER_WEEK = 7;
export const MINUTE_MS = 60_000;
export const DAY_MS = 86_400_000;

/** `utcOffsets` is in ascending order; its first offset also applies before its `startsAt`. */
export function toLocalDateTime(timestampMs: number, utcOffsets: UtcOffset[]): string {
  const startedOffsets = utcOffsets.filter(({ startsAt }) => Date.parse(startsAt) <= timestampMs);
  const { offsetMinutes } = startedOffsets.at(-1) ?? utcOffsets[0];
  return new Date(timestampMs + offsetMinutes * MINUTE_MS).toISOString().slice(0, 16);
}

export function getDatePart(localDateTime: string): string {
  return localDateTime.slice(0, 10);
}

export function getTimePart(localDateTime: string): string {
  return localDateTime.slice(11, 16);
}

export function addDays(localDate: string, dayCount: number): string {
  return getDatePart(new Date(Date.parse(localDate) + dayCount * DAY_MS).toISOString());
}

/** 1 is Monday, 7 is Sunday. */
export function getWeekday(localDate: string): number {
  return new Date(localDate).getUTCDay() || 7;
}

export function countDaysBetween(startDate: string, endDate: string): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS;
}

export function countMinutesBetween(startDateTime: string, endDateTime: string): number {
  return (Date.parse(`${endDateTime}Z`) - Date.parse(`${startDateTime}Z`)) / MINUTE_MS;
}
