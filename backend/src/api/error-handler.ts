import { STATUS_CODES } from 'node:http';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { isDatabaseOutage } from '../core/database-errors';
import {
  AuthenticationError,
  ConflictError,
  DomainError,
  ForbiddenError,
  InvalidInputError,
  LimitExceededError,
  NotFoundError,
  TooManyAttemptsError,
  UnprocessableError,
} from '../core/errors';
import type { ErrorResponse } from '../schemas/error-response';

const OUTAGE_RETRY_AFTER_SECONDS = 10;

const DOMAIN_ERROR_STATUSES = [
  { errorClass: InvalidInputError, statusCode: 400 },
  { errorClass: AuthenticationError, statusCode: 401 },
  { errorClass: ForbiddenError, statusCode: 403 },
  { errorClass: NotFoundError, statusCode: 404 },
  { errorClass: ConflictError, statusCode: 409 },
  { errorClass: LimitExceededError, statusCode: 413 },
  { errorClass: UnprocessableError, statusCode: 422 },
  { errorClass: TooManyAttemptsError, statusCode: 429 },
];

type HttpError = Omit<ErrorResponse, 'error'> & { statusCode: number };

function translateDomainError(error: Error): HttpError | null {
  const status = DOMAIN_ERROR_STATUSES.find(({ errorClass }) => error instanceof errorClass);
  if (!status || !(error instanceof DomainError)) return null;
  return {
    statusCode: status.statusCode,
    message: error.message,
    field: error.field,
    code: error instanceof UnprocessableError ? error.code : undefined,
  };
}

function translateValidationError({
  validation,
  validationContext,
}: FastifyError): HttpError | null {
  if (!validation) return null;
  const [{ instancePath, message }] = validation;
  const field = instancePath.slice(1).replaceAll('/', '.') || undefined;
  return {
    statusCode: 400,
    message: `${field ?? `Request ${validationContext}`}: ${message}`,
    field,
  };
}

function translateBodyLimitError(
  error: FastifyError,
  { routeOptions }: FastifyRequest,
): HttpError | null {
  if (error.code !== 'FST_ERR_CTP_BODY_TOO_LARGE') return null;
  return { statusCode: 413, message: `Request body: Larger than ${routeOptions.bodyLimit} bytes` };
}

/** Fastify and its plugins set `statusCode`, for example for unreadable JSON or a rate limit. */
function translateClientError({ statusCode = 500, message }: FastifyError): HttpError | null {
  return statusCode < 500 ? { statusCode, message } : null;
}

function translateServerError(error: Error): HttpError {
  return isDatabaseOutage(error)
    ? { statusCode: 503, message: 'The service is unavailable. Try again shortly.' }
    : { statusCode: 500, message: 'The server could not complete the request.' };
}

function translateError(error: FastifyError, request: FastifyRequest): HttpError {
  return (
    translateDomainError(error) ??
    translateValidationError(error) ??
    translateBodyLimitError(error, request) ??
    translateClientError(error) ??
    translateServerError(error)
  );
}

/** Logs a server error, sets the status and headers of `reply`, and returns the JSON body. */
export function prepareErrorReply(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): object {
  const { statusCode, ...details } = translateError(error, request);
  if (statusCode >= 500) request.log.error({ err: error }, 'Request failed');
  if (statusCode === 503) reply.header('Retry-After', OUTAGE_RETRY_AFTER_SECONDS);
  reply.code(statusCode).header('Cache-Control', 'no-store');
  return { error: STATUS_CODES[statusCode], ...details };
}

export function handleError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  reply.send(prepareErrorReply(error, request, reply));
}
