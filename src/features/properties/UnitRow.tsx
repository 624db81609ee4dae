import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { Tag } from '@/components/Tag';
import type { Unit } from '@/domain/entities/property';
import { useAppSelector } from '@/hooks/useStore';
import { getRowLocation } from '@/redux/database/aggregate';
import { selectRowSyncState } from '@/redux/selectors/syncStatus';

import { SyncTag } from '../shell/SyncTag';
import { selectTenantNamesByUnitId } from './propertySelectors';
import { useUnitFormatters } from './useUnitFormatters';

/** An occupied unit is tagged with its `tenantNames` if they are given. */
export function UnitTags({ unit, tenantNames }: { unit: Unit; tenantNames?: string }): ReactElement {
  const { t } = useTranslation();
  const syncState = useAppSelector((state) => selectRowSyncState(state, getRowLocation('units', unit)));
  return (
    <>
      {unit.occupied ? (
        <Tag icon="person-outline" label={tenantNames ?? t('properties.fields.occupied')} />
      ) : (
        <Tag icon="key-outline" hue="indigo" label={t('properties.vacant')} />
      )}
      <SyncTag syncState={syncState} />
    </>
  );
}

export function UnitRow({ unit, variant }: { unit: Unit; variant?: 'card' | 'plain' }): ReactElement {
  const { formatFloorAndArea } = useUnitFormatters();
  const { id, propertyId, label } = unit;
  const tenantNames = useAppSelector((state) => selectTenantNamesByUnitId(state).get(id));
  return (
    <ListRow
      variant={variant}
      leading={<IconTile icon="home-outline" hue="navy" />}
      title={label}
      subtitle={formatFloorAndArea(unit)}
      onPress={() => router.navigate(`/properties/${propertyId}/units/${id}`)}
    >
      <UnitTags unit={unit} tenantNames={tenantNames} />
    </ListRow>
  );
}
