import { createSelector } from '@reduxjs/toolkit';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { Option } from '@/components/OptionSheet';
import { indexById } from '@/domain/collections';
import { formatPropertySubtitle } from '@/domain/entities/property';
import { joinLabels } from '@/domain/joinLabels';
import { sortByText } from '@/domain/searchText';
import { useAppSelector } from '@/hooks/useStore';
import { selectChildRows, selectContacts, selectProperties, selectUsers } from '@/redux/selectors/rows';
import { selectLatestTemplates } from '@/redux/selectors/templates';
import { KIND_APPEARANCES } from '@/theme/appearances';

function sortOptions(options: Option[]): Option[] {
  return sortByText(options, ({ label }) => label);
}

export const selectPropertyOptions = createSelector([selectProperties], (properties) =>
  sortOptions(
    properties.map((property) => ({
      id: property.id,
      label: property.street,
      detail: formatPropertySubtitle(property),
    })),
  ),
);

/** Each option's ID is a `templateId`. */
export function useTemplateOptions(): Option[] {
  const { t } = useTranslation();
  return useAppSelector(selectLatestTemplates).map(({ templateId, title, kind }) => ({
    id: templateId,
    label: title,
    detail: t(`terms.kind.${kind}`),
    tile: KIND_APPEARANCES[kind],
  }));
}

export function useUnitOptions(propertyId: string | null): Option[] {
  const units = useAppSelector((state) => selectChildRows(state, 'units', propertyId ?? ''));
  return useMemo(() => sortOptions(units.map(({ id, label }) => ({ id, label }))), [units]);
}

export function useAssigneeOptions(): Option[] {
  const { t } = useTranslation();
  const activeUsers = useAppSelector(selectUsers).filter(({ active }) => active);
  return sortOptions(
    activeUsers.map(({ id, name, role }) => ({
      id,
      label: name,
      detail: t(`terms.role.${role}`),
      tile: 'initials',
    })),
  );
}

/** Lists the contacts of the unit, then the others of the property, then those of no property. */
export function useContactOptions(propertyId: string | null, unitId: string | null): Option[] {
  const { t } = useTranslation();
  const contacts = useAppSelector(selectContacts);
  const unitOptions = useUnitOptions(propertyId);
  return useMemo(() => {
    const unitsById = indexById(unitOptions);
    const candidates = sortByText(
      contacts.filter((contact) => contact.propertyId === null || contact.propertyId === propertyId),
      ({ name }) => name,
    );
    return [
      ...candidates.filter((contact) => contact.propertyId !== null && contact.unitId === unitId),
      ...candidates.filter((contact) => contact.propertyId !== null && contact.unitId !== unitId),
      ...candidates.filter((contact) => contact.propertyId === null),
    ].map((contact) => ({
      id: contact.id,
      label: contact.name,
      detail: joinLabels(t(`terms.contactKind.${contact.kind}`), unitsById.get(contact.unitId)?.label),
      tile: 'initials',
    }));
  }, [contacts, propertyId, unitId, unitOptions, t]);
}
