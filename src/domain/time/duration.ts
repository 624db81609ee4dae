export const MINUTE_MS = 60_000;

/** Returns the whole minutes between two instants. */
export function getElapsedMinutes({ start, end }: { start: number; end: number }): number {
  return Math.floor((end - start) / MINUTE_MS);
}

/** Returns the minutes worked. `start` and `end` are epoch milliseconds, so a daylight-saving change counts. */
export function getDurationMinutes(entry: { start: number; end: number; breakMin: number }): number {
  return getElapsedMinutes(entry) - entry.breakMin;
}
