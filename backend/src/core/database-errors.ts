import { DrizzleQueryError } from 'drizzle-orm';

const NETWORK_ERROR_CODE_PATTERN =
  /^(ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|EHOSTUNREACH|ENETUNREACH|ENOTFOUND|EAI_AGAIN)$/;
/**
 * Connection exception, insufficient resources, server shutdown or startup, and a database that is
 * missing or closed to connections, as during a restore.
 */
const OUTAGE_SQLSTATE_PATTERN = /^(08|53|57P|3D000|55000)/;
/** node-postgres gives these errors no code. */
const OUTAGE_MESSAGE_PATTERN =
  /^(Connection terminated|Client has encountered a connection error|timeout exceeded when trying to connect|Query read timeout)/;

/** Returns the driver's error in place of Drizzle's wrapper, whose message lists the query's parameters. */
export function unwrapQueryError(error: Error): NodeJS.ErrnoException {
  return error instanceof DrizzleQueryError && error.cause ? error.cause : error;
}

export function isDatabaseOutage(error: Error): boolean {
  const { code = '', message } = unwrapQueryError(error);
  return (
    NETWORK_ERROR_CODE_PATTERN.test(code) ||
    OUTAGE_SQLSTATE_PATTERN.test(code) ||
    OUTAGE_MESSAGE_PATTERN.test(message)
  );
}
