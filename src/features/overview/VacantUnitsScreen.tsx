import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CardList } from '@/components/CardList';
import { EmptyState, NoMatchState } from '@/components/EmptyState';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { SearchField } from '@/components/SearchField';
import { StackScreen } from '@/components/StackScreen';
import { joinLabels } from '@/domain/joinLabels';
import { useAppSelector } from '@/hooks/useStore';

import { useUnitFormatters } from '../properties/useUnitFormatters';
import { FirstSyncGate } from '../shell/FirstSyncGate';
import { selectVacancySearch } from './overviewSelectors';

export function VacantUnitsScreen(): ReactElement {
  const { t } = useTranslation();
  const { formatFloorAndArea } = useUnitFormatters();
  const [query, setQuery] = useState('');
  const searchVacancies = useAppSelector(selectVacancySearch);
  const vacancies = searchVacancies(query);
  const isEmpty = vacancies.length === 0 && query === '';
  return (
    <StackScreen title={`${t('overview.counts.vacant')} (${vacancies.length})`}>
      <CardList
        data={vacancies}
        keyExtractor={({ unit }) => unit.id}
        renderItem={({ item: { unit, property } }) => (
          <ListRow
            leading={<IconTile icon="key-outline" hue="indigo" />}
            title={joinLabels(property.street, unit.label)}
            subtitle={joinLabels(property.city, formatFloorAndArea(unit))}
            onPress={() => router.navigate(`/properties/${property.id}/units/${unit.id}`)}
          />
        )}
        ListHeaderComponent={
          isEmpty ? null : (
            <SearchField placeholder={t('overview.vacant.search')} query={query} onChange={setQuery} />
          )
        }
        ListEmptyComponent={
          isEmpty ? (
            <FirstSyncGate>
              <EmptyState
                icon="key-outline"
                title={t('overview.vacant.emptyTitle')}
                body={t('overview.vacant.emptyBody')}
              />
            </FirstSyncGate>
          ) : (
            <NoMatchState onReset={() => setQuery('')} />
          )
        }
      />
    </StackScreen>
  );
}
