import { toLocalDateTime } from '@lookabout/domain';
import { useMemo } from 'react';
import { useDeviceState } from '@/services/device-state';
import { toPhoneDateTime } from '../services/phone-time';
import { useContent } from '../store';

/** The current "YYYY-MM-DDTHH:mm" on the town's wall clock, or on the phone's if no town is set up. */
export function useTownTime(): string {
  const timeMs = useDeviceState((state) => state.minuteTimeMs);
  const utcOffsets = useContent((content) => content.town?.utcOffsets);
  return useMemo(
    () => (utcOffsets ? toLocalDateTime(timeMs, utcOffsets) : toPhoneDateTime(timeMs)),
    [timeMs, utcOffsets],
  );
}
