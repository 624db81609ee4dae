// These formats read the same in each supported language.

function padToTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** Formats whole minutes as "7:05". */
export function formatHoursAndMinutes(minutes: number): string {
  return `${Math.floor(minutes / 60)}:${padToTwoDigits(minutes % 60)}`;
}

/** Formats whole minutes as "7:05 h". */
export function formatDuration(minutes: number): string {
  return `${formatHoursAndMinutes(minutes)} h`;
}

/** Formats `elapsedMs` as "7:05:09", and a negative value as "0:00:00". */
export function formatStopwatch(elapsedMs: number): string {
  const seconds = Math.max(0, Math.floor(elapsedMs / 1000));
  return `${formatHoursAndMinutes(Math.floor(seconds / 60))}:${padToTwoDigits(seconds % 60)}`;
}
