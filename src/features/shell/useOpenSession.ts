import { useEffect, useState } from 'react';

import { useServices } from '@/services/ServicesContext';
import { openSession, type Session } from '@/sync/session';

export type SessionState =
  { status: 'opening' } | { status: 'open'; session: Session } | { status: 'failed'; error: unknown };

/** Opens the stored user's session, and a new one after each sign-in, sign-out or call of `reopenSession`. */
export function useOpenSession(): {
  sessionState: SessionState;
  generation: number;
  reopenSession: () => void;
} {
  const services = useServices();
  const [generation, setGeneration] = useState(0);
  const [result, setResult] = useState<{ generation: number; state: SessionState }>();

  useEffect(() => {
    const startTime = services.clock.getTime();
    const openNextSession = (): void => setGeneration(generation + 1);
    const opening = openSession(services).then(
      (session) => {
        session.start();
        const reopeningSession: Session = {
          ...session,
          completeSignIn: () => session.completeSignIn().then(openNextSession),
          signOut: () => session.signOut().then(openNextSession),
        };
        setResult({ generation, state: { status: 'open', session: reopeningSession } });
        if (generation === 0)
          services.diagnostics.reportTiming('launch', services.clock.getTime() - startTime);
        return session;
      },
      (error: unknown) => {
        services.diagnostics.reportError(error);
        setResult({ generation, state: { status: 'failed', error } });
      },
    );
    return () => void opening.then((session) => session?.close());
  }, [services, generation]);

  return {
    sessionState: result?.generation === generation ? result.state : { status: 'opening' },
    generation,
    reopenSession: () => setGeneration(generation + 1),
  };
}
