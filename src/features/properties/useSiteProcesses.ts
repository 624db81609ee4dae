import { useEffect, useMemo, useState } from 'react';

import { isAtSite, type Site } from '@/domain/entities/property';
import { hasRole } from '@/domain/entities/user';
import { isClosed, type Process } from '@/domain/processes/process';
import { useSession } from '@/hooks/useSession';
import { useAppSelector } from '@/hooks/useStore';
import { selectProcesses } from '@/redux/selectors/processes';
import { selectIsOffline } from '@/redux/selectors/syncStatus';
import type { RowFilter } from '@/services/backend';
import { pullProcessQuery } from '@/sync/pull/pullOnRequest';
import type { SyncContext } from '@/sync/syncContext';

export interface SiteProcesses {
  /** The open processes by due date, then the closed ones, latest first. */
  processes: Process[];
  pullState: 'pulling' | 'pulled' | 'failed';
  retryPull: () => void;
}

async function pullClosedProcesses(
  context: SyncContext,
  { propertyId, unitId }: Site,
  maxRowCount?: number,
): Promise<void> {
  const filters: RowFilter[] = [
    unitId ? ['unitId', '==', unitId] : ['propertyId', '==', propertyId],
    ['closedAt', '>', 0],
  ];
  // The rules refuse a worker's query that could return a colleague's process.
  if (!hasRole(context.user, 'manager')) filters.push(['assigneeId', '==', context.user.id]);
  await pullProcessQuery(context, { filters, orderBy: 'closedAt', direction: 'desc', maxRowCount });
}

function compareProcesses(first: Process, second: Process): number {
  if (first.closedAt !== null && second.closedAt !== null) return second.closedAt - first.closedAt;
  return Number(isClosed(first)) - Number(isClosed(second)) || first.dueDate.localeCompare(second.dueDate);
}

/** Lists the processes of a site, and pulls up to `maxPullCount` closed ones that the device may not hold. */
export function useSiteProcesses({ propertyId, unitId }: Site, maxPullCount?: number): SiteProcesses {
  const { sync } = useSession();
  const allProcesses = useAppSelector(selectProcesses);
  const isOffline = useAppSelector(selectIsOffline);
  const [attemptIndex, setAttemptIndex] = useState(0);
  const [pullState, setPullState] = useState<SiteProcesses['pullState']>('pulling');

  useEffect(() => {
    sync
      .runTask((context) => pullClosedProcesses(context, { propertyId, unitId }, maxPullCount))
      .then(
        () => setPullState('pulled'),
        // Rows of an earlier pull stay in the local database when the connection drops.
        () => setPullState((previousState) => (previousState === 'pulled' ? 'pulled' : 'failed')),
      );
  }, [sync, propertyId, unitId, maxPullCount, isOffline, attemptIndex]);

  const processes = useMemo(
    () => allProcesses.filter((process) => isAtSite(process, { propertyId, unitId })).sort(compareProcesses),
    [allProcesses, propertyId, unitId],
  );

  function retryPull(): void {
    setPullState('pulling');
    setAttemptIndex(attemptIndex + 1);
  }

  return { processes, pullState, retryPull };
}
