import { fastify } from 'fastify';
import { expect, it } from 'vitest';
import {
  AuthenticationError,
  ConflictError,
  ForbiddenError,
  InvalidInputError,
  LimitExceededError,
  NotFoundError,
  TooManyAttemptsError,
  UnprocessableError,
} from '../core/errors';
import { handleError } from './error-handler';

function getErrorResponse(error: Error) {
  return fastify()
    .setErrorHandler(handleError)
    .get('/', () => Promise.reject(error))
    .inject('/');
}

it.each([
  [401, AuthenticationError],
  [403, ForbiddenError],
  [404, NotFoundError],
  [409, ConflictError],
  [413, LimitExceededError],
  [429, TooManyAttemptsError],
])('answers %i for %o', async (expectedStatus, ErrorClass) => {
  expect((await getErrorResponse(new ErrorClass('Refused.'))).statusCode).toBe(expectedStatus);
});

it('names the field of invalid input', async () => {
  const response = await getErrorResponse(new InvalidInputError('Enter a name.', 'name'));

  expect(response.json()).toEqual({
    error: 'Bad Request',
    message: 'Enter a name.',
    field: 'name',
  });
});

it('gives the code of an unprocessable request', async () => {
  const response = await getErrorResponse(new UnprocessableError('No route.', 'no_route'));

  expect(response.json()).toEqual({
    error: 'Unprocessable Entity',
    message: 'No route.',
    code: 'no_route',
  });
});

it('hides the message of an unexpected error', async () => {
  const response = await getErrorResponse(new TypeError('internal detail'));

  expect(response).toMatchObject({
    statusCode: 500,
    body: expect.not.stringContaining('internal detail'),
  });
});
