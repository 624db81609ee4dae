import { createSelector } from '@reduxjs/toolkit';

import type { RootState } from '@/redux/rootReducer';
import { selectProcesses } from '@/redux/selectors/processes';
import { selectProperties, selectTemplateVersions, selectUsers } from '@/redux/selectors/rows';
import { selectHasRole } from '@/redux/selectors/session';
import { selectHasSynced } from '@/redux/selectors/syncStatus';

export type SetupStep = 'properties' | 'templates' | 'users';

/** True for an admin whose organization has no process yet. */
export function selectNeedsSetup(state: RootState): boolean {
  return selectHasRole(state, 'admin') && selectHasSynced(state) && selectProcesses(state).length === 0;
}

/** The number of records that each step has added. A step with at least one is complete. */
export const selectSetupCounts = createSelector(
  [selectProperties, selectTemplateVersions, selectUsers],
  (properties, templateVersions, users): Record<SetupStep, number> => ({
    properties: properties.length,
    templates: new Set(templateVersions.map(({ templateId }) => templateId)).size,
    // The admin is one of the active users.
    users: users.filter(({ active }) => active).length - 1,
  }),
);
