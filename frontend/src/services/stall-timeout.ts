import { TransferError } from './transfer-error';

export const STALL_TIMEOUT_MS = 20_000;

/**
 * Aborts `transfer` once it has not called `resetTimeout` for `STALL_TIMEOUT_MS`. A limit on the
 * total time would fail a large download on a slow connection.
 */
export async function runWithStallTimeout<Result>(
  transfer: (signal: AbortSignal, resetTimeout: () => void) => Promise<Result>,
): Promise<Result> {
  const controller = new AbortController();
  const startTimer = (): ReturnType<typeof setTimeout> =>
    setTimeout(() => controller.abort(), STALL_TIMEOUT_MS);
  let timer = startTimer();
  try {
    return await transfer(controller.signal, () => {
      clearTimeout(timer);
      timer = startTimer();
    });
  } catch (cause) {
    if (!controller.signal.aborted) throw cause;
    throw new TransferError('timeout', `No data arrived for ${STALL_TIMEOUT_MS} ms.`, { cause });
  } finally {
    clearTimeout(timer);
    // Releases the listeners of any signal that `transfer` derived from this one.
    controller.abort();
  }
}
