export function logError(operation: string, error: unknown): void {
  // eslint-disable-next-line no-console -- the app's only console output
  console.warn(`${operation} failed:`, error);
}

/** Lets `promise` run without being awaited, and logs its rejection. */
export function logRejection(operation: string, promise: Promise<unknown>): void {
  promise.catch((error: unknown) => logError(operation, error));
}
