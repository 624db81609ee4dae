import type { CommandCall } from '@/domain/commands';
import type { FormValue } from '@/domain/forms/values';
import { createInstanceValues } from '@/domain/previousCondition/previousCondition';
import type { ProcessChange } from '@/domain/processes/events';
import { createProcess, type NewProcess, type Process } from '@/domain/processes/process';
import { RefusalError } from '@/domain/refusal';
import type { Services } from '@/services';

import type { RootState } from '../rootReducer';
import { selectEditRefusal, selectInitialCondition, selectProcess } from '../selectors/processes';
import { selectCurrentUser } from '../selectors/session';
import { createCommandOp, createWriteOp } from './createOps';
import type { SyncOp } from './syncOp';

/** `fields` are those that `command` sets beyond `newProcess`. */
export function createProcessCreationOp(
  state: RootState,
  services: Services,
  {
    newProcess,
    command,
    fields,
  }: { newProcess: NewProcess; command: CommandCall; fields?: Partial<Process> },
): SyncOp {
  const { id: actorId, orgId } = selectCurrentUser(state);
  const id = services.createId();
  const process = createProcess(newProcess, orgId, {
    id,
    actorId,
    deviceTime: services.clock.getTime(),
    serverTime: null,
  });
  return {
    ...createCommandOp(state, services, { command, table: 'processes', payload: { ...process, ...fields } }),
    id,
  };
}

export function createChangeOp(
  state: RootState,
  services: Services,
  processId: string,
  change: ProcessChange,
  deviceTime: number = services.clock.getTime(),
): SyncOp {
  return createCommandOp(state, services, {
    command: { name: 'changeProcess', input: { processId, change, deviceTime } },
    table: 'processes',
    payload: { id: processId },
    dependsOn: change.type === 'set_contacts' ? change.contactIds : [],
  });
}

/**
 * Returns the ops of the Start that must precede an edit or a Submit, unless the process is in progress. Throws
 * `RefusalError` if the user cannot edit the process.
 */
export function createStartOps(state: RootState, services: Services, processId: string): SyncOp[] {
  const refusal = selectEditRefusal(state, processId);
  if (refusal) throw new RefusalError(refusal, `processId (${processId}) is not editable`);
  if (selectProcess(state, processId)?.status === 'in_progress') return [];
  const condition = selectInitialCondition(state, processId);
  return [
    createChangeOp(state, services, processId, { type: 'start' }),
    ...createValueOps(state, services, processId, condition ? createInstanceValues(condition) : {}).map(
      // The earliest `updatedAt` loses against any edit, such as the removal of a room on another device.
      (syncOp) => ({ ...syncOp, payload: { ...syncOp.payload, updatedAt: 0 } }),
    ),
  ];
}

export function createValueOps(
  state: RootState,
  services: Services,
  processId: string,
  values: Record<string, FormValue>,
): SyncOp[] {
  return Object.entries(values).map(([key, value]) => {
    const position = typeof value === 'object' && value !== null && 'lat' in value ? value : null;
    return createWriteOp(state, services, 'fieldValues', {
      id: key,
      processId,
      key,
      value,
      capturedLat: position?.lat ?? null,
      capturedLng: position?.lng ?? null,
      updatedBy: selectCurrentUser(state).id,
      deleted: false,
    });
  });
}
