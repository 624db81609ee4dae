import { toCalendarDate } from '@/domain/calendarDate';
import type { Schedule } from '@/domain/entities/schedule';
import { describeSiteProcess } from '@/domain/schedules/rounds';
import { opsEnqueued } from '@/redux/database/actions';
import { createProcessCreationOp } from '@/redux/database/createProcessOps';
import { draftRemoved } from '@/redux/draftsSlice';
import { saveAnswers } from '@/redux/processThunks';
import type { AppThunk } from '@/redux/store';

import { getSharedDraftKey, type SharedValues } from './roundSelectors';

/** Queues one process per property of an on-demand schedule, and returns the `roundId`. */
export function startRound(schedule: Schedule, templateVersion: number): AppThunk<string> {
  return (dispatch, getState, services) => {
    const roundId = services.createId();
    const deviceTime = services.clock.getTime();
    const ops = schedule.propertyIds.map((propertyId) => {
      const site = { roundId, propertyId, templateVersion, dueDate: toCalendarDate(deviceTime) };
      return createProcessCreationOp(getState(), services, {
        ...describeSiteProcess(schedule, site),
        command: {
          name: 'createRoundProcess',
          input: { scheduleId: schedule.id, revision: schedule.revision, site, deviceTime },
        },
      });
    });
    dispatch(opsEnqueued(ops));
    return roundId;
  };
}

/** Stores `values`, which include the shared answers, in the form of one site. */
export function saveSiteAnswers(roundId: string, processId: string, values: SharedValues): AppThunk {
  return (dispatch) => {
    dispatch(saveAnswers(processId, values));
    dispatch(draftRemoved(getSharedDraftKey(roundId)));
  };
}
