import { router } from 'expo-router';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CardList } from '@/components/CardList';
import { EmptyState, NoMatchState } from '@/components/EmptyState';
import { Column } from '@/components/Layout';
import { SearchField } from '@/components/SearchField';
import { SegmentedControl } from '@/components/SegmentedControl';
import { StackScreen } from '@/components/StackScreen';
import type { Property } from '@/domain/entities/property';
import { createSearch } from '@/domain/searchText';
import { useAppSelector } from '@/hooks/useStore';
import { selectRow } from '@/redux/selectors/rows';
import { selectHasRole } from '@/redux/selectors/session';

import { MissingRecordScreen } from './MissingRecordScreen';
import { selectSortedUnits, selectTenantNamesByUnitId } from './propertySelectors';
import { UnitRow } from './UnitRow';

function UnitList({ property }: { property: Property }): ReactElement {
  const { t } = useTranslation();
  const isAdmin = useAppSelector((state) => selectHasRole(state, 'admin'));
  const units = useAppSelector((state) => selectSortedUnits(state, property.id));
  const tenantNamesByUnitId = useAppSelector(selectTenantNamesByUnitId);
  const [query, setQuery] = useState('');
  const [isVacantOnly, setIsVacantOnly] = useState(false);
  const searchUnits = useMemo(
    () =>
      createSearch(units, ({ id, label, externalId }) =>
        [label, externalId, tenantNamesByUnitId.get(id)].join(' '),
      ),
    [units, tenantNamesByUnitId],
  );

  function resetFilters(): void {
    setQuery('');
    setIsVacantOnly(false);
  }

  return (
    <StackScreen title={t('properties.unitCount', { count: units.length })} subtitle={property.street}>
      <CardList
        data={searchUnits(query).filter(({ occupied }) => !(isVacantOnly && occupied))}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <UnitRow unit={item} />}
        ListHeaderComponent={
          <Column gap="md">
            <SearchField placeholder={t('properties.searchUnits')} query={query} onChange={setQuery} />
            <SegmentedControl
              segments={[
                { value: false, label: t('properties.all') },
                { value: true, label: t('properties.vacant') },
              ]}
              value={isVacantOnly}
              onChange={setIsVacantOnly}
            />
          </Column>
        }
        ListEmptyComponent={
          units.length > 0 ? (
            <NoMatchState onReset={resetFilters} />
          ) : (
            <EmptyState
              icon="home-outline"
              title={t('properties.noUnits.title')}
              body={t('properties.noUnits.body')}
            />
          )
        }
        createAction={
          isAdmin && {
            label: t('properties.addUnit'),
            onPress: () => router.navigate(`/properties/${property.id}/units/new`),
          }
        }
      />
    </StackScreen>
  );
}

export function UnitListScreen({ propertyId }: { propertyId: string }): ReactElement {
  const { t } = useTranslation();
  const property = useAppSelector((state) => selectRow(state, 'properties', propertyId));
  return property ? <UnitList property={property} /> : <MissingRecordScreen title={t('properties.units')} />;
}
