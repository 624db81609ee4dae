import type { GpsResult } from '@/domain/forms/gps';
import type { FormValue } from '@/domain/forms/values';
import type { ProcessChange } from '@/domain/processes/events';
import type { NewProcess } from '@/domain/processes/process';
import { getChangeRefusal } from '@/domain/processes/transitions';
import { RefusalError } from '@/domain/refusal';

import { opsEnqueued } from './database/actions';
import {
  createChangeOp,
  createProcessCreationOp,
  createStartOps,
  createValueOps,
} from './database/createProcessOps';
import { selectProcess, selectValidationErrors } from './selectors/processes';
import { selectCurrentUser } from './selectors/session';
import type { AppThunk } from './store';

// Each thunk throws RefusalError if the local state already shows that the server would refuse it.

export function createProcesses(newProcesses: NewProcess[], followUpDefectIds: string[] = []): AppThunk {
  return (dispatch, getState, services) => {
    const batch = { id: services.createId(), processCount: newProcesses.length };
    const deviceTime = services.clock.getTime();
    const ops = newProcesses.map((newProcess) =>
      createProcessCreationOp(getState(), services, {
        newProcess,
        command: { name: 'createProcess', input: { newProcess, batch, followUpDefectIds, deviceTime } },
        fields: { followUpDefectIds },
      }),
    );
    dispatch(opsEnqueued(ops));
  };
}

export function changeProcess(
  processId: string,
  change: Exclude<ProcessChange, { type: 'submit' }>,
): AppThunk {
  return (dispatch, getState, services) => {
    const state = getState();
    const process = selectProcess(state, processId);
    const refusal = process ? getChangeRefusal(process, change, selectCurrentUser(state)) : 'not_found';
    if (refusal)
      throw new RefusalError(refusal, `change.type (${change.type}) is invalid for processId (${processId})`);
    const ops =
      change.type === 'start'
        ? createStartOps(state, services, processId)
        : [createChangeOp(state, services, processId, change)];
    dispatch(opsEnqueued(ops));
  };
}

/** Stores answers by value key, and starts the process if it is not in progress. */
export function saveAnswers(processId: string, values: Record<string, FormValue>): AppThunk {
  return (dispatch, getState, services) => {
    const state = getState();
    const startOps = createStartOps(state, services, processId);
    dispatch(opsEnqueued([...startOps, ...createValueOps(state, services, processId, values)]));
  };
}

export function submitProcess(processId: string, gps: GpsResult, deviceTime?: number): AppThunk {
  return (dispatch, getState, services) => {
    const state = getState();
    const startOps = createStartOps(state, services, processId);
    const [firstError] = selectValidationErrors(state, processId);
    if (firstError)
      throw new RefusalError('invalid_form', `key (${firstError.key}) has error code (${firstError.code})`);
    dispatch(
      opsEnqueued([
        ...startOps,
        createChangeOp(state, services, processId, { type: 'submit', gps }, deviceTime),
      ]),
    );
  };
}
