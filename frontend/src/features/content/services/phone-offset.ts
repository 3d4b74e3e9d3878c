import type { UtcOffset } from '@lookabout/domain';

/** The UTC offset of the phone's time zone at `timeMs`. */
export function getPhoneOffset(timeMs: number): UtcOffset {
  const date = new Date(timeMs);
  return { startsAt: date.toISOString(), offsetMinutes: -date.getTimezoneOffset() };
}
