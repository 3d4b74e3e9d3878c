import {
  DAYS_PER_WEEK,
  formatInterval,
  getWeekday,
  groupBy,
  type Schedule,
  type SpecialInterval,
  type TimeInterval,
} from '@lookabout/domain';

const CLOSED = { opens: null, closes: null };

export interface DayHours {
  date: string;
  /** The intervals that open on `date`. */
  intervals: TimeInterval[];
}

type HolidayNameResolver = (day: DayHours) => string | undefined;

function getHoursKey(day: DayHours): string {
  return day.intervals.map(formatInterval).join();
}

/** Whole weeks are compared, so that the weekly hours never mix two seasons. */
function findMostCommonWeek(days: DayHours[]): DayHours[] {
  const weeks = Array.from({ length: Math.floor(days.length / DAYS_PER_WEEK) }, (_, index) =>
    days.slice(index * DAYS_PER_WEEK, (index + 1) * DAYS_PER_WEEK),
  );
  const equalWeekGroups = [...groupBy(weeks, (week) => week.map(getHoursKey).join(';')).values()];
  return equalWeekGroups.sort((a, b) => b.length - a.length)[0][0];
}

/** Groups the days that differ from `week`. A group ends where the hours of the day change. */
function groupSpecialDays(days: DayHours[], week: DayHours[]): DayHours[][] {
  // Without weekly hours a date that no range covers is unknown, so closed days need ranges too.
  const weeklyKeys = week.some((day) => day.intervals.length > 0) ? week.map(getHoursKey) : [];
  const keys = days.map(getHoursKey);
  const groups: DayHours[][] = [];
  for (const [index, key] of keys.entries()) {
    if (key !== keys[index - 1]) groups.push([]);
    if (key !== weeklyKeys[index % DAYS_PER_WEEK]) groups[groups.length - 1].push(days[index]);
  }
  return groups.filter((group) => group.length > 0);
}

function toSpecialHours(days: DayHours[], getHolidayName: HolidayNameResolver): SpecialInterval[] {
  const [{ date: startDate, intervals }] = days;
  const endDate = days[days.length - 1].date;
  const holidayNames = new Set(days.map(getHolidayName));
  const note = holidayNames.has(undefined) ? null : [...holidayNames].join(', ');
  const rows = intervals.length > 0 ? intervals : [CLOSED];
  return rows.map((times) => ({ startDate, endDate, ...times, note }));
}

/** Expresses consecutive `days` as their most common week and the date ranges that differ from it. */
export function compressDays(days: DayHours[], getHolidayName: HolidayNameResolver): Schedule {
  const week = findMostCommonWeek(days);
  return {
    openingHours: week
      .flatMap(({ date, intervals }) =>
        intervals.map((interval) => ({ weekday: getWeekday(date), ...interval, note: null })),
      )
      .sort((a, b) => a.weekday - b.weekday),
    specialHours: groupSpecialDays(days, week).flatMap((group) =>
      toSpecialHours(group, getHolidayName),
    ),
  };
}
