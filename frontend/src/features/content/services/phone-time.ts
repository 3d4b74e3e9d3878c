import { toLocalDateTime } from '@lookabout/domain';

/** Returns `timeMs` as "YYYY-MM-DDTHH:mm" in the phone's time zone. */
export function toPhoneDateTime(timeMs: number): string {
  const date = new Date(timeMs);
  return toLocalDateTime(timeMs, [
    { startsAt: date.toISOString(), offsetMinutes: -date.getTimezoneOffset() },
  ]);
}
