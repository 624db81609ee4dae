export const MINUTE_MS = 60_000;
/** A longer entry needs the user's confirmation. */
const MAX_UNCONFIRMED_MS = 16 * 60 * MINUTE_MS;

/** `start` and `end` are epoch milliseconds, so a duration is correct across a daylight-saving change. */
interface Interval {
  start: number;
  end: number;
}

/** Returns the number of the clock minute that contains `instant`. */
export function getMinuteIndex(instant: number): number {
  return Math.floor(instant / MINUTE_MS);
}

/**
 * Ignores the seconds of both instants, so that the result agrees with the times shown as `HH:mm`, and
 * consecutive timers add up without a rounding loss.
 */
export function getElapsedMinutes({ start, end }: Interval): number {
  return getMinuteIndex(end) - getMinuteIndex(start);
}

export function getDurationMinutes(entry: Interval & { breakMin: number }): number {
  return getElapsedMinutes(entry) - entry.breakMin;
}

export function sumDurationMinutes(entries: readonly (Interval & { breakMin: number })[]): number {
  return entries.reduce((totalMinutes, entry) => totalMinutes + getDurationMinutes(entry), 0);
}

export function isUnusuallyLong({ start, end }: Interval): boolean {
  return end - start > MAX_UNCONFIRMED_MS;
}

/** Rounds to two decimals. Sum the minutes first: a sum of rounded hours drifts. */
export function toDecimalHours(minutes: number): number {
  return Math.round((minutes * 100) / 60) / 100;
}
