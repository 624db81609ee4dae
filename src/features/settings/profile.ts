import type { ProfileFields } from '@/domain/commands/sessionCommands';
import { opsEnqueued } from '@/redux/database/actions';
import { createCommandOp } from '@/redux/database/createOps';
import type { RootState } from '@/redux/rootReducer';
import { selectRow } from '@/redux/selectors/rows';
import { selectCurrentUser } from '@/redux/selectors/session';
import type { AppThunk } from '@/redux/store';

/** Unlike the session's profile, the row in `users` includes an edit that has not been sent yet. */
export function selectProfileFields(state: RootState): ProfileFields {
  const user = selectCurrentUser(state);
  return selectRow(state, 'users', user.id) ?? user;
}

export function updateProfile(fields: ProfileFields): AppThunk {
  return (dispatch, getState, services) => {
    const syncOp = createCommandOp(getState(), services, {
      command: { name: 'updateProfile', input: fields },
      table: 'users',
      payload: { id: selectCurrentUser(getState()).id, ...fields },
    });
    dispatch(opsEnqueued([syncOp]));
  };
}
