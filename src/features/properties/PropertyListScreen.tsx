import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CardList, ListHeading } from '@/components/CardList';
import { EmptyState, NoMatchState } from '@/components/EmptyState';
import { IconTile } from '@/components/IconTile';
import { Column } from '@/components/Layout';
import { ListRow } from '@/components/ListRow';
import { PillButton } from '@/components/PillButton';
import { SearchField } from '@/components/SearchField';
import { formatPropertySubtitle, type Property } from '@/domain/entities/property';
import { useAppSelector } from '@/hooks/useStore';
import { selectHasRole } from '@/redux/selectors/session';

import { ContactsHeaderLink } from '../contacts/ContactsHeaderLink';
import { FirstSyncGate } from '../shell/FirstSyncGate';
import { TabScreen } from '../shell/TabScreen';
import { selectPropertySearch } from './propertySelectors';
import { PropertyTags } from './PropertyTags';

function PropertyRow({ property }: { property: Property }): ReactElement {
  const { id, street } = property;
  return (
    <ListRow
      leading={<IconTile icon="business-outline" hue="primary" />}
      title={street}
      subtitle={formatPropertySubtitle(property)}
      onPress={() => router.navigate(`/properties/${id}`)}
    >
      <PropertyTags propertyId={id} />
    </ListRow>
  );
}

function openNewProperty(): void {
  router.navigate('/properties/new');
}

function NoPropertiesState({ isAdmin }: { isAdmin: boolean }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <EmptyState
        icon="business-outline"
        title={t('properties.empty.title')}
        body={t(isAdmin ? 'properties.empty.adminBody' : 'properties.empty.body')}
      />
      {isAdmin && (
        <Column gap="md">
          <PillButton
            icon="document-attach-outline"
            label={t('properties.empty.import')}
            onPress={() => router.navigate('/import')}
          />
          <PillButton
            variant="outlined"
            icon="add"
            label={t('properties.addProperty')}
            onPress={openNewProperty}
          />
        </Column>
      )}
    </>
  );
}

export function PropertyListScreen(): ReactElement {
  const { t } = useTranslation();
  const isAdmin = useAppSelector((state) => selectHasRole(state, 'admin'));
  const searchProperties = useAppSelector(selectPropertySearch);
  const [query, setQuery] = useState('');
  const properties = searchProperties(query);
  const hasProperties = properties.length > 0 || query !== '';
  return (
    <TabScreen title={t('common.tabs.properties')} headerContent={<ContactsHeaderLink />}>
      <CardList
        data={properties}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <PropertyRow property={item} />}
        ListHeaderComponent={
          <Column gap="md">
            {hasProperties && (
              <SearchField placeholder={t('properties.search')} query={query} onChange={setQuery} />
            )}
            {properties.length > 0 && (
              <ListHeading title={t('properties.propertyCount', { count: properties.length })} />
            )}
          </Column>
        }
        ListEmptyComponent={
          <FirstSyncGate>
            {query === '' ? (
              <NoPropertiesState isAdmin={isAdmin} />
            ) : (
              <NoMatchState onReset={() => setQuery('')} />
            )}
          </FirstSyncGate>
        }
        createAction={
          isAdmin &&
          hasProperties && {
            isAboveTabBar: true,
            label: t('properties.addProperty'),
            onPress: openNewProperty,
          }
        }
      />
    </TabScreen>
  );
}
