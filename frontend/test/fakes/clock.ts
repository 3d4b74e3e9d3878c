/** Noon on a Monday in the town of `buildTown`. */
const DEFAULT_TIME = '2027-01-11T12:00+01:00';

/** Moves only through `addTime`. `time` is ISO 8601 with a UTC offset. */
export function createFakeClock(time = DEFAULT_TIME) {
  let timeMs = Date.parse(time);
  return {
    getTimeMs: () => timeMs,
    addTime(durationMs: number) {
      timeMs += durationMs;
    },
  };
}
