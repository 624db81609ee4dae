import isEqual from 'lodash.isequal';

import { getEditRefusal } from '@/domain/processes/transitions';
import { RefusalError } from '@/domain/refusal';
import type { Tables } from '@/domain/tables';
import { formWritesRejected, opCompleted, opRefused } from '@/redux/database/actions';
import { isFormWrite, type OwnedTable, type SyncOp } from '@/redux/database/syncOp';

import { fetchServerRow } from '../fetchServerRow';
import { pullProcessRow } from '../pull/pullProcessRow';
import type { SyncContext } from '../syncContext';

type OwnedRow = Tables[OwnedTable];

/** True if the server has this very write, whose response was lost, or a later one. */
function isWriteSuperseded(payload: OwnedRow, { syncedAt, ...serverFields }: OwnedRow): boolean {
  return serverFields.updatedAt > payload.updatedAt || isEqual(serverFields, payload);
}

/**
 * Reads the server state to find out why the rules denied a write, and settles the op accordingly. Throws
 * `RefusalError` if the op must wait for the user.
 */
export async function resolveDeniedWrite(context: SyncContext, syncOp: SyncOp): Promise<void> {
  const { dispatch, user } = context;
  const { table, rowId, parentId } = syncOp;

  const serverRow = (await fetchServerRow(context, syncOp)) as OwnedRow | null;
  if (serverRow && isWriteSuperseded(syncOp.payload as OwnedRow, serverRow)) {
    dispatch(opCompleted({ syncOp, serverRow }));
    return;
  }
  if (serverRow && table === 'messages' && syncOp.op === 'delete') {
    dispatch(opCompleted({ syncOp, serverRow }));
    dispatch(opRefused({ ...syncOp, lastError: 'deletion_expired' }));
    return;
  }
  if (table !== 'timeEntries') {
    const process = await pullProcessRow(context, parentId);
    const refusal = process ? getEditRefusal(process, user.id) : 'reassigned';
    if (refusal && isFormWrite(syncOp)) {
      dispatch(formWritesRejected({ processId: parentId, refusal }));
      return;
    }
    if (!process) throw new RefusalError('reassigned', `processId (${parentId}) is not readable`);
    if (process.deleted) throw new RefusalError('closed', `processId (${parentId}) is deleted`);
  }
  throw new RefusalError('forbidden', `The rules denied the write of rowId (${rowId}) in table (${table})`);
}
