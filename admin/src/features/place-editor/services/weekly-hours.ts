import type { WeeklyInterval } from '@lookabout/domain';

/** Replaces the hours of `targetWeekdays` with those of `sourceWeekday`. */
export function copyDayHours(
  intervals: WeeklyInterval[],
  sourceWeekday: number,
  targetWeekdays: number[],
): WeeklyInterval[] {
  const sourceIntervals = intervals.filter(({ weekday }) => weekday === sourceWeekday);
  return [
    ...intervals.filter(({ weekday }) => !targetWeekdays.includes(weekday)),
    ...targetWeekdays.flatMap((weekday) =>
      sourceIntervals.map((interval) => ({ ...interval, weekday })),
    ),
  ];
}
