import type { Defect } from '../entities/defect';
import { sortBySeverity } from '../forms/formDefects';

function getDueTime({ dueDate }: Defect): number {
  return dueDate === null ? Number.MAX_SAFE_INTEGER : Date.parse(dueDate);
}

/** Returns a copy ordered by severity, then due date, then age. */
export function sortByPriority(defects: readonly Defect[]): Defect[] {
  return sortBySeverity(
    [...defects].sort(
      (first, second) =>
        getDueTime(first) - getDueTime(second) ||
        first.reportedAt - second.reportedAt ||
        (first.id < second.id ? -1 : 1),
    ),
  );
}

export function sortByLatestFix(defects: readonly Defect[]): Defect[] {
  return [...defects].sort((first, second) => (second.fix?.fixedAt ?? 0) - (first.fix?.fixedAt ?? 0));
}
