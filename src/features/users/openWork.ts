import { createSelector } from '@reduxjs/toolkit';

import { groupBy } from '@/domain/collections';
import type { Process } from '@/domain/processes/process';
import { EDITABLE_STATUSES } from '@/domain/processes/transitions';
import type { RootState } from '@/redux/rootReducer';
import { selectProcesses } from '@/redux/selectors/processes';

const NO_PROCESSES: readonly Process[] = [];

const selectOpenWorkByAssignee = createSelector([selectProcesses], (processes) =>
  groupBy(
    processes.filter(({ deleted, status }) => !deleted && EDITABLE_STATUSES.includes(status)),
    ({ assigneeId }) => assigneeId,
  ),
);

/** Returns the processes that wait for `userId`. A submitted one waits for a manager and keeps its assignee. */
export function selectOpenWork(state: RootState, userId: string): readonly Process[] {
  return selectOpenWorkByAssignee(state).get(userId) ?? NO_PROCESSES;
}
