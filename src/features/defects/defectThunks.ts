import { getFixFields, type Defect, type DefectStatus } from '@/domain/entities/defect';
import { opsEnqueued } from '@/redux/database/actions';
import { createCommandOp, estimateServerTime } from '@/redux/database/createOps';
import { selectCurrentUser } from '@/redux/selectors/session';
import type { AppThunk } from '@/redux/store';

export function setDefectStatus({ id, propertyId }: Defect, status: DefectStatus): AppThunk {
  return (dispatch, getState, services) => {
    const state = getState();
    const changedAt = estimateServerTime(state, services);
    const fix = { userId: selectCurrentUser(state).id, fixedAt: changedAt, processId: null };
    const syncOp = createCommandOp(state, services, {
      command: { name: 'setDefectStatus', input: { defectId: id, status, changedAt } },
      table: 'defects',
      payload: { id, propertyId, ...getFixFields(status === 'fixed' ? fix : null) },
    });
    dispatch(opsEnqueued([syncOp]));
  };
}
