import { createSelector } from '@reduxjs/toolkit';
import { useMemo } from 'react';

import { indexById } from '@/domain/collections';
import { formatAddress } from '@/domain/entities/property';
import { getTemplateVersionId } from '@/domain/entities/template';
import { groupTasks, sortTasks } from '@/domain/processes/taskGroups';
import { collapseRounds } from '@/domain/schedules/rounds';
import { createSearch } from '@/domain/searchText';
import { useAppSelector } from '@/hooks/useStore';
import { useToday } from '@/hooks/useToday';
import { selectLocalCopyIds, selectProcesses } from '@/redux/selectors/processes';
import { selectProperties, selectTemplateVersions, selectUsers } from '@/redux/selectors/rows';
import { selectCurrentUser } from '@/redux/selectors/session';

import { isInView, matchesFilters, type TaskFilters, type TaskView } from './taskFilters';

const selectTaskSearch = createSelector(
  [
    createSelector([selectProcesses], sortTasks),
    createSelector([selectTemplateVersions], indexById),
    createSelector([selectProperties], indexById),
    createSelector([selectUsers], indexById),
  ],
  (processes, templatesById, propertiesById, usersById) => {
    const tasks = processes.map((process) => ({
      process,
      template: templatesById.get(getTemplateVersionId(process.templateId, process.templateVersion)),
    }));
    return createSearch(tasks, ({ process, template }) => {
      const property = propertiesById.get(process.propertyId);
      return [
        template?.title,
        property?.name,
        property && formatAddress(property),
        usersById.get(process.assigneeId)?.name,
      ].join(' ');
    });
  },
);

export function useTaskGroups(
  view: TaskView,
  filters: TaskFilters,
  query: string,
): ReturnType<typeof groupTasks> {
  const today = useToday();
  const userId = useAppSelector(selectCurrentUser).id;
  const searchTasks = useAppSelector(selectTaskSearch);
  const localCopyIds = useAppSelector(selectLocalCopyIds);
  return useMemo(() => {
    const processes = searchTasks(query)
      .filter(({ process }) => isInView(process, view, userId) || localCopyIds.includes(process.id))
      .filter(({ process, template }) => matchesFilters(process, template?.kind ?? 'custom', filters))
      .map(({ process }) => process);
    const localCopies = processes.filter(({ id }) => localCopyIds.includes(id));
    const tasks = collapseRounds(processes.filter((process) => !localCopies.includes(process)));
    return groupTasks([...localCopies, ...tasks], today, localCopyIds);
  }, [searchTasks, query, view, userId, filters, today, localCopyIds]);
}
