import { isStorableText } from '@lookabout/domain';
import type { preValidationHookHandler } from 'fastify';
import { InvalidInputError } from '../core/errors';

const MAX_NESTING_DEPTH = 20;

function assertStorable(value: unknown, path: string[]): void {
  if (path.length > MAX_NESTING_DEPTH) {
    throw new InvalidInputError(
      `${path[0]}: Nested deeper than ${MAX_NESTING_DEPTH} levels`,
      path[0],
    );
  }
  if (typeof value === 'string' && !isStorableText(value)) {
    const field = path.join('.');
    throw new InvalidInputError(`${field}: Contains NUL or an unpaired surrogate`, field);
  }
  if (typeof value === 'object' && value !== null && !Buffer.isBuffer(value)) {
    for (const [key, child] of Object.entries(value)) assertStorable(child, [...path, key]);
  }
}

/** Checks every string of a request, so that no route schema has to. */
export const rejectUnstorableText: preValidationHookHandler = (request, _reply, done) => {
  for (const input of [request.params, request.query, request.body]) assertStorable(input, []);
  done();
};
