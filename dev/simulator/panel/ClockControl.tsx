import { DateTime } from 'luxon';
import type { ReactElement } from 'react';
import type { SimulatorState } from '../state';
import { useSimulator } from '../store';
import { useSimulatedTime } from '../use-simulated-time';
import { InputControl } from './InputControl';

function parseTime(text: string): Partial<SimulatorState> | null {
  const time = DateTime.fromISO(text, { zone: useSimulator.getState().timeZone });
  if (!time.isValid) return null;
  return { clockOffsetMs: time.diff(DateTime.now().startOf('minute')).toMillis() };
}

export function ClockControl(): ReactElement {
  const time = useSimulatedTime();
  return (
    <InputControl
      label="Clock"
      type="datetime-local"
      value={time.toFormat("yyyy-MM-dd'T'HH:mm")}
      parseText={parseTime}
      initialState={{ clockOffsetMs: 0 }}
    />
  );
}
