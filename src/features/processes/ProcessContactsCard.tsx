import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ContactButtons } from '@/components/ContactButtons';
import { ListRow } from '@/components/ListRow';
import { SectionCard } from '@/components/SectionCard';
import type { Process } from '@/domain/processes/process';

import { useProcessContacts } from './useProcessContacts';

export function ProcessContactsCard({ process }: { process: Process }): ReactElement | null {
  const { t } = useTranslation();
  const contacts = useProcessContacts(process);
  if (contacts.length === 0) return null;
  return (
    <SectionCard icon="people-outline" title={t('processes.fields.contacts')}>
      {contacts.map((contact) => (
        <ListRow
          key={contact.id}
          variant="plain"
          title={contact.name}
          subtitle={t(`terms.contactKind.${contact.kind}`)}
          trailing={<ContactButtons {...contact} />}
        />
      ))}
    </SectionCard>
  );
}
