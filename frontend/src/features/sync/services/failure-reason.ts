import { logError } from '@/services/logger';
import { TransferError, type TransferFailure } from '@/services/transfer-error';

/** Every network failure is a `TransferError`, so any other error comes from SQLite or a file. */
export function getFailureReason(error: unknown): TransferFailure {
  if (error instanceof TransferError) return error.reason;
  logError('Storing synced data', error);
  return 'storage';
}
