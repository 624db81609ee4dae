import { useEffect, useState } from 'react';

import { useServices } from '@/services/ServicesContext';
import type { Unsubscribe } from '@/services/system';

const RETRY_DELAY_MS = 5000;

/** False until the server has answered that it has an identity provider. */
export function useHasIdentityProvider(): boolean {
  const { authenticator, clock } = useServices();
  const [hasIdentityProvider, setHasIdentityProvider] = useState(false);

  useEffect(() => {
    let isMounted = true;
    let cancelRetry: Unsubscribe | undefined;
    function fetchOptions(): void {
      authenticator.fetchSignInOptions().then(
        (options) => {
          if (isMounted) setHasIdentityProvider(options.hasIdentityProvider);
        },
        () => {
          if (isMounted) cancelRetry = clock.startTimer(fetchOptions, RETRY_DELAY_MS);
        },
      );
    }
    fetchOptions();
    return () => {
      isMounted = false;
      cancelRetry?.();
    };
  }, [authenticator, clock]);

  return hasIdentityProvider;
}
