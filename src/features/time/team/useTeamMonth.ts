import { useCallback, useEffect, useState } from 'react';

import { useSession } from '@/hooks/useSession';
import { useAppSelector } from '@/hooks/useStore';
import type { SyncController } from '@/sync/syncController';

import { fetchTeamMonth, type TeamMonth } from './fetchTeamMonth';

export type TeamMonthState =
  { status: 'loading' | 'failed'; month?: undefined } | { status: 'loaded'; month: TeamMonth };

async function syncAndFetchMonth(sync: SyncController, monthStart: string): Promise<TeamMonth> {
  await sync.completeCycle();
  return sync.runTask((context) => fetchTeamMonth(context, monthStart));
}

/** Fetches a month, and again when the connection changes. `reloadMonth` rejects if the month is unavailable. */
export function useTeamMonth(monthStart: string): TeamMonthState & { reloadMonth: () => Promise<TeamMonth> } {
  const { sync } = useSession();
  const isNetworkConnected = useAppSelector((state) => state.connection.isNetworkConnected);
  const [statesByMonth, setStatesByMonth] = useState<Record<string, TeamMonthState>>({});

  const reloadMonth = useCallback(() => {
    const storeState = (state: TeamMonthState): void =>
      setStatesByMonth((states) => ({ ...states, [monthStart]: state }));
    const request = syncAndFetchMonth(sync, monthStart);
    request.then(
      (month) => storeState({ status: 'loaded', month }),
      () => storeState({ status: 'failed' }),
    );
    return request;
  }, [sync, monthStart]);

  useEffect(() => {
    void reloadMonth();
  }, [reloadMonth, isNetworkConnected]);

  return { ...(statesByMonth[monthStart] ?? { status: 'loading' }), reloadMonth };
}
