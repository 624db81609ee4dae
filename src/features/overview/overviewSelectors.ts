import { createSelector } from '@reduxjs/toolkit';

import { indexById } from '@/domain/collections';
import { formatAddress } from '@/domain/entities/property';
import { createSearch, sortByText } from '@/domain/searchText';
import { selectProperties, selectUnits } from '@/redux/selectors/rows';

export const selectVacancies = createSelector([selectUnits, selectProperties], (units, properties) => {
  const propertiesById = indexById(properties);
  return units.flatMap((unit) => {
    const property = propertiesById.get(unit.propertyId);
    return property && !unit.occupied ? [{ unit, property }] : [];
  });
});

/** Returns a function that finds vacant units, ordered by street and label. */
export const selectVacancySearch = createSelector([selectVacancies], (vacancies) =>
  createSearch(
    sortByText(vacancies, ({ unit, property }) => `${property.street} ${unit.label}`),
    ({ unit, property }) => `${formatAddress(property)} ${property.name} ${unit.label}`,
  ),
);
