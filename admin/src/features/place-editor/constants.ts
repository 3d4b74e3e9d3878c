import type { TimeInterval, WheelchairAccess } from '@lookabout/domain';

export const WEEKDAYS = [
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
  'Sunday',
].map((name, index) => ({ weekday: index + 1, name }));

export const DEFAULT_INTERVAL: TimeInterval = { opens: '09:00', closes: '18:00' };

export const WHEELCHAIR_LABELS: Record<WheelchairAccess, string> = {
  yes: 'Accessible',
  limited: 'Partly accessible',
  no: 'Not accessible',
};
