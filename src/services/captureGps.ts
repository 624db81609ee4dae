import { createGpsResult, type GpsFix, type GpsResult } from '@/domain/forms/gps';

import type { SystemServices } from './system';

const FIX_TIMEOUT_MS = 10_000;
const LAST_KNOWN_FIX_TIMEOUT_MS = 2000;

/** Never rejects. Without a current fix within FIX_TIMEOUT_MS, it uses the last known position. */
export async function captureGps({
  location,
  clock,
}: Pick<SystemServices, 'location' | 'clock'>): Promise<GpsResult> {
  function waitForFix(request: Promise<GpsFix | null>, timeoutMs: number): Promise<GpsFix | null> {
    return new Promise((resolve) => {
      const cancelTimer = clock.startTimer(() => resolve(null), timeoutMs);
      void request.then(resolve, () => resolve(null)).finally(cancelTimer);
    });
  }

  const access = await location.requestAccess().catch(() => 'no_fix' as const);
  if (access !== 'granted') return { status: 'unavailable', reason: access };
  const fix =
    (await waitForFix(location.getCurrentFix(), FIX_TIMEOUT_MS)) ??
    (await waitForFix(location.getLastKnownFix(), LAST_KNOWN_FIX_TIMEOUT_MS));
  return fix ? createGpsResult(fix, clock.getTime()) : { status: 'unavailable', reason: 'no_fix' };
}
