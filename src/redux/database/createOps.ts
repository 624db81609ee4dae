import type { CommandCall } from '@/domain/commands';
import type { SyncedRow } from '@/domain/primitives';
import type { Tables } from '@/domain/tables';
import type { Services } from '@/services';

import type { RootState } from '../rootReducer';
import { selectCurrentUser } from '../selectors/session';
import { getAggregate, getAggregateId, getRowLocation, getServerRow, type RowReference } from './aggregate';
import { getRow } from './applyOps';
import { isFormWrite, type LocalTable, type OwnedTable, type SyncOp } from './syncOp';

type OpServices = Pick<Services, 'clock' | 'createId'>;

/** Payload fields that can name a record created offline. */
const REFERENCE_FIELDS = ['processId', 'propertyId', 'propertyIds', 'unitId', 'contactIds', 'attachmentIds'];

function listReferencedIds(payload: object): string[] {
  return REFERENCE_FIELDS.flatMap((field): unknown => Reflect.get(payload, field)).filter(
    (id) => typeof id === 'string',
  );
}

function createOp(
  state: RootState,
  services: OpServices,
  table: LocalTable,
  payload: RowReference & { deleted?: boolean },
): SyncOp {
  return {
    ...getRowLocation(table, payload),
    id: services.createId(),
    actorId: selectCurrentUser(state).id,
    op: payload.deleted ? 'delete' : 'upsert',
    payload,
    command: null,
    queueId: payload.id,
    dependsOn: listReferencedIds(payload),
    state: 'pending',
    attempts: 0,
    lastAttemptAt: null,
    lastError: null,
    isFileUploaded: false,
    createdAt: services.clock.getTime(),
  };
}

/** Returns the device time corrected by the offset that the last sync cycle measured. */
export function estimateServerTime(state: RootState, { clock }: Pick<Services, 'clock'>): number {
  return clock.getTime() + state.syncState.clockOffsetMs;
}

/** Creates the op that writes a document the user owns. Dispatch it with `opsEnqueued`. */
export function createWriteOp<Table extends OwnedTable>(
  state: RootState,
  services: OpServices,
  table: Table,
  row: SyncedRow & Omit<Tables[Table], 'updatedAt'>,
): SyncOp {
  const { syncedAt, ...fields }: SyncedRow = row;
  const location = getRowLocation(table, fields);
  const previousUpdatedAt = Math.max(
    getRow(getAggregate(state.database, getAggregateId(location)), table, fields.id)?.updatedAt ?? 0,
    getServerRow(state.database, location)?.updatedAt ?? 0,
  );
  // An edit must win over every version on this device, also if another device's clock was ahead.
  const updatedAt = Math.max(estimateServerTime(state, services), previousUpdatedAt + 1);
  const payload = { ...fields, updatedAt };
  const syncOp = createOp(state, services, table, payload);
  // Form content shares the queue of its process, so that Submit is pushed after it.
  return isFormWrite(syncOp) ? { ...syncOp, queueId: syncOp.parentId } : syncOp;
}

export interface CommandOpOptions<Table extends LocalTable> {
  command: CommandCall;
  table: Table;
  /** The expected effect on the row, shown until the server answers. A unit also needs its `propertyId`. */
  payload: RowReference & Partial<Tables[Table]>;
  /** IDs of referenced records that `payload` does not name. */
  dependsOn?: string[];
}

/** Creates the op that runs a command on the server. Dispatch it with `opsEnqueued`. */
export function createCommandOp<Table extends LocalTable>(
  state: RootState,
  services: OpServices,
  { command, table, payload, dependsOn = [] }: CommandOpOptions<Table>,
): SyncOp {
  const syncOp = createOp(state, services, table, payload);
  return { ...syncOp, command, dependsOn: [...syncOp.dependsOn, ...dependsOn] };
}
