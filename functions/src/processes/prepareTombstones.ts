import type { Process } from '@/domain/processes/process';

import type { PreparedWrites, ProcessTransaction } from './processTransaction';

/** The previous assignee's query no longer matches the process, so a tombstone reports the reassignment. */
export function prepareTombstones(
  { context, transaction, process }: ProcessTransaction,
  previous: Process,
): PreparedWrites {
  const { getCollection } = context.database;
  return () => {
    if (previous.assigneeId) {
      const tombstoneRef = getCollection('processTombstones', previous.assigneeId).doc(process.id);
      transaction.set(tombstoneRef, { id: process.id, deleted: false });
    }
    if (process.assigneeId)
      transaction.delete(getCollection('processTombstones', process.assigneeId).doc(process.id));
  };
}
