import isEqual from 'lodash.isequal';

import { getEditRefusal, type EditRefusal } from '@/domain/processes/transitions';
import { RefusalError } from '@/domain/refusal';
import type { Tables } from '@/domain/tables';
import { formWritesRejected, opCompleted, opRefused } from '@/redux/database/actions';
import { isFormWrite, type OwnedTable, type SyncOp } from '@/redux/database/syncOp';

import { fetchServerRow } from '../fetchServerRow';
import { pullProcessRow } from '../pull/pullProcessRow';
import type { SyncContext } from '../syncContext';

type OwnedRow = Tables[OwnedTable];

/** True if the server has this very write, whose response was lost, a later one, or the same deletion. */
function isWriteSuperseded(payload: OwnedRow, { syncedAt, ...serverFields }: OwnedRow): boolean {
  return (
    serverFields.updatedAt > payload.updatedAt ||
    (serverFields.deleted && payload.deleted) ||
    isEqual(serverFields, payload)
  );
}

/** Returns why the process of `syncOp` does not accept the write, or null if it does. */
async function fetchProcessRefusal(context: SyncContext, syncOp: SyncOp): Promise<EditRefusal | null> {
  if (syncOp.table === 'timeEntries') return null;
  const process = await pullProcessRow(context, syncOp.parentId);
  if (!process) return 'reassigned';
  if (isFormWrite(syncOp)) return getEditRefusal(process, context.user.id);
  return process.deleted ? 'closed' : null;
}

/**
 * Reads the server state to find out why the rules denied a write, and settles the op accordingly. Throws
 * `RefusalError` if the op must wait for the user.
 */
export async function resolveDeniedWrite(context: SyncContext, syncOp: SyncOp): Promise<void> {
  const { dispatch } = context;
  const { table, rowId, parentId } = syncOp;

  const serverRow = (await fetchServerRow(context, syncOp)) as OwnedRow | null;
  // A read receipt is not user content, so its refusal needs no attention.
  if (table === 'readReceipts' || (serverRow && isWriteSuperseded(syncOp.payload as OwnedRow, serverRow))) {
    dispatch(opCompleted({ syncOp, serverRow }));
    return;
  }
  const refusal = await fetchProcessRefusal(context, syncOp);
  if (refusal && isFormWrite(syncOp)) {
    dispatch(formWritesRejected({ processId: parentId, refusal }));
  } else if (table === 'messages' && syncOp.op === 'delete') {
    dispatch(opCompleted({ syncOp, serverRow }));
    dispatch(opRefused({ ...syncOp, lastError: refusal ?? 'deletion_expired' }));
  } else {
    throw new RefusalError(
      refusal ?? 'forbidden',
      `The rules denied the write of rowId (${rowId}) in table (${table})`,
    );
  }
}
