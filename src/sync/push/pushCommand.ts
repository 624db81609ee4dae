import type { CommandCall } from '@/domain/commands';
import { opCompleted, opRefused } from '@/redux/database/actions';
import type { SyncOp } from '@/redux/database/syncOp';

import { fetchServerRow } from '../fetchServerRow';
import { isTransientError } from '../retryPolicy';
import type { SyncContext } from '../syncContext';
import { getErrorCode } from '../syncErrors';
import { recordFailure, throwIfAccountError } from './recordFailure';

/** Pushes one command. Afterwards its op is removed or has a recorded failure. */
export async function pushCommand(context: SyncContext, syncOp: SyncOp, command: CommandCall): Promise<void> {
  try {
    await context.services.commands.execute(command.name, command.input, syncOp.id);
    // The op may be a repeat that the server ignored, so its payload says nothing about the current row.
    context.dispatch(opCompleted({ syncOp, serverRow: await fetchServerRow(context, syncOp) }));
  } catch (error) {
    throwIfAccountError(error);
    const errorCode = getErrorCode(error);
    const isStatusChangeOrDeletion = command.name === 'changeProcess' || syncOp.op === 'delete';
    if (isStatusChangeOrDeletion && !isTransientError(errorCode)) {
      context.dispatch(opRefused({ ...syncOp, lastError: errorCode }));
    } else {
      recordFailure(context, [syncOp], error);
    }
  }
}
