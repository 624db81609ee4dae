import type { User } from '@/domain/entities/user';
import { RefusalError } from '@/domain/refusal';
import type { SyncErrorCode } from '@/redux/database/syncOp';
import type { RootState } from '@/redux/rootReducer';
import type { AppDispatch, ThunkServices } from '@/redux/store';
import { SessionExpiredError, StorageError, UnreachableError } from '@/services/errors';

/** Passed to code that runs while no other sync work does. */
export interface SyncContext {
  dispatch: AppDispatch;
  getState: () => RootState;
  services: ThunkServices;
  user: User;
}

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
