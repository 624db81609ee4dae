import type { Process } from '@/domain/processes/process';
import { getChangeRefusal } from '@/domain/processes/transitions';
import { RefusalError } from '@/domain/refusal';
import { opsEnqueued } from '@/redux/database/actions';
import { createChangeOp } from '@/redux/database/createProcessOps';
import { selectProcess } from '@/redux/selectors/processes';
import { selectCurrentUser } from '@/redux/selectors/session';
import type { AppThunk } from '@/redux/store';

import { selectReviewItem } from './reviewSelectors';

/** Queues the approval of all `submissions`, or throws `RefusalError` and queues none. */
export function approveProcesses(submissions: Pick<Process, 'id' | 'submissionCount'>[]): AppThunk {
  return (dispatch, getState, services) => {
    const state = getState();
    const ops = submissions.map(({ id, submissionCount }) => {
      const process = selectProcess(state, id);
      if (!process) throw new RefusalError('not_found', `processId (${id}) does not exist`);
      const change = { type: 'approve', expectedSubmissionCount: submissionCount } as const;
      const refusal = getChangeRefusal(process, change, selectCurrentUser(state));
      if (refusal) throw new RefusalError(refusal, `processId (${id}) cannot be approved`);
      const { blocker } = selectReviewItem(state, process);
      if (blocker) throw new RefusalError('invalid_transition', `processId (${id}) has blocker (${blocker})`);
      return createChangeOp(state, services, id, change);
    });
    dispatch(opsEnqueued(ops));
  };
}
