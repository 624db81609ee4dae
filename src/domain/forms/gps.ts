import { z } from 'zod';

import { timestampSchema } from '../primitives';

const MAX_PRECISE_FIX_AGE_MS = 120_000;
const MAX_PRECISE_ACCURACY_M = 100;

export const gpsResultSchema = z.discriminatedUnion('status', [
  z.strictObject({
    status: z.literal('available'),
    lat: z.number().min(-90).max(90),
    lng: z.number().min(-180).max(180),
    accuracyM: z.number().nullable(),
    fixTime: timestampSchema,
    isApproximate: z.boolean(),
  }),
  z.strictObject({
    status: z.literal('unavailable'),
    reason: z.enum(['permission_denied', 'services_disabled', 'no_fix']),
  }),
]);
export type GpsResult = z.infer<typeof gpsResultSchema>;

export interface GpsFix {
  lat: number;
  lng: number;
  accuracyM: number | null;
  fixTime: number;
}

export function createGpsResult(fix: GpsFix, deviceTime: number): GpsResult {
  const isApproximate =
    deviceTime - fix.fixTime > MAX_PRECISE_FIX_AGE_MS ||
    fix.accuracyM === null ||
    fix.accuracyM > MAX_PRECISE_ACCURACY_M;
  return { status: 'available', ...fix, isApproximate };
}

/** True when a system setting, not a missing signal, prevented the fix. */
export function isGpsDisabled(result: GpsResult): boolean {
  return result.status === 'unavailable' && result.reason !== 'no_fix';
}
