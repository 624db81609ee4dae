import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Tag } from '@/components/Tag';
import { useAppSelector } from '@/hooks/useStore';
import { getRowLocation } from '@/redux/database/aggregate';
import { selectChildRows } from '@/redux/selectors/rows';
import { selectRowSyncState } from '@/redux/selectors/syncStatus';

import { SyncTag } from '../shell/SyncTag';

export function PropertyTags({ propertyId }: { propertyId: string }): ReactElement {
  const { t } = useTranslation();
  const units = useAppSelector((state) => selectChildRows(state, 'units', propertyId));
  const syncState = useAppSelector((state) =>
    selectRowSyncState(state, getRowLocation('properties', { id: propertyId })),
  );
  const vacantCount = units.filter(({ occupied }) => !occupied).length;
  return (
    <>
      <Tag icon="home-outline" label={t('properties.unitCount', { count: units.length })} />
      {vacantCount > 0 && (
        <Tag icon="key-outline" hue="indigo" label={t('properties.vacantCount', { count: vacantCount })} />
      )}
      <SyncTag syncState={syncState} />
    </>
  );
}
