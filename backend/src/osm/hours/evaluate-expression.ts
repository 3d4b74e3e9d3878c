import { addDays, getDatePart, getTimePart, groupBy, type TimeInterval } from '@lookabout/domain';
import OpeningHours, { type nominatim_object } from 'opening_hours';

/** Selects the public and school holidays. */
export interface HolidayRegion {
  countryCode: string;
  /** Local name or ISO 3166-2 code of a state: "Baden-Württemberg", "DE-BW" or "BW". */
  region: string | null;
}

export interface DayHours {
  date: string;
  /** The intervals that open on `date`. */
  intervals: TimeInterval[];
  holidayName: string | null;
}

const DAY_MS = 86_400_000;
const DAYS_PER_WEEK = 7;
const MAX_EXPRESSION_LENGTH = 1000;
const COMMENT_OR_SOLAR_TIME = /"|sunrise|sunset|dawn|dusk/;

/** Warnings with which the library reports that it had to guess what the author meant. */
const AMBIGUITY_WARNINGS = new Set([
  // "19:00-02:00; Mo off" would close on Sunday at 24:00 and open on Tuesday at 00:00.
  'additional_rule_separator_not_used_after_time_wrapping_midnight',
  // "9:00-5:00"
  'ambiguous_single_digit_hour',
  'ambiguous_word',
  'interpreted_as_year',
  // "Fr Sa 11:30-01:00"
  'use_multi',
  // "Mo-Fr" would be open for 24 hours a day.
  'vague',
]);

/**
 * The library computes with local `Date`s, so a daylight-saving change of the process's time zone
 * would shift its results. `compute` must be synchronous.
 */
function runInUtc<Result>(compute: () => Result): Result {
  const processTimeZone = process.env.TZ;
  process.env.TZ = 'UTC';
  try {
    return compute();
  } finally {
    if (processTimeZone === undefined) delete process.env.TZ;
    else process.env.TZ = processTimeZone;
  }
}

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

function isExact(hours: OpeningHours): boolean {
  return (
    !hours.getStructuredWarnings().some(({ type }) => AMBIGUITY_WARNINGS.has(type)) &&
    !COMMENT_OR_SOLAR_TIME.test(hours.prettifyValue())
  );
}

/** A period of less than 24 hours is one interval; a longer one is split at midnight. */
function splitPeriod(start: Date, end: Date): (TimeInterval & { date: string })[] {
  const date = getDatePart(start.toISOString());
  const opens = getTimePart(start.toISOString());
  const midnight = new Date(Date.parse(date) + DAY_MS);
  if (end.getTime() === midnight.getTime()) return [{ date, opens, closes: '24:00' }];
  if (end.getTime() - start.getTime() < DAY_MS) {
    return [{ date, opens, closes: getTimePart(end.toISOString()) }];
  }
  return [{ date, opens, closes: '24:00' }, ...splitPeriod(midnight, end)];
}

function listDayHours(hours: OpeningHours, dates: string[]): DayHours[] | null {
  // The margins complete the overnight intervals at both ends.
  const periods = hours.getOpenIntervals(
    new Date(addDays(dates[0], -1)),
    new Date(addDays(dates[dates.length - 1], 2)),
  );
  if (periods.length === 0 || periods.some(([, , isUnknown]) => isUnknown)) return null;

  const intervalsByDate = groupBy(
    periods.flatMap(([start, end]) => splitPeriod(start, end)),
    ({ date }) => date,
  );
  return dates.map((date) => {
    const intervals = (intervalsByDate.get(date) ?? []).map(({ opens, closes }) => ({
      opens,
      closes,
    }));
    // An exact expression has no comment of its own, so a comment is the name of a holiday.
    const holidayName = hours.getComment(new Date(`${date}T${intervals.at(0)?.opens ?? '12:00'}Z`));
    return { date, intervals, holidayName: holidayName ?? null };
  });
}

/**
 * Returns the hours of the OSM `opening_hours` `expression` on the consecutive `dates`, or only on
 * the first seven if every week is the same. Returns null unless fixed times express it exactly.
 */
export function evaluateExpression(
  expression: string,
  holidayRegion: HolidayRegion | null,
  dates: string[],
): DayHours[] | null {
  if (expression.length > MAX_EXPRESSION_LENGTH) return null;
  try {
    return runInUtc(() => {
      const hours = new OpeningHours(expression, toLibraryLocation(holidayRegion));
      if (!isExact(hours)) return null;
      return listDayHours(hours, hours.isWeekStable() ? dates.slice(0, DAYS_PER_WEEK) : dates);
    });
  } catch {
    // The library throws for invalid syntax and for holidays that it has no dates for.
    return null;
  }
}
