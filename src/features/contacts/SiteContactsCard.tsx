import { router } from 'expo-router';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isAtSite, type Site } from '@/domain/entities/property';
import { sortByText } from '@/domain/searchText';
import { useAppSelector } from '@/hooks/useStore';
import { selectContacts } from '@/redux/selectors/rows';

import { ListPreviewCard } from '../properties/ListPreviewCard';
import { ContactRow } from './ContactRow';
import { ContactSheet } from './ContactSheet';

export function SiteContactsCard({ site }: { site: Site }): ReactElement {
  const { t } = useTranslation();
  const allContacts = useAppSelector(selectContacts);
  const [openContactId, setOpenContactId] = useState<string | null>(null);
  // Contacts of the whole property, such as its owner and emergency services, precede those of its units.
  const contacts = useMemo(
    () =>
      sortByText(
        allContacts.filter((contact) => isAtSite(contact, site)),
        ({ name, unitId }) => `${unitId === null ? 0 : 1} ${name}`,
      ),
    [allContacts, site],
  );
  return (
    <>
      <ListPreviewCard
        icon="people-outline"
        title={t('contacts.title')}
        items={contacts}
        renderItem={(contact) => (
          <ContactRow contact={contact} site={site} variant="plain" onOpen={setOpenContactId} />
        )}
        emptyText={t('contacts.empty.body')}
        addAction={{
          label: t('contacts.addContact'),
          onPress: () => router.navigate({ pathname: '/contacts/new', params: { ...site } }),
        }}
        showAllAction={{
          label: t('contacts.showAll', { contactCount: contacts.length }),
          onPress: () => router.navigate({ pathname: '/contacts', params: { ...site } }),
        }}
      />
      {openContactId !== null && (
        <ContactSheet contactId={openContactId} onClose={() => setOpenContactId(null)} />
      )}
    </>
  );
}
