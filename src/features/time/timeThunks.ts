import type { FinishedTimeEntry, TimeEntry } from '@/domain/entities/timeEntry';
import type { EntryFields } from '@/domain/time/entryInput';
import { finishSupersededTimers, finishTimer } from '@/domain/time/timers';
import { opsEnqueued } from '@/redux/database/actions';
import { createWriteOp } from '@/redux/database/createOps';
import type { RootState } from '@/redux/rootReducer';
import { selectCurrentUser } from '@/redux/selectors/session';
import type { AppThunk } from '@/redux/store';

import { selectOwnEntries, selectRunningTimer } from './timeSelectors';

function writeEntries(entries: Omit<TimeEntry, 'userId' | 'updatedAt'>[]): AppThunk {
  return (dispatch, getState, services) => {
    const state = getState();
    const userId = selectCurrentUser(state).id;
    const ops = entries.map((entry) => createWriteOp(state, services, 'timeEntries', { ...entry, userId }));
    if (ops.length > 0) dispatch(opsEnqueued(ops));
  };
}

function finishRunningTimer(state: RootState, end: number): FinishedTimeEntry[] {
  const timer = selectRunningTimer(state);
  return timer ? [finishTimer(timer, end)] : [];
}

/** Ends a timer that runs for another process at `previousEnd`, by default now. */
export function startTimer(processId: string | null, previousEnd?: number): AppThunk {
  return (dispatch, getState, { clock, createId }) => {
    if (selectRunningTimer(getState())?.processId === processId) return;
    const start = clock.getTime();
    dispatch(
      writeEntries([
        ...finishRunningTimer(getState(), previousEnd ?? start),
        {
          id: createId(),
          processId,
          start,
          end: null,
          breakMin: 0,
          note: null,
          source: 'timer',
          deleted: false,
        },
      ]),
    );
  };
}

export function stopTimer(end?: number): AppThunk {
  return (dispatch, getState, { clock }) =>
    dispatch(writeEntries(finishRunningTimer(getState(), end ?? clock.getTime())));
}

/** Ends each timer that a timer on another device followed, and returns the resulting entries. */
export function resolveTimerConflicts(): AppThunk<FinishedTimeEntry[]> {
  return (dispatch, getState, { clock }) => {
    const entries = finishSupersededTimers(selectOwnEntries(getState()), clock.getTime());
    dispatch(writeEntries(entries));
    return entries;
  };
}

export function saveTimeEntry(id: string, fields: EntryFields): AppThunk {
  return writeEntries([{ ...fields, id, deleted: false }]);
}

export function deleteTimeEntry(entry: TimeEntry): AppThunk {
  return writeEntries([{ ...entry, deleted: true }]);
}
