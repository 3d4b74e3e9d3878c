import { useEffect, useState } from 'react';

/** Returns `value`, or its predecessor for `durationMs` after it has become null. */
export function useRetainedValue<Value>(value: Value | null, durationMs: number): Value | null {
  const [retainedValue, setRetainedValue] = useState(value);
  if (value !== null && value !== retainedValue) setRetainedValue(value);

  useEffect(() => {
    if (value !== null || retainedValue === null) return;
    const timer = setTimeout(() => setRetainedValue(null), durationMs);
    return () => clearTimeout(timer);
  }, [value, retainedValue, durationMs]);

  return retainedValue;
}
