import { createSelector } from '@reduxjs/toolkit';

import { sortByLatestFix, sortByPriority } from '@/domain/defects/sortDefects';
import type { Defect, DefectStatus } from '@/domain/entities/defect';
import type { Site } from '@/domain/entities/property';
import type { RootState } from '@/redux/rootReducer';
import { selectChildRows, selectDefects } from '@/redux/selectors/rows';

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
