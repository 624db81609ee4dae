import { isGpsDisabled, type GpsResult } from '@/domain/forms/gps';
import { RefusalError } from '@/domain/refusal';
import { draftRemoved, draftSaved } from '@/redux/draftsSlice';
import { submitProcess } from '@/redux/processThunks';
import type { RootState } from '@/redux/rootReducer';
import { selectProcess, selectTemplateOf } from '@/redux/selectors/processes';
import type { AppThunk } from '@/redux/store';
import { captureGps } from '@/services/captureGps';

// A tapped site is submitted once its Undo period has ended and its GPS result is known. Until then the Submit is
// a draft, so that it survives a restart.

export const UNDO_PERIOD_MS = 5000;
const DRAFT_KEY_PREFIX = 'deferredSubmit:';

interface DeferredSubmit {
  deviceTime: number;
  gps: GpsResult;
}

export function selectDeferredSubmit(state: RootState, processId: string): DeferredSubmit | undefined {
  return state.drafts[DRAFT_KEY_PREFIX + processId] as DeferredSubmit | undefined;
}

export function selectDeferredProcessIds(state: RootState): string[] {
  return Object.keys(state.drafts)
    .filter((key) => key.startsWith(DRAFT_KEY_PREFIX))
    .map((key) => key.slice(DRAFT_KEY_PREFIX.length));
}

export function cancelDeferredSubmit(processId: string): AppThunk {
  return (dispatch) => {
    dispatch(draftRemoved(DRAFT_KEY_PREFIX + processId));
  };
}

/** Throws `RefusalError` if the site cannot be submitted. Its answers then stay in the form. */
export function completeDeferredSubmit(processId: string): AppThunk {
  return (dispatch, getState) => {
    const state = getState();
    const deferred = selectDeferredSubmit(state, processId);
    if (!deferred) return;
    dispatch(cancelDeferredSubmit(processId));
    if (
      selectTemplateOf(state, selectProcess(state, processId))?.isGpsRequired &&
      isGpsDisabled(deferred.gps)
    ) {
      throw new RefusalError('gps_required', `processId (${processId}) requires location access`);
    }
    dispatch(submitProcess(processId, deferred.gps, deferred.deviceTime));
  };
}

export function deferSubmit(processId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, services) => {
    const deviceTime = services.clock.getTime();
    const isUndone = (): boolean => selectDeferredSubmit(getState(), processId)?.deviceTime !== deviceTime;
    function saveDraft(gps: GpsResult): void {
      dispatch(
        draftSaved({
          key: DRAFT_KEY_PREFIX + processId,
          value: { deviceTime, gps } satisfies DeferredSubmit,
        }),
      );
    }

    saveDraft({ status: 'unavailable', reason: 'no_fix' });
    const undoPeriod = new Promise<void>((resolve) => services.clock.startTimer(resolve, UNDO_PERIOD_MS));
    const gps = await captureGps(services);
    if (!isUndone()) saveDraft(gps);
    await undoPeriod;
    if (!isUndone()) dispatch(completeDeferredSubmit(processId));
  };
}
