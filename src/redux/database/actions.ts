import { createAction } from '@reduxjs/toolkit';

import type { SyncedRow } from '@/domain/primitives';
import type { EditRefusal } from '@/domain/processes/transitions';

import type { Aggregate, AggregateId } from './aggregate';
import type { LocalTable, SyncOp } from './syncOp';

export const opsEnqueued = createAction<SyncOp[]>('database/opsEnqueued');
/** Has no effect on an op that was replaced or removed in the meantime. */
export const opsUpdated = createAction<{ syncOp: SyncOp; changes: Partial<SyncOp> }[]>('database/opsUpdated');
export const opsRemoved = createAction<readonly SyncOp[]>('database/opsRemoved');
export const opRefused = createAction<SyncOp>('database/opRefused');
export const writesAcknowledged = createAction<SyncOp[]>('database/writesAcknowledged');
/** Removes the op and stores the server's current version of its row in one step. */
export const opCompleted = createAction<{ syncOp: SyncOp; serverRow: SyncedRow | null }>(
  'database/opCompleted',
);
export const formWritesRejected = createAction<{ processId: string; refusal: EditRefusal }>(
  'database/formWritesRejected',
);
export const rowsPulled = createAction<{ table: LocalTable; rows: SyncedRow[] }>('database/rowsPulled');
export const aggregateUpdated = createAction<{ id: AggregateId; changes: Partial<Omit<Aggregate, 'ops'>> }>(
  'database/aggregateUpdated',
);
export const aggregatesEvicted = createAction<AggregateId[]>('database/aggregatesEvicted');
