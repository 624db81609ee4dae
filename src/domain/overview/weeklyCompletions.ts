import { addDays } from '../calendarDate';
import type { Process } from '../processes/process';
import { DAYS_PER_WEEK, getPeriod, getWeekStart } from '../time/periods';

const WEEK_COUNT = 6;

export interface WeeklyCompletion {
  weekStart: string;
  processCount: number;
  /** False if `processCount` is only a lower bound. */
  isComplete: boolean;
}

/** Returns the instant after which the device holds every closed process. */
function getCoverageStart(processes: readonly Process[], retainedCount: number): number {
  const closingTimes = processes.flatMap(({ closedAt }) => closedAt ?? []);
  // The threshold is halved, because deletions can leave a truncated history with fewer than `retainedCount` rows.
  if (closingTimes.length < retainedCount / 2) return -Infinity;
  // Older processes were pulled on request, so their weeks may be incomplete.
  return Math.min(...closingTimes.sort((first, second) => second - first).slice(0, retainedCount));
}

/**
 * Counts the submitted and approved processes by week of submission, ending with the week of `today`.
 * `retainedCount` is the number of closed processes that the device keeps.
 */
export function countWeeklyCompletions(
  processes: readonly Process[],
  today: string,
  retainedCount: number,
): WeeklyCompletion[] {
  const coverageStart = getCoverageStart(processes, retainedCount);
  const submissionTimes = processes
    .filter(({ status }) => status === 'submitted' || status === 'approved')
    .flatMap(({ submittedAt }) => submittedAt ?? []);
  return Array.from({ length: WEEK_COUNT }, (_, weekIndex) => {
    const weekStart = addDays(getWeekStart(today), (weekIndex + 1 - WEEK_COUNT) * DAYS_PER_WEEK);
    const { start, end } = getPeriod(weekStart, 'week');
    return {
      weekStart,
      processCount: submissionTimes.filter((time) => time >= start && time < end).length,
      isComplete: start > coverageStart,
    };
  });
}
