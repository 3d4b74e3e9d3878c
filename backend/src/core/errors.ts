/** An expected failure. Its message is shown to the API client or the operator. */
export abstract class DomainError extends Error {
  constructor(
    message: string,
    /** The input field that caused it. */
    readonly field?: string,
  ) {
    super(message);
  }
}

export class InvalidInputError extends DomainError {}

/** The input is well-formed, but the request cannot be fulfilled for it. */
export class UnprocessableError extends DomainError {
  constructor(
    message: string,
    readonly code: string,
  ) {
    super(message);
  }
}

export class NotFoundError extends DomainError {}

export class ConflictError extends DomainError {}

export class LimitExceededError extends DomainError {}

export class AuthenticationError extends DomainError {}

export class ForbiddenError extends DomainError {}

export class TooManyAttemptsError extends DomainError {}
