import { isDeepStrictEqual } from 'node:util';
import { addDays, type Schedule } from '@lookabout/domain';
import { evaluateExpression, type HolidayRegion } from './evaluate-expression';

/** The hours fields of a place. */
export interface PlaceHours extends Schedule {
  hoursText: string | null;
  hoursExpression: string | null;
}

export type HoursConverter = (expression: string) => PlaceHours;

/** Covers the previous evening's overnight interval in every time zone. */
const LEAD_DAY_COUNT = 2;
/** Reaches one year beyond the last day of the month. */
const WINDOW_DAY_COUNT = LEAD_DAY_COUNT + 31 + 366;

/** The dates depend only on the month of `now`, so generated hours change at most once a month. */
function listWindowDates(now: Date): string[] {
  const monthStartDate = `${now.toISOString().slice(0, 'YYYY-MM'.length)}-01`;
  return Array.from({ length: WINDOW_DAY_COUNT }, (_, index) =>
    addDays(monthStartDate, index - LEAD_DAY_COUNT),
  );
}

/**
 * Returns a converter from an OSM `opening_hours` value to weekly hours and the special hours of the
 * year after `now`. Any other text becomes `hoursText`, and an empty one clears all hours.
 */
export function createHoursConverter(
  holidayRegion: HolidayRegion | null,
  now = new Date(),
): HoursConverter {
  const dates = listWindowDates(now);
  const hoursByExpression = new Map<string, PlaceHours>();

  const convertExpression = (expression: string | null): PlaceHours => {
    const schedule = expression && evaluateExpression(expression, holidayRegion, dates);
    return schedule
      ? { ...schedule, hoursText: null, hoursExpression: expression }
      : { openingHours: [], specialHours: [], hoursText: expression, hoursExpression: expression };
  };

  return (expression) => {
    const hours = hoursByExpression.get(expression) ?? convertExpression(expression.trim() || null);
    hoursByExpression.set(expression, hours);
    return hours;
  };
}

function getPublicHolidays(holidayRegion: HolidayRegion): Schedule | null {
  return evaluateExpression('PH 00:00-24:00', holidayRegion, listWindowDates(new Date()));
}

/** The library ignores a region that it does not know. Returns a warning for the operator, or null. */
export function getHolidayWarning({ countryCode, region }: HolidayRegion): string | null {
  const holidays = getPublicHolidays({ countryCode, region });
  if (!holidays) {
    return `No public holidays are known for ${region ?? countryCode}, so hours that mention them are shown as written. Check the country and the region.`;
  }
  if (region && isDeepStrictEqual(holidays, getPublicHolidays({ countryCode, region: null }))) {
    return `No regional holidays are known for "${region}", so only the national ones apply. If it has any, give its ISO 3166-2 code.`;
  }
  return null;
}
