import { aggregateUpdated } from '@/redux/database/actions';
import { listEntries } from '@/redux/database/shardedMap';
import { syncStateChanged } from '@/redux/syncStateSlice';

import type { SyncContext } from '../syncContext';

/** Removes the defect register, which a demoted manager may no longer read. */
export async function evictDefects({ dispatch, getState, services }: SyncContext): Promise<void> {
  const { defects, ...cursors } = getState().syncState.cursors;
  dispatch(syncStateChanged({ cursors }));
  // A cursor that outlives its rows would skip them after a later promotion.
  await services.persistence.waitUntilStored();
  for (const [key, aggregate] of listEntries(getState().database.property)) {
    const { defects: defectRows, ...rows } = aggregate.rows;
    if (defectRows) dispatch(aggregateUpdated({ id: { kind: 'property', key }, changes: { rows } }));
  }
}
