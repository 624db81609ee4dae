import { sortByStart, type FinishedTimeEntry, type TimeEntry } from '../entities/timeEntry';
import { isUnusuallyLong, MINUTE_MS } from './duration';

/** Why the device time cannot be taken as the end of a timer without asking the user. */
export type StopWarning = 'too_long' | 'clock_set_back';

export function getStopWarning({ start }: TimeEntry, deviceTime: number): StopWarning | null {
  // A difference below MINUTE_MS is ordinary skew between the clocks of two devices.
  if (deviceTime <= start - MINUTE_MS) return 'clock_set_back';
  return isUnusuallyLong({ start, end: deviceTime }) ? 'too_long' : null;
}

/** The rules require `end > start`, also of a timer that is stopped at once. */
export function finishTimer(timer: TimeEntry, end: number): FinishedTimeEntry {
  return { ...timer, end: Math.max(end, timer.start + 1) };
}

/**
 * After the device clock was set back, a timer that is already finished can have a greater `start` than the
 * running one. It then lies in the future, or was written first.
 */
function isSupersededBy(timer: TimeEntry, laterTimer: TimeEntry, deviceTime: number): boolean {
  return (
    laterTimer.end === null || (laterTimer.start <= deviceTime && laterTimer.updatedAt > timer.updatedAt)
  );
}

/** Returns each running timer among one user's `entries` that another timer followed, ended at that one's start. */
export function finishSupersededTimers(
  entries: readonly TimeEntry[],
  deviceTime: number,
): FinishedTimeEntry[] {
  const timers = sortByStart(entries.filter(({ source }) => source === 'timer'));
  return timers.flatMap((timer, timerIndex) => {
    if (timer.end !== null) return [];
    const successor = timers
      .slice(timerIndex + 1)
      .find((laterTimer) => isSupersededBy(timer, laterTimer, deviceTime));
    return successor ? [finishTimer(timer, successor.start)] : [];
  });
}
