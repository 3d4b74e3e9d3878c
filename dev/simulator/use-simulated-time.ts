import { DateTime } from 'luxon';
import { useEffect, useState } from 'react';
import { useSimulator } from './store';

const UPDATE_INTERVAL_MS = 1000;

export function useSimulatedTime(): DateTime {
  const clockOffsetMs = useSimulator((state) => state.clockOffsetMs);
  const zone = useSimulator((state) => state.timeZone);
  const [systemTimeMs, setSystemTimeMs] = useState(Date.now);

  useEffect(() => {
    const timer = setInterval(() => setSystemTimeMs(Date.now()), UPDATE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return DateTime.fromMillis(systemTimeMs + clockOffsetMs, { zone });
}
