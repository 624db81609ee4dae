import { groupBy } from '../collections';
import { isClosed, type Process } from './process';

/** In display order. */
const TASK_GROUPS = ['local_copy', 'due_today', 'overdue', 'upcoming', 'submitted', 'closed'] as const;
export type TaskGroup = (typeof TASK_GROUPS)[number];

/** Submitted and closed work is never overdue. `today` is the device's calendar date. */
export function getTaskGroup(process: Process, today: string): TaskGroup {
  if (isClosed(process)) return 'closed';
  if (process.status === 'submitted') return 'submitted';
  if (process.dueDate === today) return 'due_today';
  return process.dueDate < today ? 'overdue' : 'upcoming';
}

function compareByDueDate(first: Process, second: Process): number {
  if (first.dueDate !== second.dueDate) return first.dueDate < second.dueDate ? -1 : 1;
  return first.createdAt - second.createdAt;
}

/** Returns the processes in list order, so that a search or a filter does not have to sort again. */
export function sortTasks(processes: readonly Process[]): Process[] {
  const openProcesses = processes.filter((process) => !isClosed(process));
  return [
    ...openProcesses.filter(({ status }) => status !== 'submitted').sort(compareByDueDate),
    ...openProcesses
      .filter(({ status }) => status === 'submitted')
      .sort((first, second) => (first.submittedAt ?? 0) - (second.submittedAt ?? 0)),
    ...processes.filter(isClosed).sort((first, second) => (second.closedAt ?? 0) - (first.closedAt ?? 0)),
  ];
}

/** Returns the non-empty groups in display order. Each keeps the order of `processes`. */
export function groupTasks(
  processes: readonly Process[],
  today: string,
  localCopyIds: readonly string[] = [],
): { group: TaskGroup; processes: Process[] }[] {
  const processesByGroup = groupBy(processes, (process) =>
    localCopyIds.includes(process.id) ? 'local_copy' : getTaskGroup(process, today),
  );
  return TASK_GROUPS.flatMap((group) => {
    const groupProcesses = processesByGroup.get(group);
    return groupProcesses ? [{ group, processes: groupProcesses }] : [];
  });
}
