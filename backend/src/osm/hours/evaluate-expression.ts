import {
  addDays,
  DAY_MS,
  DAYS_PER_WEEK,
  getDatePart,
  getTimePart,
  groupBy,
  type Schedule,
  type TimeInterval,
} from '@lookabout/domain';
import OpeningHours, { type nominatim_object } from 'opening_hours';
import { hasAmbiguousWording } from './ambiguous-wording';
import { compressDays, type DayHours } from './compress-days';
import { runIsolated } from './run-isolated';

/** Selects the public and school holidays. */
export interface HolidayRegion {
  countryCode: string;
  /** Local name or ISO 3166-2 code of a state: "Baden-Württemberg", "DE-BW" or "BW". */
  region: string | null;
}

interface Period {
  start: Date;
  end: Date;
}

const MAX_EXPRESSION_LENGTH = 1000;
const COMMENT_OR_SOLAR_TIME = /"|sunrise|sunset|dawn|dusk/;
/** "9:00-5:00" may end in the afternoon; "17:00-3:00" cannot. */
const MORNING_TO_SINGLE_DIGIT_HOUR = /(?<![\d:.])(0?\d|1[0-2])([:.]\d\d)?\s*[-–]\s*[1-9](?!\d)/;

/** Warnings with which the library reports that it had to guess what the author meant. */
const AMBIGUITY_WARNINGS = new Set([
  // "19:00-02:00; Mo off" would close on Sunday at 24:00 and open on Tuesday at 00:00.
  'additional_rule_separator_not_used_after_time_wrapping_midnight',
  'ambiguous_word',
  'interpreted_as_year',
  // "Fr Sa 11:30-01:00"
  'use_multi',
  // "Mo-Fr" would be open for 24 hours a day.
  'vague',
]);

function toLibraryLocation(holidayRegion: HolidayRegion | null): nominatim_object {
  // Given null, the library would apply the holidays of a German state.
  if (!holidayRegion) return {} as nominatim_object;

  const { countryCode } = holidayRegion;
  const region = holidayRegion.region ?? '';
  const address = {
    country_code: countryCode.toLowerCase(),
    state: region,
    'ISO3166-2-lvl4': region.includes('-') ? region : `${countryCode}-${region}`,
  };
  return { lat: 0, lon: 0, address };
}

function isExact(hours: OpeningHours, expression: string): boolean {
  const isAmbiguous = hours
    .getStructuredWarnings()
    .some(({ type }: { type: string }) =>
      type === 'ambiguous_single_digit_hour'
        ? MORNING_TO_SINGLE_DIGIT_HOUR.test(expression)
        : AMBIGUITY_WARNINGS.has(type),
    );
  return !isAmbiguous && !COMMENT_OR_SOLAR_TIME.test(hours.prettifyValue());
}

/** Returns null if the state is unknown at any time, as it is during an open end. */
function listOpenPeriods(hours: OpeningHours, from: Date, to: Date): Period[] | null {
  const periods: Period[] = [];
  for (const [start, end, isUnknown] of hours.getOpenIntervals(from, to)) {
    if (isUnknown) return null;
    // The library splits a period where a holiday begins or ends.
    const previous = periods.at(-1);
    if (previous?.end.getTime() === start.getTime()) previous.end = end;
    else periods.push({ start, end });
  }
  return periods;
}

/** A period of less than 24 hours is one interval; a longer one is split at midnight. */
function splitPeriod({ start, end }: Period): (TimeInterval & { date: string })[] {
  const date = getDatePart(start.toISOString());
  const opens = getTimePart(start.toISOString());
  const midnight = new Date(Date.parse(date) + DAY_MS);
  if (end.getTime() === midnight.getTime()) return [{ date, opens, closes: '24:00' }];
  if (end.getTime() - start.getTime() < DAY_MS) {
    return [{ date, opens, closes: getTimePart(end.toISOString()) }];
  }
  return [{ date, opens, closes: '24:00' }, ...splitPeriod({ start: midnight, end })];
}

function buildSchedule(hours: OpeningHours, dates: string[]): Schedule | null {
  // The margins complete the overnight intervals at both ends.
  const from = new Date(addDays(dates[0], -2));
  const to = new Date(addDays(dates[dates.length - 1], 2));
  const periods = listOpenPeriods(hours, from, to);
  if (!periods?.length) return null;

  const intervalsByDate = groupBy(periods.flatMap(splitPeriod), ({ date }) => date);
  const days = dates.map((date) => ({
    date,
    intervals: (intervalsByDate.get(date) ?? []).map(({ opens, closes }) => ({ opens, closes })),
  }));
  // An exact expression has no comment of its own, so a comment is the name of a holiday.
  const getHolidayName = ({ date, intervals }: DayHours): string | undefined =>
    hours.getComment(new Date(`${date}T${intervals.at(0)?.opens ?? '12:00'}Z`));
  return compressDays(days, getHolidayName);
}

/**
 * Returns a schedule that equals the OSM `opening_hours` `expression` on the consecutive `dates`.
 * Returns null if fixed times cannot express it exactly, or if it is never open.
 */
export function evaluateExpression(
  expression: string,
  holidayRegion: HolidayRegion | null,
  dates: string[],
): Schedule | null {
  if (expression.length > MAX_EXPRESSION_LENGTH) return null;
  if (hasAmbiguousWording(expression, holidayRegion?.countryCode)) return null;
  try {
    return runIsolated(() => {
      const hours = new OpeningHours(expression, toLibraryLocation(holidayRegion));
      if (!isExact(hours, expression)) return null;
      return buildSchedule(hours, hours.isWeekStable() ? dates.slice(0, DAYS_PER_WEEK) : dates);
    });
  } catch {
    // The library throws for invalid syntax and for holidays that it has no dates for.
    return null;
  }
}
