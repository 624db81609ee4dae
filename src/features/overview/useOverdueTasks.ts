import type { Process } from '@/domain/processes/process';

import { NO_FILTERS } from '../tasks/taskFilters';
import { useTaskGroups } from '../tasks/useTaskGroups';

/** A round is one task, as on the Tasks tab. */
export function useOverdueTasks(query: string = ''): Process[] {
  return useTaskGroups('all', NO_FILTERS, query).find(({ group }) => group === 'overdue')?.processes ?? [];
}
