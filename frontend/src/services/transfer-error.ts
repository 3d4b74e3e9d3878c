export type TransferFailure =
  'offline' | 'unreachable' | 'timeout' | 'refused' | 'invalidResponse' | 'storage';

/** An expected failure to fetch or store data, with a `reason` that the user can be told. */
export class TransferError extends Error {
  constructor(
    readonly reason: TransferFailure,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}
