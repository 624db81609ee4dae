import { useState } from 'react';

import { useSession } from './useSession';

/** Returns the props of a list whose pull gesture runs a sync cycle. */
export function usePullToRefresh(): { refreshing: boolean; onRefresh: () => void } {
  const { sync } = useSession();
  const [refreshing, setRefreshing] = useState(false);
  function onRefresh(): void {
    setRefreshing(true);
    void sync.requestCycle().finally(() => setRefreshing(false));
  }
  return { refreshing, onRefresh };
}
