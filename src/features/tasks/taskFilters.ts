import type { ProcessKind } from '@/domain/entities/template';
import type { Process, ProcessStatus } from '@/domain/processes/process';

export const TASK_VIEWS = ['mine', 'review', 'all'] as const;
export type TaskView = (typeof TASK_VIEWS)[number];

/** An empty list matches everything. */
export interface TaskFilters {
  kinds: ProcessKind[];
  statuses: ProcessStatus[];
  propertyId: string | null;
}

export const NO_FILTERS: TaskFilters = { kinds: [], statuses: [], propertyId: null };

export function hasActiveFilter({ kinds, statuses, propertyId }: TaskFilters): boolean {
  return kinds.length > 0 || statuses.length > 0 || propertyId !== null;
}

export function isInView(process: Process, view: TaskView, userId: string): boolean {
  if (view === 'mine') return process.assigneeId === userId;
  return view === 'all' || process.status === 'submitted';
}

export function matchesFilters(
  process: Process,
  kind: ProcessKind,
  { kinds, statuses, propertyId }: TaskFilters,
): boolean {
  return (
    (kinds.length === 0 || kinds.includes(kind)) &&
    (statuses.length === 0 || statuses.includes(process.status)) &&
    (propertyId === null || process.propertyId === propertyId)
  );
}
