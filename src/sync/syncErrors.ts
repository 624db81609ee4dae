import { RefusalError } from '@/domain/refusal';
import type { SyncErrorCode } from '@/redux/database/syncOp';
import { SessionExpiredError, StorageError, UnreachableError } from '@/services/errors';

/** The file of an attachment that was never uploaded is not on the device. */
export class FileMissingError extends Error {
  override readonly name = 'FileMissingError';
}

export function getErrorCode(error: unknown): SyncErrorCode {
  if (error instanceof RefusalError) return error.code;
  if (error instanceof UnreachableError || error instanceof SessionExpiredError) return 'unreachable';
  if (error instanceof StorageError) return 'storage_full';
  return error instanceof FileMissingError ? 'file_missing' : 'unexpected';
}
