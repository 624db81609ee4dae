/** Formats whole minutes as "7:05 h", which reads the same in each supported language. */
export function formatDuration(minutes: number): string {
  return `${Math.floor(minutes / 60)}:${String(minutes % 60).padStart(2, '0')} h`;
}
