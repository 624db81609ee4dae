import type { Attachment } from '@/domain/entities/attachment';
import { isRefusal, RefusalError } from '@/domain/refusal';
import { opsUpdated, writesAcknowledged } from '@/redux/database/actions';
import { getServerRow } from '@/redux/database/aggregate';
import { isWriteTo, type SyncOp } from '@/redux/database/syncOp';
import { getMediaPath } from '@/redux/persistence/filePaths';
import { selectRowOps } from '@/redux/selectors/syncStatus';

import type { SyncContext } from '../syncContext';
import { FileMissingError } from '../syncErrors';
import { recordFailure } from './recordFailure';
import { resolveDeniedWrite } from './resolveDeniedWrite';

function isStillPending({ getState }: SyncContext, syncOp: SyncOp): boolean {
  return selectRowOps(getState(), syncOp).some(({ id, state }) => id === syncOp.id && state === 'pending');
}

async function uploadAttachmentFile(
  context: SyncContext,
  syncOp: SyncOp & { payload: Attachment },
): Promise<void> {
  const { dispatch, getState, services, user } = context;
  if (syncOp.isFileUploaded || getServerRow(getState().database, syncOp)) return;
  const path = getMediaPath(user.id, syncOp.payload);
  const localUri = await services.files.findUri(path);
  if (!localUri) throw new FileMissingError(`No file at path (${path})`);
  await services.mediaStore.upload(localUri, syncOp.payload.remoteKey);

  const rowOps = selectRowOps(getState(), syncOp);
  if (rowOps.length === 0) {
    // The user deleted the attachment during the upload.
    await services.mediaStore.delete(syncOp.payload.remoteKey);
    return;
  }
  dispatch(opsUpdated(rowOps.map((rowOp) => ({ syncOp: rowOp, changes: { isFileUploaded: true } }))));
}

async function commitWrites(context: SyncContext, batch: SyncOp[]): Promise<void> {
  for (const syncOp of batch) {
    if (!isWriteTo(syncOp, 'attachments')) continue;
    await uploadAttachmentFile(context, syncOp);
    // From here on the server may have the document, so a restart must not treat the attachment as unsynced.
    await context.services.persistence.waitUntilStored();
  }
  const ops = batch.filter((syncOp) => isStillPending(context, syncOp));
  if (ops.length === 0) return;
  const { orgId } = context.user;
  await context.services.remoteDatabase.writeRows(
    ops.map(({ table, parentId, rowId, payload }) => ({ orgId, table, parentId, rowId, fields: payload })),
  );
  context.dispatch(writesAcknowledged(ops));
}

/** Pushes direct writes as one batch. Afterwards each op is removed, rejected, or has a recorded failure. */
export async function pushWrites(context: SyncContext, batch: SyncOp[]): Promise<void> {
  try {
    await commitWrites(context, batch);
  } catch (error) {
    const [firstOp] = batch;
    if (error instanceof RefusalError && batch.length > 1) {
      // One stale or invalid row makes the server refuse its whole batch.
      for (const syncOp of batch) await pushWrites(context, [syncOp]);
    } else if (firstOp && isRefusal(error, 'forbidden', 'reassigned')) {
      await resolveDeniedWrite(context, firstOp).catch((cause: unknown) =>
        recordFailure(context, batch, cause),
      );
    } else {
      recordFailure(context, batch, error);
    }
  }
}
