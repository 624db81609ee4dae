import { createSelector } from '@reduxjs/toolkit';

import { indexById } from '@/domain/collections';
import { sortByLatestFix, sortByPriority } from '@/domain/defects/sortDefects';
import type { Defect, DefectStatus } from '@/domain/entities/defect';
import type { Site } from '@/domain/entities/property';
import { isClosed, type Process } from '@/domain/processes/process';
import { createSearch } from '@/domain/searchText';
import type { RootState } from '@/redux/rootReducer';
import { selectProcesses } from '@/redux/selectors/processes';
import { selectChildRows, selectDefects, selectProperties } from '@/redux/selectors/rows';

export const selectOpenDefectCount = createSelector(
  [selectDefects],
  (defects) => defects.filter(({ status }) => status === 'open').length,
);

export const selectDefect = createSelector(
  [selectDefects, (_: RootState, defectId: string) => defectId],
  (defects, defectId) => defects.find(({ id }) => id === defectId),
);

/** Returns the defects of a unit, of a property with its units, or of the organization, in list order. */
export const selectDefectsByStatus = createSelector(
  [
    (state: RootState, { propertyId }: Partial<Site>) =>
      propertyId ? selectChildRows(state, 'defects', propertyId) : selectDefects(state),
    (_: RootState, { unitId }: Partial<Site>) => unitId,
  ],
  (defects, unitId): Record<DefectStatus, Defect[]> => {
    const siteDefects = unitId ? defects.filter((defect) => defect.unitId === unitId) : defects;
    return {
      open: sortByPriority(siteDefects.filter(({ status }) => status === 'open')),
      fixed: sortByLatestFix(siteDefects.filter(({ status }) => status === 'fixed')),
    };
  },
);

/** Returns a function that finds defects of `status` by their text or street. */
export const selectDefectSearch = createSelector(
  [
    (state: RootState, site: Partial<Site>, status: DefectStatus) =>
      selectDefectsByStatus(state, site)[status],
    selectProperties,
  ],
  (defects, properties) => {
    const propertiesById = indexById(properties);
    return createSearch(defects, ({ description, location, responsible, propertyId }) =>
      [description, location, responsible, propertiesById.get(propertyId)?.street].join(' '),
    );
  },
);

/** Returns the defects that `process` recorded or was created for, the open ones first. */
export const selectProcessDefects = createSelector(
  [
    (state: RootState, { propertyId }: Process) => selectDefectsByStatus(state, { propertyId }),
    (_: RootState, process: Process) => process,
  ],
  ({ open, fixed }, process) =>
    [...open, ...fixed].filter(
      ({ id, processId }) => processId === process.id || process.followUpDefectIds.includes(id),
    ),
);

/** Maps a defect's ID to the process that was created for it and is not closed. */
export const selectOpenFollowUps = createSelector(
  [selectProcesses],
  (processes) =>
    new Map(
      processes
        .filter((process) => !isClosed(process))
        .flatMap((process) => process.followUpDefectIds.map((defectId) => [defectId, process])),
    ),
);
