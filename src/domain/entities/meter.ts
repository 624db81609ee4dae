import type { SyncedRow } from '../primitives';

export const METER_TYPES = ['electricity', 'gas', 'cold_water', 'hot_water', 'heat', 'other'] as const;
export type MeterType = (typeof METER_TYPES)[number];

export interface MeterIdentity {
  meterType: MeterType;
  /** Empty when unknown. */
  serialNumber: string;
}

/** A meter with its last approved reading. */
export interface Meter extends SyncedRow, MeterIdentity {
  propertyId: string;
  /** Null for a meter of the whole property. */
  unitId: string | null;
  reading: number;
  readAt: number;
  processId: string;
}

export function normalizeSerialNumber(serialNumber: string): string {
  return serialNumber.replace(/[\s-]/g, '').toUpperCase();
}

function isSameMeter(first: MeterIdentity, second: MeterIdentity): boolean {
  return (
    first.meterType === second.meterType &&
    normalizeSerialNumber(first.serialNumber) === normalizeSerialNumber(second.serialNumber)
  );
}

/** Returns the meter with the serial number of `identity`, or else the last read meter of its type. */
export function findPreviousMeter(unitMeters: readonly Meter[], identity: MeterIdentity): Meter | undefined {
  const candidates = unitMeters
    .filter((meter) => meter.meterType === identity.meterType)
    .sort((first, second) => second.readAt - first.readAt);
  return (
    candidates.find((meter) => meter.serialNumber !== '' && isSameMeter(meter, identity)) ?? candidates[0]
  );
}
