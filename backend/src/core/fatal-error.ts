import { inspect } from 'node:util';
import { DatabaseError } from 'pg';
import { isDatabaseOutage, unwrapQueryError } from './database-errors';
import { DomainError } from './errors';

function describeFatalError(error: unknown): string {
  if (!(error instanceof Error)) return inspect(error);

  const cause = unwrapQueryError(error);
  if (isDatabaseOutage(cause)) {
    return `PostgreSQL at DATABASE_URL is unavailable: ${cause.message || cause.code}`;
  }
  if (cause instanceof DatabaseError) return `PostgreSQL at DATABASE_URL reports: ${cause.message}`;
  const isSystemError = cause.syscall !== undefined;
  return isSystemError || cause instanceof DomainError ? cause.message : inspect(cause);
}

/** Prints `error` to stderr and sets the exit code to 1. Only an unexpected error gets a stack trace. */
export function reportFatalError(error: unknown): void {
  process.stderr.write(`${describeFatalError(error)}\n`);
  process.exitCode = 1;
}
