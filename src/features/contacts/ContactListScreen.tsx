import { createSelector } from '@reduxjs/toolkit';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { CardList } from '@/components/CardList';
import { ChoiceChip } from '@/components/ChoiceChip';
import { EmptyState, NoMatchState } from '@/components/EmptyState';
import { Column } from '@/components/Layout';
import { SearchField } from '@/components/SearchField';
import { StackScreen } from '@/components/StackScreen';
import { indexById } from '@/domain/collections';
import { CONTACT_KINDS, type ContactKind } from '@/domain/entities/contact';
import { isAtSite, type Site } from '@/domain/entities/property';
import { createSearch, sortByText } from '@/domain/searchText';
import { useAppSelector } from '@/hooks/useStore';
import { selectSiteLabel } from '@/redux/selectors/processes';
import { selectContacts, selectProperties } from '@/redux/selectors/rows';
import { SPACING } from '@/theme/spacing';

import { FirstSyncGate } from '../shell/FirstSyncGate';
import { ContactRow } from './ContactRow';
import { ContactSheet } from './ContactSheet';

const selectSortedContacts = createSelector([selectContacts], (contacts) =>
  sortByText(contacts, ({ name }) => name),
);

/** Returns a function that finds contacts by name, street, e-mail address or phone number. */
const selectContactSearch = createSelector(
  [selectSortedContacts, selectProperties],
  (contacts, properties) => {
    const propertiesById = indexById(properties);
    return createSearch(contacts, ({ name, propertyId, email, phone }) =>
      [name, propertiesById.get(propertyId)?.street, email, phone?.replace(/[^\d+]/g, '')].join(' '),
    );
  },
);

interface KindFilterProps {
  selectedKind: ContactKind | null;
  onChange: (kind: ContactKind | null) => void;
}

function KindFilter({ selectedKind, onChange }: KindFilterProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.filter}
      contentContainerStyle={styles.chips}
    >
      {[null, ...CONTACT_KINDS].map((kind) => (
        <ChoiceChip
          key={kind ?? 'all'}
          label={kind ? t(`terms.contactKind.${kind}`) : t('properties.all')}
          isSelected={kind === selectedKind}
          onPress={() => onChange(kind)}
        />
      ))}
    </ScrollView>
  );
}

/** Lists the contacts of the organization, or those of one site. */
export function ContactListScreen(site: Partial<Site>): ReactElement {
  const { propertyId, unitId } = site;
  const { t } = useTranslation();
  const searchContacts = useAppSelector(selectContactSearch);
  const siteLabel = useAppSelector(
    (state) => propertyId && selectSiteLabel(state, { propertyId, unitId: unitId ?? null }),
  );
  const [query, setQuery] = useState('');
  const [kind, setKind] = useState<ContactKind | null>(null);
  const [openContactId, setOpenContactId] = useState<string | null>(null);
  const isFiltered = query !== '' || kind !== null;
  const contacts = searchContacts(query)
    .filter((contact) => kind === null || contact.kind === kind)
    .filter((contact) => !propertyId || isAtSite(contact, { propertyId, unitId }));

  function resetFilters(): void {
    setQuery('');
    setKind(null);
  }

  return (
    <StackScreen title={t('contacts.title')} subtitle={siteLabel}>
      <CardList
        data={contacts}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <ContactRow contact={item} site={site} onOpen={setOpenContactId} />}
        ListHeaderComponent={
          contacts.length > 0 || isFiltered ? (
            <Column gap="sm">
              <SearchField placeholder={t('contacts.search')} query={query} onChange={setQuery} />
              <KindFilter selectedKind={kind} onChange={setKind} />
            </Column>
          ) : null
        }
        ListEmptyComponent={
          <FirstSyncGate>
            {isFiltered ? (
              <NoMatchState onReset={resetFilters} />
            ) : (
              <EmptyState
                icon="people-outline"
                title={t('contacts.empty.title')}
                body={t('contacts.empty.body')}
              />
            )}
          </FirstSyncGate>
        }
        createAction={{
          label: t('contacts.addContact'),
          onPress: () => router.navigate({ pathname: '/contacts/new', params: { ...site } }),
        }}
      />
      {openContactId !== null && (
        <ContactSheet contactId={openContactId} onClose={() => setOpenContactId(null)} />
      )}
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  // The chips scroll across the gutter of the list.
  filter: { marginHorizontal: -SPACING.lg },
  chips: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
});
