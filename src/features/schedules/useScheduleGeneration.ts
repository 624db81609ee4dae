import { useEffect, useRef } from 'react';

import type { Schedule } from '@/domain/entities/schedule';
import { getGenerationHorizon } from '@/domain/schedules/occurrences';
import { useSession } from '@/hooks/useSession';
import { useAppSelector } from '@/hooks/useStore';
import { estimateServerTime } from '@/redux/database/createOps';
import type { RootState } from '@/redux/rootReducer';
import { selectSchedules } from '@/redux/selectors/rows';
import { selectCurrentUser, selectHasRole, selectOrganization } from '@/redux/selectors/session';
import { useServices } from '@/services/ServicesContext';

function selectLaggingSchedules(state: RootState, serverTime: number): Schedule[] {
  const horizon = getGenerationHorizon(selectOrganization(state).timeZone, serverTime);
  return selectSchedules(state).filter(
    ({ generatedThroughDate, assigneeId }) =>
      generatedThroughDate < horizon &&
      (assigneeId === selectCurrentUser(state).id || selectHasRole(state, 'manager')),
  );
}

/** There is no scheduler, so after each completed cycle the app asks the server to catch up lagging schedules. */
export function useScheduleGeneration(): void {
  const services = useServices();
  const { store, sync } = useSession();
  const completedCycleTime = useAppSelector(({ connection, syncState }) =>
    connection.lastOutcome === 'completed' ? syncState.lastSyncAt : null,
  );
  const isGeneratingRef = useRef(false);

  useEffect(() => {
    if (completedCycleTime === null || isGeneratingRef.current) return;
    const schedules = selectLaggingSchedules(
      store.getState(),
      estimateServerTime(store.getState(), services),
    );

    async function generateSchedules(): Promise<void> {
      isGeneratingRef.current = true;
      // A failed request is repeated after the next cycle.
      const results = await Promise.allSettled(
        schedules.map(({ id }) => services.commands.execute('generateSchedule', { scheduleId: id })),
      );
      if (results.some(({ status }) => status === 'fulfilled')) await sync.requestCycle();
      isGeneratingRef.current = false;
    }
    void generateSchedules();
  }, [completedCycleTime, services, store, sync]);
}
