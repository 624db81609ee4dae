import { anonymizeError } from '@/domain/diagnostics/anonymizeError';
import { routePatternSchema, type DiagnosticsEvent } from '@/domain/diagnostics/diagnosticsEvent';
import type { Diagnostics } from '@/services/diagnostics';
import { withTimeout } from '@/services/withTimeout';

const REQUEST_TIMEOUT_MS = 10_000;
/** A sync cycle runs after each change, so its timing or its error would otherwise be sent every few seconds. */
const REPEAT_INTERVAL_MS = 15 * 60_000;

/** Uses `fetch`, because a callable would attach the user's ID token. An event that cannot be sent is dropped. */
export function createDiagnostics({
  functionsOrigin,
  appVersion,
  platform,
}: { functionsOrigin: string } & Pick<DiagnosticsEvent, 'appVersion' | 'platform'>): Diagnostics {
  const sendTimesByKey = new Map<string, number>();
  let routePattern: string | null = null;
  let settledRequests = Promise.resolve();

  function sendEvent(repeatKey: string, event: DiagnosticsEvent): void {
    if (Math.abs(Date.now() - (sendTimesByKey.get(repeatKey) ?? -Infinity)) < REPEAT_INTERVAL_MS) return;
    sendTimesByKey.set(repeatKey, Date.now());
    const request = fetch(`${functionsOrigin}/recordDiagnostics`, {
      method: 'POST',
      credentials: 'omit',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(event),
    });
    settledRequests = Promise.allSettled([settledRequests, withTimeout(request, REQUEST_TIMEOUT_MS)]).then(
      () => undefined,
    );
  }

  return {
    setRoutePattern(pattern) {
      routePattern = routePatternSchema.safeParse(pattern).data ?? null;
    },
    reportError(error) {
      const errorFields = anonymizeError(error);
      sendEvent(JSON.stringify(errorFields), {
        type: 'error',
        ...errorFields,
        routePattern,
        appVersion,
        platform,
      });
    },
    reportTiming(name, durationMs) {
      // durationMs is negative if the device clock was set back during the measurement.
      if (durationMs >= 0) sendEvent(name, { type: 'timing', name, durationMs, appVersion, platform });
    },
    waitUntilSent: () => settledRequests,
  };
}
