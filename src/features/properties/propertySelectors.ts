import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';

import { groupBy } from '@/domain/collections';
import { formatAddress, type Unit } from '@/domain/entities/property';
import { createSearch, sortByText } from '@/domain/searchText';
import type { RootState } from '@/redux/rootReducer';
import { selectChildRows, selectContacts, selectProperties } from '@/redux/selectors/rows';

/** Returns a function that finds properties, ordered by street. */
export const selectPropertySearch = createSelector([selectProperties], (properties) =>
  createSearch(
    sortByText(properties, ({ street }) => street),
    (property) => `${formatAddress(property)} ${property.name} ${property.externalId ?? ''}`,
  ),
);

/** The comma-separated names of the tenants of each unit that has any. */
export const selectTenantNamesByUnitId = createSelector([selectContacts], (contacts) => {
  const tenantsByUnitId = groupBy(
    contacts.filter(({ kind }) => kind === 'tenant'),
    ({ unitId }) => unitId,
  );
  return new Map(
    [...tenantsByUnitId].map(([unitId, tenants]) => [
      unitId,
      tenants
        .map(({ name }) => name)
        .sort()
        .join(', '),
    ]),
  );
});

const sortUnits = weakMapMemoize((units: readonly Unit[]) => sortByText(units, ({ label }) => label));

export function selectSortedUnits(state: RootState, propertyId: string): readonly Unit[] {
  return sortUnits(selectChildRows(state, 'units', propertyId));
}
