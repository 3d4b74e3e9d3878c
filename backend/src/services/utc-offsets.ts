import { MINUTE_MS, type UtcOffset } from '@lookabout/domain';
import { IANAZone } from 'luxon';

/** No zone changes its offset twice within a week. */
const SCAN_STEP_MINUTES = 7 * 24 * 60;
const PAST_YEAR_COUNT = 1;
const FUTURE_YEAR_COUNT = 5;

// A minute is counted from the Unix epoch.

/** Returns the first minute after `startMinute` with the offset of `endMinute`, by bisection. */
function findTransitionMinute(zone: IANAZone, startMinute: number, endMinute: number): number {
  if (endMinute - startMinute === 1) return endMinute;
  const middleMinute = Math.floor((startMinute + endMinute) / 2);
  return hasTransition(zone, startMinute, middleMinute)
    ? findTransitionMinute(zone, startMinute, middleMinute)
    : findTransitionMinute(zone, middleMinute, endMinute);
}

function hasTransition(zone: IANAZone, startMinute: number, endMinute: number): boolean {
  return zone.offset(startMinute * MINUTE_MS) !== zone.offset(endMinute * MINUTE_MS);
}

/** Lists the offsets of `timeZone` around `currentYear`, so that phones need no time zone database. */
export function listUtcOffsets(timeZone: string, currentYear: number): UtcOffset[] {
  const zone = IANAZone.create(timeZone);
  const firstMinute = Date.UTC(currentYear - PAST_YEAR_COUNT, 0) / MINUTE_MS;
  const lastMinute = Date.UTC(currentYear + FUTURE_YEAR_COUNT + 1, 0) / MINUTE_MS;

  const startMinutes = [firstMinute];
  for (let minute = firstMinute; minute < lastMinute; minute += SCAN_STEP_MINUTES) {
    const nextMinute = minute + SCAN_STEP_MINUTES;
    if (hasTransition(zone, minute, nextMinute)) {
      startMinutes.push(findTransitionMinute(zone, minute, nextMinute));
    }
  }
  return startMinutes.map((minute) => ({
    startsAt: new Date(minute * MINUTE_MS).toISOString(),
    offsetMinutes: zone.offset(minute * MINUTE_MS),
  }));
}
