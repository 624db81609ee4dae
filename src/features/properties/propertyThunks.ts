import type { PropertyDetails, UnitDetails } from '@/domain/entities/property';
import { opsEnqueued } from '@/redux/database/actions';
import { createCommandOp, estimateServerTime, type CommandOpOptions } from '@/redux/database/createOps';
import { selectCurrentUser } from '@/redux/selectors/session';
import type { AppThunk } from '@/redux/store';

/** Queues a save command, and shows its effect until the server answers. */
export function enqueueSave(options: CommandOpOptions<'properties' | 'units' | 'contacts'>): AppThunk {
  return (dispatch, getState, services) => {
    const state = getState();
    const payload = { ...options.payload, deleted: false, updatedAt: estimateServerTime(state, services) };
    dispatch(opsEnqueued([createCommandOp(state, services, { ...options, payload })]));
  };
}

export function saveProperty(id: string, changes: Partial<PropertyDetails>): AppThunk {
  return (dispatch, getState) =>
    dispatch(
      enqueueSave({
        command: { name: 'saveProperty', input: { id, changes } },
        table: 'properties',
        payload: { ...changes, id, orgId: selectCurrentUser(getState()).orgId },
      }),
    );
}

export function saveUnit(id: string, propertyId: string, changes: Partial<UnitDetails>): AppThunk {
  return enqueueSave({
    command: { name: 'saveUnit', input: { id, propertyId, changes } },
    table: 'units',
    payload: { ...changes, id, propertyId },
  });
}
