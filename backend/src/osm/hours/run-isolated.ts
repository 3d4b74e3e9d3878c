/* eslint-disable no-console -- The opening_hours library has no option to disable its logging. */

/**
 * Runs the synchronous `compute` in UTC and without `console.error`.
 *
 * The opening_hours library computes with local `Date`s, so a daylight-saving change of the process's
 * time zone would shift its results. It also logs each error about unknown holidays before it throws it.
 */
export function runIsolated<Result>(compute: () => Result): Result {
  const processTimeZone = process.env.TZ;
  const logError = console.error;
  process.env.TZ = 'UTC';
  console.error = () => undefined;
  try {
    return compute();
  } finally {
    console.error = logError;
    if (processTimeZone === undefined) delete process.env.TZ;
    else process.env.TZ = processTimeZone;
  }
}
