import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppSelector } from '@/hooks/useStore';
import { selectHasRole } from '@/redux/selectors/session';

import { ListPreviewCard } from './ListPreviewCard';
import { selectSortedUnits } from './propertySelectors';
import { UnitRow } from './UnitRow';

export function UnitsCard({ propertyId }: { propertyId: string }): ReactElement {
  const { t } = useTranslation();
  const isAdmin = useAppSelector((state) => selectHasRole(state, 'admin'));
  const units = useAppSelector((state) => selectSortedUnits(state, propertyId));
  const addAction = {
    label: t('properties.addUnit'),
    onPress: () => router.navigate(`/properties/${propertyId}/units/new`),
  };
  return (
    <ListPreviewCard
      icon="home-outline"
      title={t('properties.units')}
      items={units}
      renderItem={(unit) => <UnitRow unit={unit} variant="plain" />}
      emptyText={t('properties.noUnits.body')}
      addAction={isAdmin ? addAction : undefined}
      showAllAction={{
        label: t('properties.showAllUnits', { unitCount: units.length }),
        onPress: () => router.navigate(`/properties/${propertyId}/units`),
      }}
    />
  );
}
