import isEqual from 'lodash.isequal';

import { isRefusal } from '@/domain/refusal';
import { cycleEnded, cycleStarted, type CycleOutcome } from '@/redux/connectionSlice';
import { selectCurrentUser } from '@/redux/selectors/session';
import { updateSettings } from '@/redux/settingsThunks';
import type { AppThunk } from '@/redux/store';
import { syncStateChanged } from '@/redux/syncStateSlice';
import { SessionExpiredError, UnreachableError } from '@/services/errors';

import { pullChanges } from './pull/pullChanges';
import { pushOps } from './push/pushOps';

/** Updates the profile and the clock offset, and returns the server time. */
function refreshSession(): AppThunk<Promise<number>> {
  return async (dispatch, getState, { authenticator, commands, clock }) => {
    const userId = selectCurrentUser(getState()).id;
    await authenticator.ensureToken(userId);
    const { serverTime, hasStaleClaims, ...profile } = await commands.execute('getSession', {});
    dispatch(syncStateChanged({ clockOffsetMs: serverTime - clock.getTime() }));
    if (hasStaleClaims) await authenticator.ensureToken(userId, { forceRefresh: true });
    if (!isEqual(profile, getState().settings.profile)) await dispatch(updateSettings({ profile }));
    return serverTime;
  };
}

function getFailureOutcome(error: unknown): CycleOutcome {
  if (error instanceof UnreachableError) return 'unreachable';
  if (error instanceof SessionExpiredError) return 'session_expired';
  return isRefusal(error, 'user_inactive') ? 'user_inactive' : 'failed';
}

/**
 * Gets the server time, pushes and pulls. If the first request fails, no op is attempted, so an outage uses up
 * no retries. `SyncController` ensures that cycles never overlap.
 */
export function runCycle(): AppThunk<Promise<CycleOutcome>> {
  return async (dispatch, getState, services) => {
    const startTime = services.clock.getTime();
    let outcome: CycleOutcome = 'completed';
    dispatch(cycleStarted());
    try {
      const serverTime = await dispatch(refreshSession());
      const context = { dispatch, getState, services, user: selectCurrentUser(getState()) };
      await pushOps(context);
      await pullChanges(context, serverTime);
      dispatch(syncStateChanged({ lastSyncAt: services.clock.getTime() }));
      services.diagnostics.reportTiming('sync', services.clock.getTime() - startTime);
    } catch (error) {
      outcome = getFailureOutcome(error);
      if (outcome === 'failed') services.diagnostics.reportError(error);
    }
    dispatch(cycleEnded(outcome));
    return outcome;
  };
}
