import { useEffect, useState } from 'react';

import type { LogQuery, PropertyLog } from '@/domain/overview/propertyLog';
import { useSession } from '@/hooks/useSession';
import { useServices } from '@/services/ServicesContext';
import { getErrorCode } from '@/sync/syncErrors';

import { fetchPropertyLog, type LogProgress } from './fetchPropertyLog';

type LogState =
  | { status: 'loading'; progress?: LogProgress }
  | { status: 'loaded'; log: PropertyLog }
  | { status: 'failed' };

export function usePropertyLog({ propertyId, kind, firstDate, lastDate }: LogQuery): {
  state: LogState;
  retryFetch: () => void;
} {
  const services = useServices();
  const session = useSession();
  const [state, setState] = useState<LogState>({ status: 'loading' });
  const [attemptIndex, setAttemptIndex] = useState(0);

  useEffect(() => {
    const controller = new AbortController();
    function updateState(nextState: LogState): void {
      if (!controller.signal.aborted) setState(nextState);
    }
    fetchPropertyLog(
      services,
      session,
      { propertyId, kind, firstDate, lastDate },
      {
        signal: controller.signal,
        onProgress: (progress) => updateState({ status: 'loading', progress }),
      },
    ).then(
      (log) => {
        if (log) updateState({ status: 'loaded', log });
      },
      (error: unknown) => {
        if (getErrorCode(error) === 'unexpected') services.diagnostics.reportError(error);
        updateState({ status: 'failed' });
      },
    );
    return () => controller.abort();
  }, [services, session, propertyId, kind, firstDate, lastDate, attemptIndex]);

  function retryFetch(): void {
    setState({ status: 'loading' });
    setAttemptIndex(attemptIndex + 1);
  }

  return { state, retryFetch };
}
