import { DrizzleQueryError } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import { DatabaseError } from 'pg';
import { pino, type DestinationStream, type Logger } from 'pino';
import { unwrapQueryError } from './database-errors';

// The log holds no personal data. The serializers list what is logged, and omit all else.

/** Omits the client's address, and the query string, which can contain a position. */
function serializeRequest({ method, routeOptions }: FastifyRequest): object {
  return { method, route: routeOptions.url };
}

function serializeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };

  const cause = unwrapQueryError(error);
  if (cause instanceof DatabaseError) {
    // PostgreSQL quotes the rejected values in `message` and `detail`.
    const { code, table, column, constraint, routine } = cause;
    const query = error instanceof DrizzleQueryError ? error.query : undefined;
    return { type: 'DatabaseError', code, table, column, constraint, routine, query };
  }
  return { type: cause.name, code: cause.code, message: cause.message, stack: cause.stack };
}

/** Writes JSON lines to `destination`, by default stdout. */
export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { req: serializeRequest, err: serializeError } }, destination);
}
