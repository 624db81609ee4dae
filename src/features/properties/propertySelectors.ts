import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';

import { formatAddress, type Unit } from '@/domain/entities/property';
import { createSearch, sortByText } from '@/domain/searchText';
import type { RootState } from '@/redux/rootReducer';
import { selectChildRows, selectProperties } from '@/redux/selectors/rows';

/** Returns a function that finds properties, ordered by street. */
export const selectPropertySearch = createSelector([selectProperties], (properties) =>
  createSearch(
    sortByText(properties, ({ street }) => street),
    (property) => `${formatAddress(property)} ${property.name} ${property.externalId ?? ''}`,
  ),
);

const sortUnits = weakMapMemoize((units: readonly Unit[]) => sortByText(units, ({ label }) => label));

export function selectSortedUnits(state: RootState, propertyId: string): readonly Unit[] {
  return sortUnits(selectChildRows(state, 'units', propertyId));
}
