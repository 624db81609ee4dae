import type { Persistence } from '@/redux/store';
import type { Diagnostics } from '@/services/diagnostics';
import type { Unsubscribe } from '@/services/system';
import { withTimeout } from '@/services/withTimeout';

const SHUTDOWN_TIMEOUT_MS = 2000;

/** Reports each error that is thrown outside rendering, and then passes it to React Native's handler. */
export function installGlobalErrorHandler(diagnostics: Diagnostics, persistence: Persistence): Unsubscribe {
  const previousHandler = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error: unknown, isFatal) => {
    const forwardError = (): void => previousHandler(error, isFatal);
    diagnostics.reportError(error);
    if (!isFatal) {
      forwardError();
      return;
    }
    // previousHandler terminates the app on a fatal error, which would lose the report and the latest changes.
    const pendingWork = Promise.allSettled([diagnostics.waitUntilSent(), persistence.waitUntilStored()]);
    withTimeout(pendingWork, SHUTDOWN_TIMEOUT_MS).then(forwardError, forwardError);
  });
  return () => ErrorUtils.setGlobalHandler(previousHandler);
}
