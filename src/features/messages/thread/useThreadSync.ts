import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';

import { useSession } from '@/hooks/useSession';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { useServices } from '@/services/ServicesContext';
import { pollProcess } from '@/sync/pull/pullOnRequest';

import { markThreadRead } from '../messageThunks';
import { selectThread } from '../threadSelectors';

const POLL_INTERVAL_MS = 3000;

function useIsScreenVisible(): boolean {
  const { lifecycle } = useServices();
  const [isForeground, setIsForeground] = useState(true);
  useEffect(() => lifecycle.subscribe(setIsForeground), [lifecycle]);
  return useIsFocused() && isForeground;
}

function usePolling(processId: string, isEnabled: boolean): void {
  const { clock } = useServices();
  const { sync } = useSession();
  useEffect(() => {
    if (!isEnabled) return;
    let isStopped = false;
    const pollThread = (): void => {
      void sync
        .runTask((context) => pollProcess(context, processId))
        // The next poll repeats the request, and the sync cycle reports a lasting failure.
        .catch(() => undefined)
        .then(() => {
          if (!isStopped) cancelTimer = clock.startTimer(pollThread, POLL_INTERVAL_MS);
        });
    };
    let cancelTimer = clock.startTimer(pollThread, POLL_INTERVAL_MS);
    return () => {
      isStopped = true;
      cancelTimer();
    };
  }, [clock, sync, processId, isEnabled]);
}

/** While the user can see the thread, pulls new messages and marks them as read. */
export function useThreadSync(processId: string): void {
  const dispatch = useAppDispatch();
  const isVisible = useIsScreenVisible();
  const isNetworkConnected = useAppSelector((state) => state.connection.isNetworkConnected);
  const lastUnreadId = useAppSelector((state) => selectThread(state, processId).unreadMessages.at(-1)?.id);

  usePolling(processId, isVisible && isNetworkConnected);
  useEffect(() => {
    if (isVisible && lastUnreadId) dispatch(markThreadRead(processId));
  }, [dispatch, processId, isVisible, lastUnreadId]);
}
